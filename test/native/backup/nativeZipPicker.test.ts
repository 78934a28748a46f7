import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { nativeZipPicker } from '../../../src/native/backup/nativeZipPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { zip: 'platform zip type' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const pickMock = pick as jest.Mock;

test.each([
  ['android', 5e9, 5e9],
  ['android', null, 0],
  ['ios', 5e9, 0],
] as const)('on %s, a file of size %s needs %d bytes', async (platform, size, importBytes) => {
  jest.replaceProperty(Platform, 'OS', platform);
  pickMock.mockResolvedValue([{ uri: 'picked', size }]);

  expect(await nativeZipPicker.pickZip()).toEqual({ uri: 'picked', importBytes });
});

test('iOS is asked for a copy, because the workspace moves the file', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  pickMock.mockResolvedValue([{ uri: 'picked', size: 1 }]);

  await nativeZipPicker.pickZip();

  expect(pickMock).toHaveBeenLastCalledWith({ mode: 'import', type: ['platform zip type'] });
});

test('Android also offers zips that were uploaded from Windows', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  pickMock.mockResolvedValue([{ uri: 'picked', size: 1 }]);

  await nativeZipPicker.pickZip();

  expect(pickMock.mock.lastCall[0].type).toContain('application/x-zip-compressed');
});

test('cancelling resolves null', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeZipPicker.pickZip()).toBeNull();
});

test('another failure rejects', async () => {
  pickMock.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(nativeZipPicker.pickZip()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
