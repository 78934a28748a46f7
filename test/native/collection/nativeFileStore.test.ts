import * as fs from '@dr.pogodin/react-native-fs';
import { nativeFileStore } from '../../../src/native/collection/nativeFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/var/app/Caches',
  DocumentDirectoryPath: '/var/app/Documents',
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(async () => ['a.jpg']),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('getUri resolves a path against the current documents directory', () => {
  expect(nativeFileStore.getUri('media/a.jpg')).toBe('file:///var/app/Documents/media/a.jpg');
});

test('copyFile creates the directory and decodes the source URI', async () => {
  await nativeFileStore.copyFile('file:///var/app/tmp/My%20clip.mov', 'media/a.mov');

  expect(fs.mkdir).toHaveBeenCalledWith('/var/app/Documents/media');
  expect(fs.copyFile).toHaveBeenCalledWith(
    '/var/app/tmp/My clip.mov',
    '/var/app/Documents/media/a.mov',
  );
});

test.each([
  [true, ['media/a.jpg']],
  [false, []],
])('listFiles of a directory whose existence is %s gives %j', async (isPresent, expectedPaths) => {
  jest.mocked(fs.exists).mockResolvedValue(isPresent);

  expect(await nativeFileStore.listFiles('media')).toEqual(expectedPaths);
});

test('deletePath skips a missing file, which the library would reject', async () => {
  jest.mocked(fs.exists).mockResolvedValue(false);

  await nativeFileStore.deletePath('media/a.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('writeCacheFile writes UTF-8 where the Android file provider can read it', async () => {
  const uri = await nativeFileStore.writeCacheFile('finds.csv', 'é');

  expect(uri).toBe('file:///var/app/Caches/finds.csv');
  expect(fs.writeFile).toHaveBeenCalledWith('/var/app/Caches/finds.csv', 'é', 'utf8');
});

test.each([
  ['file:///var/app/tmp/a.jpg', 1],
  ['file:///private/var/app/Caches/a.jpg', 1],
  ['file:///var/app/Documents/media/a.jpg', 0],
  ['file:///storage/emulated/0/DCIM/a.jpg', 0],
])('deleteTemporaryFile of %s deletes %d files', async (uri, expectedCount) => {
  await nativeFileStore.deleteTemporaryFile(uri);

  expect(fs.unlink).toHaveBeenCalledTimes(expectedCount);
});

test('deleteCacheFiles deletes only the names with a given prefix', async () => {
  jest.mocked(fs.readdir).mockResolvedValueOnce(['finds-1.csv', 'capture.jpg']);

  await nativeFileStore.deleteCacheFiles(['finds-']);

  expect(jest.mocked(fs.unlink).mock.calls).toEqual([['/var/app/Caches/finds-1.csv']]);
});
