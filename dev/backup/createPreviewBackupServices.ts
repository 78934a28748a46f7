import { MEDIA_DIRECTORY } from '../../src/models/Find';
import type { BackupServices } from '../../src/services/backup/BackupServices';
import type { TaskOptions } from '../../src/services/backup/ZipArchiver';
import type { PickedZip } from '../../src/services/backup/ZipPicker';
import { previewFileStore, writeCacheBlob, writeDocuments } from '../collection/previewFileStore';
import { defineControl } from '../controls/previewControls';
import { storageControl } from '../core/previewStorage';
import { createFflateArchiver } from './createFflateArchiver';
import { MemoryWorkspace } from './MemoryWorkspace';

const FREE_BYTES = 2e9;
const STALLED_FRACTION = 0.4;

const archiverControl = defineControl({
  id: 'zipArchiver',
  group: 'Backup',
  label: 'Zipping',
  options: ['working', 'stalled', 'failure'],
});

/** Sample finds share a few URLs, so thousands of files need only a few requests. */
const blobsByUri = new Map<string, Promise<Blob>>();

function fetchBlob(uri: string): Promise<Blob> {
  return fetch(uri).then(response => response.blob());
}

function getDocumentBlob(path: string): Promise<Blob> {
  const uri = previewFileStore.getUri(path);
  const blob = blobsByUri.get(uri) ?? fetchBlob(uri);
  blobsByUri.set(uri, blob);
  return blob;
}

const convertToBytes = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

const convertToBlob = (bytes: Uint8Array): Blob => new Blob([bytes as Uint8Array<ArrayBuffer>]);

function pickZip(): Promise<PickedZip | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), importBytes: file.size } : null);
    };
    input.click();
  });
}

/** A stalled operation shows its progress until the user cancels it. */
async function applyArchiverControl({ signal, onProgress }: TaskOptions): Promise<void> {
  if (archiverControl.getValue() === 'stalled') {
    onProgress(STALLED_FRACTION);
    await new Promise(resolve => signal.addEventListener('abort', resolve));
  }
  if (archiverControl.getValue() === 'failure') {
    throw new Error('Simulated zip failure');
  }
}

export function createPreviewBackupServices(): BackupServices {
  const backupWorkspace = new MemoryWorkspace({
    getFreeBytes: () => (storageControl.getValue() === 'full' ? 0 : FREE_BYTES),
    async getMediaBytes() {
      const paths = await previewFileStore.listFiles(MEDIA_DIRECTORY);
      const blobs = await Promise.all(paths.map(getDocumentBlob));
      return blobs.reduce((sum, blob) => sum + blob.size, 0);
    },
    readDocument: path => getDocumentBlob(path).then(convertToBytes),
    writeDocuments: files =>
      writeDocuments(files.map(([path, bytes]) => [path, convertToBlob(bytes)])),
    readUri: uri => fetchBlob(uri).then(convertToBytes),
    createUri: (fileName, bytes) => writeCacheBlob(fileName, convertToBlob(bytes)),
  });
  const archiver = createFflateArchiver(backupWorkspace);
  return {
    backupWorkspace,
    zipPicker: { pickZip },
    zipArchiver: {
      ...archiver,
      async createZip(zipPath, sources, options) {
        await applyArchiverControl(options);
        return archiver.createZip(zipPath, sources, options);
      },
      async extractZip(zipPath, directory, options) {
        await applyArchiverControl(options);
        return archiver.extractZip(zipPath, directory, options);
      },
    },
  };
}
