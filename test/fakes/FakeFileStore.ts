import type { FileStore } from '../../src/services/media/FileStore';

export const CACHE_URI = 'file:///cache/';

/** In-memory files, with text standing in for their bytes. */
export class FakeFileStore implements FileStore {
  /** Contents by path, relative to the documents directory. */
  readonly documents = new Map<string, string>();
  /** Contents by URI. A source that is not listed here reads as "bytes of <uri>". */
  readonly temporaryFiles = new Map<string, string>();
  readonly deletedTemporaryUris = new Set<string>();
  /** iOS changes this when it updates the app. */
  documentsUri = 'file:///container-1/Documents/';

  /** Throws if `uri` does not exist. */
  readUri(uri: string) {
    const content = uri.includes('/Documents/')
      ? this.documents.get(uri.replace(this.documentsUri, ''))
      : (this.temporaryFiles.get(uri) ?? `bytes of ${uri}`);
    if (content === undefined || this.deletedTemporaryUris.has(uri)) {
      throw new Error(`ENOENT: ${uri}`);
    }
    return content;
  }

  getUri(path: string) {
    return this.documentsUri + path;
  }

  async hasFile(path: string) {
    return this.documents.has(path);
  }

  async listFiles(directory: string) {
    return [...this.documents.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  async copyFile(sourceUri: string, path: string) {
    if (this.documents.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    this.documents.set(path, this.readUri(sourceUri));
  }

  async deletePath(path: string) {
    if (!this.documents.delete(path)) {
      [...this.documents.keys()]
        .filter(childPath => childPath.startsWith(`${path}/`))
        .forEach(childPath => this.documents.delete(childPath));
    }
  }

  async writeCacheFile(fileName: string, text: string) {
    const uri = CACHE_URI + fileName;
    this.temporaryFiles.set(uri, text);
    this.deletedTemporaryUris.delete(uri);
    return uri;
  }

  async deleteCacheFiles(namePrefixes: string[]) {
    for (const uri of this.temporaryFiles.keys()) {
      if (namePrefixes.some(prefix => uri.startsWith(CACHE_URI + prefix))) {
        await this.deleteTemporaryFile(uri);
      }
    }
  }

  async deleteTemporaryFile(uri: string) {
    this.temporaryFiles.delete(uri);
    this.deletedTemporaryUris.add(uri);
  }
}
