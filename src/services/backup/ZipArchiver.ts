export interface TaskOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface ZipEntry {
  /** As stored in the zip, and therefore untrusted. */
  path: string;
  uncompressedBytes: number;
  isEncrypted: boolean;
}

interface ZipSources {
  workPaths: string[];
  documentPaths: string[];
}

/**
 * Streams between files. `zipPath` and `directory` are paths in the BackupWorkspace. After an
 * abort, a method settles only once it has stopped writing.
 */
export interface ZipArchiver {
  /** Stores each source under its base name, and resolves the zip's URI. */
  createZip(zipPath: string, sources: ZipSources, options: TaskOptions): Promise<string>;
  /** Reads only the central directory. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Extracts every entry, or only `entryPaths`. Each of those is compared with each entry. */
  extractZip(
    zipPath: string,
    directory: string,
    options: TaskOptions & { entryPaths?: string[] },
  ): Promise<void>;
  /** Where `extractZip` writes an entry, relative to its `directory`. */
  getExtractedPath(entryPath: string): string;
}
