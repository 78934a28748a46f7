import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';
import { nativeZipArchiver } from '../../../src/native/backup/nativeZipArchiver';
import { isDiskFullError } from '../../../src/services/media/isDiskFullError';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/App Data/cache',
  DocumentDirectoryPath: '/App Data/files',
}));

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule as never);

const SOURCES = { workPaths: ['w/finds.csv'], documentPaths: ['media/a_b.jpg'] };
const waitForMacrotask = () => new Promise(resolve => setImmediate(resolve));
const emitProgress = (progress: number) =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });

let controller: AbortController;
let options: { signal: AbortSignal; onProgress: jest.Mock };

beforeEach(() => {
  Object.values(nativeModule).forEach(method => method.mockReset());
  controller = new AbortController();
  options = { signal: controller.signal, onProgress: jest.fn() };
});

test('media are zipped from the documents directory, without compression', async () => {
  await nativeZipArchiver.createZip('w/b.zip', SOURCES, options);

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    ['/App Data/cache/backup/w/finds.csv', '/App Data/files/media/a_b.jpg'],
    '/App Data/cache/backup/w/b.zip',
    0,
  );
});

test("the zip's URI is in the cache directory", async () => {
  const uri = await nativeZipArchiver.createZip('w/b.zip', SOURCES, options);

  expect(uri).toBe('file:///App%20Data/cache/backup/w/b.zip');
});

test('progress is reported only while the operation runs', async () => {
  nativeModule.zipFiles.mockImplementation(async () => emitProgress(0.5));

  await nativeZipArchiver.createZip('w/b.zip', SOURCES, options);
  emitProgress(0.9);

  expect(options.onProgress.mock.calls).toEqual([[0.5]]);
});

test('an abort cancels the operation and waits for the native thread', async () => {
  let rejectNativeCall = (_error: Error) => {};
  nativeModule.zipFiles.mockReturnValue(new Promise((_, reject) => (rejectNativeCall = reject)));
  const onSettled = jest.fn();
  const result = nativeZipArchiver.createZip('w/b.zip', SOURCES, options).catch(onSettled);
  await waitForMacrotask();

  controller.abort();
  await waitForMacrotask();
  expect(nativeModule.cancel).toHaveBeenCalled();
  expect(onSettled).not.toHaveBeenCalled();

  rejectNativeCall(new Error('Operation cancelled'));
  await result;
  expect(onSettled).toHaveBeenCalled();
});

test('entries are listed with their uncompressed size', async () => {
  nativeModule.listContents.mockResolvedValue([
    { path: 'a.mp4', size: 5e9, compressedSize: 1, isDirectory: false, isEncrypted: true },
  ]);

  expect(await nativeZipArchiver.listEntries('w/b.zip')).toEqual([
    { path: 'a.mp4', uncompressedBytes: 5e9, isEncrypted: true },
  ]);
});

test.each([
  [undefined, null],
  [['finds-1.json'], ['finds-1.json']],
])('entryPaths %j reach the native module as %j', async (entryPaths, expected) => {
  await nativeZipArchiver.extractZip('w/b.zip', 'w/out', { ...options, entryPaths });

  expect(nativeModule.unzip).toHaveBeenCalledWith(
    '/App Data/cache/backup/w/b.zip',
    '/App Data/cache/backup/w/out',
    'UTF-8',
    expected,
  );
});

test("iOS's write failure is reported as a full disk", async () => {
  nativeModule.unzip.mockRejectedValue(new Error('failed to write extracted file'));

  const error = await nativeZipArchiver.extractZip('w/b.zip', 'w/out', options).catch(e => e);

  expect(isDiskFullError(error)).toBe(true);
});

test.each([
  ['android', 'Backup/a.jpg'],
  ['ios', 'Backup\\a.jpg'],
] as const)('on %s, an entry with a backslash is extracted to %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(nativeZipArchiver.getExtractedPath('Backup\\a.jpg')).toBe(expected);
});
