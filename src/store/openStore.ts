import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer, persistStore } from 'redux-persist';
import type { Services } from '../services/Services';
import type { PersistedSlice } from './persistence/PersistedSlice';
import {
  type ReadOptions,
  readStoredSlice,
  SLICE_FORMAT_VERSION,
} from './persistence/readStoredSlice';
import { RetryingWriter } from './persistence/RetryingWriter';
import { changeSettings } from './settings/settingsSlice';
import { persistedSlices, unpersistedReducers } from './slices';
import type { AppStore } from './types';

interface OpenStoreOptions extends ReadOptions {
  /** Writes the slices. A caller that retries failed writes passes its own. */
  writer?: RetryingWriter;
  /** Not called for a disposable slice, which holds no change of the user's. */
  onWriteError(error: Error): void;
}

/**
 * Reads and validates every persisted slice, and only then starts redux-persist. On its own it
 * would answer a failed or slow read by writing the initial state over the user's data.
 */
export async function openStore(services: Services, options: OpenStoreOptions): Promise<AppStore> {
  const slices = Object.entries(persistedSlices) as [string, PersistedSlice<object>][];
  const storedStates = Object.fromEntries(
    await Promise.all(
      slices.map(async ([name, slice]) => {
        return [name, await readStoredSlice(services.storage, name, slice, options)] as const;
      }),
    ),
  );

  const writer = options.writer ?? new RetryingWriter(services.storage);
  const storage = {
    getItem: (key: string) => services.storage.getItem(key),
    setItem: (key: string, value: string) => writer.writeValue(key, value),
    removeItem: (key: string) => services.storage.removeItem(key),
  };
  const reducers: Record<string, Reducer> = { ...unpersistedReducers };
  for (const [name, slice] of slices) {
    const config = {
      key: name,
      version: SLICE_FORMAT_VERSION,
      storage,
      timeout: 0,
      getStoredState: async () => storedStates[name] as PersistedState,
      writeFailHandler: slice.isDisposable ? undefined : options.onWriteError,
    };
    reducers[name] = persistReducer(config, slice.reducer);
  }

  const store = configureStore({
    reducer: reducers,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole collection on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));

  if (storedStates.settings === undefined) {
    const units = services.getLocale().usesMetricSystem ? 'metric' : 'imperial';
    store.dispatch(changeSettings({ units }));
  }
  return store as AppStore;
}
