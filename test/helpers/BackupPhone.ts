import type { Find } from '../../src/models/Find';
import { createBackup } from '../../src/store/backup/backupThunks';
import { openBackup, restoreBackup } from '../../src/store/backup/restoreThunks';
import { loadFinds } from '../../src/store/finds/findsThunks';
import { openStore } from '../../src/store/openStore';
import type { AppStore } from '../../src/store/types';
import { createId } from '../../src/utils/createId';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { decodeBytes, encodeBytes } from '../fakes/createFakeWorkspace';
import { storeFinds } from './storedFinds';
import { type StoredSlices, writeStoredSlices } from './storedSlices';

export function createTaskOptions(controller = new AbortController()) {
  return { signal: controller.signal, onProgress: (_fraction: number) => {} };
}

/** Makes the next use of the picker return `zip`, as Android's does. */
export function offerZip({ files, zipPicker }: FakeServices, zip: Uint8Array) {
  const uri = `content://downloads/${createId()}`;
  files.temporaryFiles.set(uri, encodeBytes(zip));
  zipPicker.pickZip.mockResolvedValueOnce({ uri, importBytes: zip.length });
}

/** The real store on fake services, with no screens. */
export class BackupPhone {
  private constructor(
    readonly services: FakeServices,
    readonly store: AppStore,
  ) {}

  static async create(finds: Find[] = [], slices: StoredSlices = {}) {
    const services = createFakeServices();
    storeFinds(services, finds);
    writeStoredSlices(services.storage, slices);
    return BackupPhone.launch(services);
  }

  static async launch(services: FakeServices) {
    const store = await openStore(services, { shouldQuarantine: false, onWriteError: jest.fn() });
    await store.dispatch(loadFinds());
    return new BackupPhone(services, store);
  }

  /** Sorted by id. */
  getFinds() {
    const { finds } = this.store.getState().finds;
    return [...finds].sort((first, second) => first.id.localeCompare(second.id));
  }

  /** Everything that a restore can change. */
  takeSnapshot() {
    const { favourites, settings } = this.store.getState();
    const records = [...this.services.storage.values].filter(([key]) => key.startsWith('find:'));
    const media = Object.fromEntries(this.services.files.documents);
    return { records: Object.fromEntries(records), media, favourites, settings };
  }

  listTemporaryFiles() {
    return [...this.services.backupWorkspace.files.keys()];
  }

  async createZip(options = createTaskOptions()) {
    const { uri } = await this.store.dispatch(createBackup(options));
    return decodeBytes(this.services.files.readUri(uri));
  }

  async openZip(zip: Uint8Array) {
    offerZip(this.services, zip);
    return (await this.store.dispatch(openBackup(new AbortController().signal)))!;
  }

  async restoreZip(zip: Uint8Array, options: Partial<Parameters<typeof restoreBackup>[1]> = {}) {
    const { backup } = await this.openZip(zip);
    const defaults = { ...createTaskOptions(), shouldApplySettings: false };
    return this.store.dispatch(restoreBackup(backup, { ...defaults, ...options }));
  }
}
