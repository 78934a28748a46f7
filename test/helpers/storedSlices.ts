import { SLICE_FORMAT_VERSION } from '../../src/store/persistence/readStoredSlice';
import { persistedSlices, type PersistedState } from '../../src/store/slices';
import type { FakeStorage } from '../fakes/FakeStorage';

export type StoredSlices = { [Name in keyof PersistedState]?: Partial<PersistedState[Name]> };

/** Stores each slice's initial state, with the given fields, as redux-persist would. */
export function writeStoredSlices(storage: FakeStorage, slices: StoredSlices) {
  for (const [name, fields] of Object.entries(slices)) {
    const { reducer } = persistedSlices[name as keyof PersistedState];
    const state = {
      ...reducer(undefined, { type: 'init' }),
      ...fields,
      _persist: { version: SLICE_FORMAT_VERSION, rehydrated: true },
    };
    const entries = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
    storage.values.set(`persist:${name}`, JSON.stringify(Object.fromEntries(entries)));
  }
}
