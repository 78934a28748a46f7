import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Video from 'react-native-video';
import { NativeDateTimePicker } from '../../../src/native/collection/NativeDateTimePicker';
import { NativeVideoPlayer } from '../../../src/native/collection/NativeVideoPlayer';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('react-native-video', () => 'Video');

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDateTimePicker initialTimeMs={5000} maxTimeMs={9000} {...handlers} />);
  return handlers;
}

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

test('the iOS wheel reports each change', () => {
  const { onChange } = renderPicker('ios');

  fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', CHANGE_EVENT, new Date(2000));

  expect(onChange).toHaveBeenCalledWith(2000);
});

test.each([
  [3000, 3000],
  [12_000, 9000],
])('Android asks for the date, then the time, and reports %d as %d', (pickedMs, expectedMs) => {
  const { onChange } = renderPicker('android');

  getOpenDialog().onValueChange!(CHANGE_EVENT, new Date(2000));
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: new Date(2000) });
  getOpenDialog().onValueChange!(CHANGE_EVENT, new Date(pickedMs));

  expect(onChange.mock.calls).toEqual([[expectedMs]]);
});

test('dismissing an Android dialog closes the picker unchanged', () => {
  const { onChange, onClose } = renderPicker('android');

  getOpenDialog().onDismiss!();

  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test('the player leaves the shared audio session alone', () => {
  render(<NativeVideoPlayer uri="file:///a.mp4" isPaused onEnd={jest.fn()} onError={jest.fn()} />);

  expect(screen.UNSAFE_getByType(Video).props).toMatchObject({
    source: { uri: 'file:///a.mp4' },
    paused: true,
    disableAudioSessionManagement: true,
  });
});
