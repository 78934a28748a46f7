import type { FileStore } from '../media/FileStore';

/** The starts of the names of the cache files that go to the share sheet. */
export const SHARED_FILE_PREFIXES = { csv: 'toothline-finds-', photo: 'shark-tooth-' };

/**
 * An export holds every coordinate, so it must not outlive its finds. It cannot be deleted when the
 * share sheet closes, because an Android target reads it later. This never rejects.
 */
export function deleteSharedFiles(files: FileStore): Promise<void> {
  return files.deleteCacheFiles(Object.values(SHARED_FILE_PREFIXES)).catch(() => undefined);
}
