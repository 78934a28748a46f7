import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { nativeBackupWorkspace } from '../../../src/native/backup/nativeBackupWorkspace';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/files',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const mocks = jest.mocked(fileSystem);

beforeEach(() => {
  jest.clearAllMocks();
});

test('Android copies a content URI without decoding it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const uri = 'content://com.android.providers.downloads.documents/document/msf%3A42';

  await nativeBackupWorkspace.importFile(uri, 'w/backup.zip');

  expect(mocks.copyFile).toHaveBeenCalledWith(uri, '/cache/backup/w/backup.zip');
});

test("iOS moves the picker's copy from its decoded path", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await nativeBackupWorkspace.importFile('file:///tmp/Inbox/My%20backup.zip', 'w/backup.zip');

  expect(mocks.moveFile).toHaveBeenCalledWith(
    '/tmp/Inbox/My backup.zip',
    '/cache/backup/w/backup.zip',
  );
});

test('writing creates the parent directory', async () => {
  await nativeBackupWorkspace.writeText('w/finds.csv', 'id');

  expect(mocks.mkdir).toHaveBeenCalledWith('/cache/backup/w');
  expect(mocks.writeFile).toHaveBeenCalledWith('/cache/backup/w/finds.csv', 'id', 'utf8');
});

test('restored media are moved into a media directory that may be new', async () => {
  await nativeBackupWorkspace.moveToMedia([{ workPath: 'w/a.jpg', documentPath: 'media/a.jpg' }]);

  expect(mocks.mkdir).toHaveBeenCalledWith('/files/media');
  expect(mocks.moveFile).toHaveBeenCalledWith('/cache/backup/w/a.jpg', '/files/media/a.jpg');
});

test.each([
  ['an existing', true, 5e9],
  ['a missing', false, 0],
])('%s media directory has the expected size', async (_name, doesExist, expected) => {
  mocks.exists.mockResolvedValue(doesExist);
  mocks.readDir.mockResolvedValue([{ size: 3e9 }, { size: 2e9 }] as never);

  expect(await nativeBackupWorkspace.getMediaBytes()).toBe(expected);
});

test('free space is that of the internal storage', async () => {
  mocks.getFSInfo.mockResolvedValue({ freeSpace: 7, freeSpaceEx: 9 } as never);

  expect(await nativeBackupWorkspace.getFreeBytes()).toBe(7);
});

test('deleting a workspace that does not exist succeeds', async () => {
  mocks.unlink.mockRejectedValue(new Error('ENOENT'));

  await nativeBackupWorkspace.deleteAll();

  expect(mocks.unlink).toHaveBeenCalledWith('/cache/backup');
});
