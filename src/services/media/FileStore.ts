/**
 * A `path` is relative to the documents directory, which iOS moves on updates, and may be stored.
 * A `uri` is absolute and must not be stored.
 */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** The paths of the files in `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Creates the parent directory. `path` must not exist. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Writes UTF-8 text to the cache directory and resolves its URI. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  /** Deletes the files of the cache directory whose names start with one of `namePrefixes`. */
  deleteCacheFiles(namePrefixes: string[]): Promise<void>;
  /** Deletes `uri` only if it is in the app's cache or temporary directory. It never rejects. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
