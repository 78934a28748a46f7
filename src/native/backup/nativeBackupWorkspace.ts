import {
  copyFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { MEDIA_DIRECTORY } from '../../models/Find';
import type { BackupWorkspace } from '../../services/backup/BackupWorkspace';
import { convertUriToPath } from '../collection/fileUris';
import { resolveDocumentPath, resolveWorkPath, WORKSPACE_PATH } from './workspacePaths';

const MEDIA_PATH = resolveDocumentPath(MEDIA_DIRECTORY);

/** Creates the parent directory of `workPath`, and resolves the absolute path. */
async function prepareWorkPath(workPath: string): Promise<string> {
  const absolutePath = resolveWorkPath(workPath);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export const nativeBackupWorkspace: BackupWorkspace = {
  // Android's share sheet resolves when a target is chosen, before that app has read the file.
  canDeleteAfterSharing: Platform.OS === 'ios',

  getFreeBytes: async () => (await getFSInfo()).freeSpace,

  async getMediaBytes() {
    const files = (await exists(MEDIA_PATH)) ? await readDir(MEDIA_PATH) : [];
    return files.reduce((sum, file) => sum + file.size, 0);
  },

  readText: workPath => readFile(resolveWorkPath(workPath), 'utf8'),

  writeText: async (workPath, text) => writeFile(await prepareWorkPath(workPath), text, 'utf8'),

  // The picker's `keepLocalCopy` is not used: it writes to a random directory, which a later launch
  // could not find after a crash.
  async importFile(uri, workPath) {
    const absolutePath = await prepareWorkPath(workPath);
    if (Platform.OS === 'ios') {
      // In import mode, the system has already copied the file to the temporary directory.
      await moveFile(convertUriToPath(uri), absolutePath);
    } else {
      // The zip library cannot open a content URI.
      await copyFile(convertUriToPath(uri), absolutePath);
    }
  },

  async moveToMedia(moves) {
    await mkdir(MEDIA_PATH);
    for (const { workPath, documentPath } of moves) {
      await moveFile(resolveWorkPath(workPath), resolveDocumentPath(documentPath));
    }
  },

  deleteDirectory: workPath => unlink(resolveWorkPath(workPath)).catch(() => undefined),

  deleteAll: () => unlink(WORKSPACE_PATH).catch(() => undefined),
};
