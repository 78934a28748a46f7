export interface FileMove {
  workPath: string;
  documentPath: string;
}

/**
 * The temporary files of backups and restores. A `workPath` is relative to the workspace, which is
 * in the cache directory, and a `documentPath` to the documents directory. Writes create parents.
 */
export interface BackupWorkspace {
  /** False where the receiving app reads a shared file after the share sheet has resolved. */
  readonly canDeleteAfterSharing: boolean;
  getFreeBytes(): Promise<number>;
  /** The total size of the collection's media files. */
  getMediaBytes(): Promise<number>;
  readText(workPath: string): Promise<string>;
  writeText(workPath: string, text: string): Promise<void>;
  /** Takes over a file from the picker. The user's original is not changed. */
  importFile(uri: string, workPath: string): Promise<void>;
  /** Renames each file into the media directory, so no file is ever partly written there. */
  moveToMedia(moves: FileMove[]): Promise<void>;
  /** It never rejects: `deleteAll` at the next launch removes what is left. */
  deleteDirectory(workPath: string): Promise<void>;
  /** It never rejects. */
  deleteAll(): Promise<void>;
}
