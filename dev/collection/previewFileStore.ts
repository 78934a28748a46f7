import { createStore, delMany, entries, setMany } from 'idb-keyval';
import type { FileStore } from '../../src/services/media/FileStore';
import { storageControl } from '../core/previewStorage';

/** A file's bytes, or the URL of a sample that thousands of files can share. */
type FileContent = Blob | string;

const database = createStore('toothline-files', 'documents');
// `getUri` is synchronous, so the index is read before the app starts. Blobs stay on disk.
const contents = new Map(await entries<string, FileContent>(database));
const objectUrls = new Map<string, string>();
const cacheFileNames = new Map<string, string>();

function assertFreeSpace(): void {
  if (storageControl.getValue() === 'full') {
    throw new Error('ENOSPC: no space left on device');
  }
}

export async function writeDocuments(files: [path: string, content: FileContent][]): Promise<void> {
  assertFreeSpace();
  await setMany(files, database);
  for (const [path, content] of files) {
    contents.set(path, content);
    objectUrls.delete(path);
  }
}

export function writeCacheBlob(fileName: string, blob: Blob): string {
  assertFreeSpace();
  const uri = URL.createObjectURL(blob);
  cacheFileNames.set(uri, fileName);
  return uri;
}

export function getCacheFileName(uri: string): string | undefined {
  return cacheFileNames.get(uri);
}

function listPaths(directory: string): string[] {
  return [...contents.keys()].filter(path => path.startsWith(`${directory}/`));
}

/** Keeps the documents directory in IndexedDB, so that media survive a reload. */
export const previewFileStore: FileStore = {
  getUri(path) {
    const content = contents.get(path) ?? new Blob();
    if (typeof content === 'string') {
      return content;
    }
    const uri = objectUrls.get(path) ?? URL.createObjectURL(content);
    objectUrls.set(path, uri);
    return uri;
  },

  hasFile: async path => contents.has(path),

  listFiles: async directory => listPaths(directory),

  async copyFile(sourceUri, path) {
    await writeDocuments([[path, await (await fetch(sourceUri)).blob()]]);
  },

  async deletePath(path) {
    const paths = contents.has(path) ? [path] : listPaths(path);
    await delMany(paths, database);
    paths.forEach(deletedPath => contents.delete(deletedPath));
  },

  writeCacheFile: async (fileName, text) => writeCacheBlob(fileName, new Blob([text])),

  async deleteCacheFiles(namePrefixes) {
    for (const [uri, name] of cacheFileNames) {
      if (namePrefixes.some(prefix => name.startsWith(prefix))) {
        URL.revokeObjectURL(uri);
      }
    }
  },

  deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
};
