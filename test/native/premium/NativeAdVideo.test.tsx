import { fireEvent, render, screen } from '@testing-library/react-native';
import { Networking } from 'react-native';
import { NativeAdVideo } from '../../../src/native/premium/NativeAdVideo';

jest.mock('react-native-video', () => 'Video');

const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation(() => {});

function renderVideo() {
  const callbacks = {
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeAdVideo url="sample:ad" isPaused={false} isMuted {...callbacks} />);
  return callbacks;
}

test('plays the URL without controls, so that it cannot be skipped', () => {
  renderVideo();

  expect(screen.root.props).toMatchObject({ source: { uri: 'sample:ad' }, paused: false });
  expect(screen.root.props.controls).toBeUndefined();
});

test('keeps playing under Control Centre, where a pause would count as a stall', () => {
  renderVideo();

  expect(screen.root.props.playWhenInactive).toBe(true);
});

test.each([
  ['onLoad', { duration: 15 }, [15]],
  ['onProgress', { currentTime: 2.5, playableDuration: 9 }, [2.5]],
  ['onEnd', undefined, []],
  ['onError', { error: { errorCode: '22004' } }, []],
] as const)('forwards %s', (eventName, event, expectedArguments) => {
  const callbacks = renderVideo();

  fireEvent(screen.root, eventName, event);

  expect(callbacks[eventName].mock.calls).toEqual([expectedArguments]);
});

test('clears cookies when the ad closes', () => {
  renderVideo();
  clearCookies.mockClear();

  screen.unmount();

  expect(clearCookies).toHaveBeenCalledTimes(1);
});
