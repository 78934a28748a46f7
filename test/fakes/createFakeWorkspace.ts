import { MemoryWorkspace } from '../../dev/backup/MemoryWorkspace';
import { CACHE_URI, type FakeFileStore } from './FakeFileStore';

/** FakeFileStore holds text. As Latin-1, each character is one byte. */
export const encodeBytes = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
export const decodeBytes = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));

/** A workspace beside `files`, on a phone with 10 GB free. */
export function createFakeWorkspace(files: FakeFileStore) {
  return new MemoryWorkspace({
    getFreeBytes: () => 10e9,
    getMediaBytes: async () =>
      [...files.documents.values()].reduce((sum, text) => sum + text.length, 0),
    readDocument: async path => decodeBytes(files.readUri(files.getUri(path))),
    async writeDocuments(documents) {
      for (const [path, bytes] of documents) {
        // iOS refuses to move a file over another.
        if (files.documents.has(path)) {
          throw new Error(`EEXIST: ${path}`);
        }
        files.documents.set(path, encodeBytes(bytes));
      }
    },
    readUri: async uri => decodeBytes(files.readUri(uri)),
    createUri(fileName, bytes) {
      files.temporaryFiles.set(CACHE_URI + fileName, encodeBytes(bytes));
      return CACHE_URI + fileName;
    },
  });
}
