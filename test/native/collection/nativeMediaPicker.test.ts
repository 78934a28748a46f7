import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativeMediaPicker } from '../../../src/native/collection/nativeMediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('a recording is limited to 60 seconds and reports its duration', async () => {
  const asset = { uri: 'file:///a.mov', width: 1080, height: 1920 };
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ ...asset, duration: 12.4 }] });

  const media = await nativeMediaPicker.captureMedia('video');

  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ durationLimit: 60 }));
  expect(media).toEqual([{ ...asset, type: 'video', durationSec: 12.4 }]);
});

test('cancelling gives no media', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await nativeMediaPicker.pickFromLibrary('photo', 3)).toEqual([]);
});

test.each([{ errorCode: 'others' as const }, { assets: [{}] }])('%j rejects', async response => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  await expect(nativeMediaPicker.pickFromLibrary('photo', 3)).rejects.toThrow(/^Image picker/);
});

test('a library photo reports when it was taken', async () => {
  const asset = { uri: 'file:///a.jpg', timestamp: '2024-06-01T09:30:00.000-0400' };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

  const [photo] = await nativeMediaPicker.pickFromLibrary('photo', 1);

  expect(photo.takenAtMs).toBe(Date.parse('2024-06-01T13:30:00Z'));
});

test.each([
  ['android', true],
  ['ios', false],
] as const)('on %s includeExtra is %s, so no permission is needed', async (os, includeExtra) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await nativeMediaPicker.pickFromLibrary('photo', 1);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(expect.objectContaining({ includeExtra }));
});
