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
