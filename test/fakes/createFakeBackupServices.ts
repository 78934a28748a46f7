import { createFflateArchiver } from '../../dev/backup/createFflateArchiver';
import type { PickedZip } from '../../src/services/backup/ZipPicker';
import { createFakeWorkspace } from './createFakeWorkspace';
import type { FakeFileStore } from './FakeFileStore';

export function createFakeBackupServices(files: FakeFileStore) {
  const backupWorkspace = createFakeWorkspace(files);
  return {
    backupWorkspace,
    zipArchiver: createFflateArchiver(backupWorkspace),
    // The user cancels unless a test resolves it with a file.
    zipPicker: { pickZip: jest.fn(async (): Promise<PickedZip | null> => null) },
  };
}
