import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../../services/media/FileStore';
import { convertPathToUri, convertUriToPath } from './fileUris';

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

/** iOS reports the same directory with and without the /private prefix and a trailing slash. */
function normalizePath(absolutePath: string): string {
  return absolutePath.replace(/^\/private\//, '/').replace(/\/$/, '');
}

function isTemporaryPath(absolutePath: string): boolean {
  return [CachesDirectoryPath, TemporaryDirectoryPath].some(directory =>
    normalizePath(absolutePath).startsWith(`${normalizePath(directory)}/`),
  );
}

export const nativeFileStore: FileStore = {
  getUri: path => convertPathToUri(resolvePath(path)),

  hasFile: path => exists(resolvePath(path)),

  async listFiles(directory) {
    const absolutePath = resolvePath(directory);
    const names = (await exists(absolutePath)) ? await readdir(absolutePath) : [];
    return names.map(name => `${directory}/${name}`);
  },

  async copyFile(sourceUri, path) {
    const absolutePath = resolvePath(path);
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await copyFile(convertUriToPath(sourceUri), absolutePath);
  },

  async deletePath(path) {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },

  async writeCacheFile(fileName, text) {
    const absolutePath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(absolutePath, text, 'utf8');
    return convertPathToUri(absolutePath);
  },

  async deleteCacheFiles(namePrefixes) {
    for (const name of await readdir(CachesDirectoryPath)) {
      if (namePrefixes.some(prefix => name.startsWith(prefix))) {
        await unlink(`${CachesDirectoryPath}/${name}`);
      }
    }
  },

  async deleteTemporaryFile(uri) {
    // Some Android galleries return the user's original file instead of a copy.
    const absolutePath = convertUriToPath(uri);
    if (isTemporaryPath(absolutePath)) {
      // The system clears these directories, so a failure needs no handling.
      await unlink(absolutePath).catch(() => undefined);
    }
  },
};
