import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { type CachedTides, cachedTidesSchema } from '../../models/CachedTides';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const failureSchema = v.picklist(['unavailable', 'noStation']);

/** Both records are keyed by a favourite's `stationId`. */
const schema = v.object({
  tides: v.record(v.string(), cachedTidesSchema),
  /** Why the latest refresh failed. */
  failures: v.record(v.string(), failureSchema),
});

export type TideFailure = v.InferOutput<typeof failureSchema>;
type TideCacheState = v.InferOutput<typeof schema>;

const initialState: TideCacheState = { tides: {}, failures: {} };

const slice = createSlice({
  name: 'tideCache',
  initialState,
  reducers: {
    storeTides(state, { payload }: PayloadAction<{ stationId: string; tides: CachedTides }>) {
      state.tides[payload.stationId] = payload.tides;
      delete state.failures[payload.stationId];
    },
    storeFailure(state, { payload }: PayloadAction<{ stationId: string; failure: TideFailure }>) {
      state.failures[payload.stationId] = payload.failure;
    },
    retainStations(state, { payload: stationIds }: PayloadAction<string[]>) {
      for (const record of [state.tides, state.failures]) {
        const unusedIds = Object.keys(record).filter(id => !stationIds.includes(id));
        unusedIds.forEach(id => delete record[id]);
      }
    },
  },
});

export const { retainStations, storeFailure, storeTides } = slice.actions;

export const tideCacheSlice: PersistedSlice<TideCacheState> = {
  reducer: slice.reducer,
  schema,
  isDisposable: true,
};

export const selectCachedTides = (state: RootState, stationId: string): CachedTides | undefined =>
  state.tideCache.tides[stationId];

export const selectTideFailure = (state: RootState, stationId: string): TideFailure | undefined =>
  state.tideCache.failures[stationId];
