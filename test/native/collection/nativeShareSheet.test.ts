import Share from 'react-native-share';
import { nativeShareSheet } from '../../../src/native/collection/nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('a file is shared with its type and message', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  const file = { uri: 'file:///cache/a.jpg', mimeType: 'image/jpeg' };

  await nativeShareSheet.shareContent({ file, message: 'Found a tooth' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: file.uri, type: 'image/jpeg', message: 'Found a tooth' }),
  );
});

test('cancelling resolves false instead of rejecting', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  });

  expect(await nativeShareSheet.shareContent({ message: 'Found a tooth' })).toBe(false);
});
