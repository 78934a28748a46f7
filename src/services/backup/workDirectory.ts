import { createId } from '../../utils/createId';
import { BackupError } from './BackupError';
import type { BackupWorkspace } from './BackupWorkspace';

/** Left free for zip headers, the JSON files, the database and the system. */
const RESERVED_BYTES = 100_000_000;

/**
 * Runs `task` in a new directory of an emptied workspace, and deletes it if `task` rejects. The
 * name is unique, because a cancelled task can still be cleaning up when the next one starts.
 */
export async function withWorkDirectory<Result>(
  workspace: BackupWorkspace,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  await workspace.deleteAll();
  const directory = createId();
  try {
    return await task(directory);
  } catch (error) {
    await workspace.deleteDirectory(directory);
    throw error;
  }
}

export async function assertFreeSpace(
  workspace: BackupWorkspace,
  requiredBytes: number,
): Promise<void> {
  const shortfallBytes = requiredBytes + RESERVED_BYTES - (await workspace.getFreeBytes());
  if (shortfallBytes > 0) {
    throw new BackupError('noSpace', shortfallBytes);
  }
}
