import { unzipSync, zipSync } from 'fflate';
import { assertNotAborted } from '../../src/services/backup/BackupError';
import { getBaseName } from '../../src/services/backup/backupFormat';
import type { ZipArchiver, ZipEntry } from '../../src/services/backup/ZipArchiver';
import type { MemoryWorkspace } from './MemoryWorkspace';

/** Real zips, in memory. Unlike the phone's libraries, fflate verifies no checksum. */
export function createFflateArchiver(workspace: MemoryWorkspace): ZipArchiver {
  return {
    async createZip(zipPath, { workPaths, documentPaths }, { signal, onProgress }) {
      const entries = workPaths.map(path => [getBaseName(path), workspace.readBytes(path)]);
      for (const [index, path] of documentPaths.entries()) {
        assertNotAborted(signal);
        entries.push([getBaseName(path), await workspace.host.readDocument(path)]);
        onProgress((index + 1) / documentPaths.length);
      }
      const zip = zipSync(Object.fromEntries(entries), { level: 0 });
      workspace.files.set(zipPath, zip);
      return workspace.host.createUri(getBaseName(zipPath), zip);
    },

    async listEntries(zipPath) {
      const entries: ZipEntry[] = [];
      unzipSync(workspace.readBytes(zipPath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, uncompressedBytes: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },

    async extractZip(zipPath, directory, { entryPaths, onProgress }) {
      const extracted = unzipSync(workspace.readBytes(zipPath), {
        filter: ({ name }) => entryPaths?.includes(name) ?? true,
      });
      for (const [path, bytes] of Object.entries(extracted)) {
        workspace.files.set(`${directory}/${path}`, bytes);
      }
      onProgress(1);
    },

    getExtractedPath: entryPath => entryPath,
  };
}
