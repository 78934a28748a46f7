import { Platform } from 'react-native';
import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { TaskOptions, ZipArchiver } from '../../services/backup/ZipArchiver';
import { convertPathToUri } from '../collection/fileUris';
import { resolveDocumentPath, resolveWorkPath } from './workspacePaths';

/** All that the iOS code reports when `fopen` or `fwrite` fails, as they do on a full disk. */
const IOS_WRITE_FAILURE = 'failed to write extracted file';

/**
 * The library's own `signal` option rejects while the native thread is still writing, and cleanup
 * would then race with it. This waits for the native result instead.
 */
async function runOperation(
  { signal, onProgress }: TaskOptions,
  startOperation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(event => onProgress(event.progress));
  const cancelOperation = (): Promise<void> => cancel();
  signal.addEventListener('abort', cancelOperation);
  try {
    await startOperation();
  } finally {
    signal.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
}

export const nativeZipArchiver: ZipArchiver = {
  async createZip(zipPath, { workPaths, documentPaths }, options) {
    // A list, because iOS cannot cancel the zipping of a directory. patches/ makes Android write a
    // list in one pass. Photos and videos are compressed already.
    const sources = [...workPaths.map(resolveWorkPath), ...documentPaths.map(resolveDocumentPath)];
    await runOperation(options, () => zip(sources, resolveWorkPath(zipPath), NO_COMPRESSION));
    return convertPathToUri(resolveWorkPath(zipPath));
  },

  async listEntries(zipPath) {
    const entries = await listContents(resolveWorkPath(zipPath));
    return entries.map(({ path, size, isEncrypted }) => ({
      path,
      uncompressedBytes: size,
      isEncrypted,
    }));
  },

  async extractZip(zipPath, directory, options) {
    await runOperation(options, () =>
      unzip(resolveWorkPath(zipPath), resolveWorkPath(directory), { entries: options.entryPaths }),
    ).catch((error: Error) => {
      throw error.message === IOS_WRITE_FAILURE ? new Error(`ENOSPC: ${error.message}`) : error;
    });
  },

  // Some Windows tools separate with backslashes. Zip4j converts them; iOS keeps them in the name.
  getExtractedPath: entryPath =>
    Platform.OS === 'android' ? entryPath.replace(/\\/g, '/') : entryPath,
};
