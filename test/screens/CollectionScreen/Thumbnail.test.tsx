import { fireEvent, render, screen } from '@testing-library/react-native';
import { Thumbnail } from '../../../src/components/finds/Thumbnail';

const queryImage = () => screen.queryByTestId('media-image', { includeHiddenElements: true });

test('a missing file shows the placeholder', () => {
  render(<Thumbnail uri="file:///missing.jpg" size={72} />);

  fireEvent(queryImage()!, 'error');

  expect(screen.getByTestId('thumbnail-placeholder')).toBeOnTheScreen();
});

test("a recycled row does not keep the previous find's error", () => {
  render(<Thumbnail uri="file:///missing.jpg" size={72} />);
  fireEvent(queryImage()!, 'error');

  screen.rerender(<Thumbnail uri="file:///next.jpg" size={72} />);

  expect(queryImage()!.props.source).toEqual({ uri: 'file:///next.jpg' });
});

test("a recycled row unmounts the view that holds the previous find's bitmap", () => {
  render(<Thumbnail uri="file:///previous.jpg" size={72} />);
  const previousImage = queryImage();

  screen.rerender(<Thumbnail uri="file:///next.jpg" size={72} />);

  expect(queryImage() === previousImage).toBe(false);
});
