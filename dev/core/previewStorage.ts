import { clear, createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/platform/KeyValueStorage';
import { defineAction, defineControl } from '../controls/previewControls';
import { simulateDelay } from '../simulateDelay';

const SLOW_READ_MS = 10_000;
const database = createStore('toothline-records', 'values');

export const storageControl = defineControl({
  id: 'storage',
  group: 'Phone',
  label: 'Storage',
  options: ['working', 'slow', 'unreadable', 'full'],
});

defineAction({
  id: 'reinstall',
  group: 'Phone',
  label: 'Reinstall the app',
  async run() {
    await clear(database);
    window.location.reload();
  },
});

async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
  if (storageControl.getValue() === 'unreadable') {
    throw new Error('Simulated read failure');
  }
  if (storageControl.getValue() === 'slow') {
    await simulateDelay(SLOW_READ_MS);
  }
  return read();
}

async function runWrite(write: () => Promise<void>): Promise<void> {
  if (storageControl.getValue() === 'full') {
    throw new Error('database or disk is full');
  }
  return write();
}

export const previewStorage: KeyValueStorage = {
  getItem: key => runRead(async () => (await get<string>(key, database)) ?? null),
  getMany: requestedKeys =>
    runRead(async () => {
      const values = await getMany<string>(requestedKeys, database);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    }),
  getAllKeys: () => runRead(() => keys<string>(database)),
  setItem: (key, value) => runWrite(() => set(key, value, database)),
  setMany: entries => runWrite(() => setMany(Object.entries(entries), database)),
  removeItem: key => del(key, database),
  removeMany: removedKeys => delMany(removedKeys, database),
};
