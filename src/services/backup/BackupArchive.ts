import { isDiskFullError } from '../media/isDiskFullError';
import { assertNotAborted, BackupError } from './BackupError';
import { getBaseName, MANIFEST_NAME, MAX_JSON_BYTES } from './backupFormat';
import type { BackupServices } from './BackupServices';
import { assertFreeSpace } from './workDirectory';
import type { TaskOptions, ZipEntry } from './ZipArchiver';
import type { PickedZip } from './ZipPicker';

/**
 * An absolute path, a drive letter, a ".." segment or a NUL character. A lone "/" is the entry that
 * some tools write for the zip's own root.
 */
const UNSAFE_PATH_PATTERN = /^[/\\].|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/is;
const ZIP_NAME = 'backup.zip';
const EXTRACTION_DIRECTORY = 'extracted';

/** The libraries' error codes differ by platform, but a failed read has only these two causes. */
function throwReadError(error: unknown): never {
  throw new BackupError(isDiskFullError(error) ? 'noSpace' : 'damaged');
}

function sumBytes(entries: ZipEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.uncompressedBytes, 0);
}

/** The entries beside the manifest, by name. Zipping again can wrap them in any directory. */
function indexEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  const [manifestPath] = entries
    .map(entry => entry.path)
    .filter(path => getBaseName(path) === MANIFEST_NAME)
    .sort((first, second) => first.length - second.length);
  if (manifestPath === undefined) {
    throw new BackupError('notBackup');
  }
  const root = manifestPath.slice(0, -MANIFEST_NAME.length);
  const rootEntries = entries.filter(({ path }) => path === root + getBaseName(path));
  return new Map(rootEntries.map(entry => [getBaseName(entry.path), entry]));
}

/** A picked zip whose entries have been checked. Files are addressed by their name in the format. */
export class BackupArchive {
  private constructor(
    private readonly services: BackupServices,
    /** The work directory that holds the zip and whatever is extracted from it. */
    readonly directory: string,
    private readonly entriesByName: Map<string, ZipEntry>,
    /** The space that `extractAll` needs. */
    readonly extractedBytes: number,
  ) {}

  /** Imports `zip` into `directory` and checks its entries. It extracts nothing. */
  static async open(
    services: BackupServices,
    zip: PickedZip,
    directory: string,
  ): Promise<BackupArchive> {
    const { backupWorkspace, zipArchiver } = services;
    if (zip.importBytes > 0) {
      await assertFreeSpace(backupWorkspace, zip.importBytes);
    }
    await backupWorkspace.importFile(zip.uri, `${directory}/${ZIP_NAME}`);
    const entries = await zipArchiver.listEntries(`${directory}/${ZIP_NAME}`).catch(throwReadError);
    if (entries.some(entry => UNSAFE_PATH_PATTERN.test(entry.path))) {
      throw new BackupError('unsafePath');
    }
    const entriesByName = indexEntries(entries);
    if (entries.some(entry => entry.isEncrypted)) {
      throw new BackupError('encrypted');
    }
    return new BackupArchive(services, directory, entriesByName, sumBytes(entries));
  }

  hasFile(name: string): boolean {
    return this.entriesByName.has(name);
  }

  /** The work path that the file `name` has once it is extracted. */
  getWorkPath(name: string): string {
    const extractedPath = this.services.zipArchiver.getExtractedPath(this.getEntry(name).path);
    return `${this.directory}/${EXTRACTION_DIRECTORY}/${extractedPath}`;
  }

  async extractJsonFiles(names: string[], signal: AbortSignal): Promise<void> {
    const entries = names.map(name => this.getEntry(name));
    if (entries.some(entry => entry.uncompressedBytes > MAX_JSON_BYTES)) {
      throw new BackupError('damaged');
    }
    if (entries.length > 0) {
      await assertFreeSpace(this.services.backupWorkspace, sumBytes(entries));
      const entryPaths = entries.map(entry => entry.path);
      await this.extract({ signal, onProgress() {}, entryPaths });
    }
  }

  /** Parses a file that `extractJsonFiles` has extracted. */
  async readJson(name: string): Promise<unknown> {
    const text = await this.services.backupWorkspace.readText(this.getWorkPath(name));
    try {
      // Windows editors add a byte-order mark.
      return JSON.parse(text.replace(/^\uFEFF/, ''));
    } catch {
      throw new BackupError('damaged');
    }
  }

  extractAll(options: TaskOptions): Promise<void> {
    return this.extract(options);
  }

  private async extract(options: TaskOptions & { entryPaths?: string[] }): Promise<void> {
    assertNotAborted(options.signal);
    await this.services.zipArchiver
      .extractZip(
        `${this.directory}/${ZIP_NAME}`,
        `${this.directory}/${EXTRACTION_DIRECTORY}`,
        options,
      )
      .catch(error => {
        assertNotAborted(options.signal);
        throwReadError(error);
      });
  }

  private getEntry(name: string): ZipEntry {
    const entry = this.entriesByName.get(name);
    if (entry === undefined) {
      throw new BackupError('damaged');
    }
    return entry;
  }
}
