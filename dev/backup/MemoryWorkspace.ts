import type { BackupWorkspace, FileMove } from '../../src/services/backup/BackupWorkspace';

/** What differs between the preview, the tests and the benchmark. */
interface WorkspaceHost {
  getFreeBytes(): number;
  getMediaBytes(): Promise<number>;
  readDocument(path: string): Promise<Uint8Array>;
  writeDocuments(files: [path: string, bytes: Uint8Array][]): Promise<void>;
  readUri(uri: string): Promise<Uint8Array>;
  /** Makes `bytes` available to the share sheet. */
  createUri(fileName: string, bytes: Uint8Array): string;
}

export class MemoryWorkspace implements BackupWorkspace {
  canDeleteAfterSharing = true;
  /** Contents by work path. */
  readonly files = new Map<string, Uint8Array>();

  constructor(readonly host: WorkspaceHost) {}

  readBytes(workPath: string): Uint8Array {
    const bytes = this.files.get(workPath);
    if (bytes === undefined) {
      throw new Error(`ENOENT: ${workPath}`);
    }
    return bytes;
  }

  async getFreeBytes(): Promise<number> {
    return this.host.getFreeBytes();
  }

  getMediaBytes(): Promise<number> {
    return this.host.getMediaBytes();
  }

  async readText(workPath: string): Promise<string> {
    // The phone's file library keeps a byte-order mark too.
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(this.readBytes(workPath));
  }

  async writeText(workPath: string, text: string): Promise<void> {
    this.files.set(workPath, new TextEncoder().encode(text));
  }

  async importFile(uri: string, workPath: string): Promise<void> {
    this.files.set(workPath, await this.host.readUri(uri));
  }

  async moveToMedia(moves: FileMove[]): Promise<void> {
    await this.host.writeDocuments(
      moves.map(({ workPath, documentPath }) => [documentPath, this.readBytes(workPath)]),
    );
    moves.forEach(({ workPath }) => this.files.delete(workPath));
  }

  async deleteDirectory(workPath: string): Promise<void> {
    [...this.files.keys()]
      .filter(path => path.startsWith(`${workPath}/`))
      .forEach(path => this.files.delete(path));
  }

  async deleteAll(): Promise<void> {
    this.files.clear();
  }
}
