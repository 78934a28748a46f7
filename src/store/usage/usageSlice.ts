import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

/** Counts by route name. It holds no times, route parameters or identifiers. */
const schema = v.object({ screenCounts: v.record(v.string(), v.number()) });

type UsageState = v.InferOutput<typeof schema>;

const initialState: UsageState = { screenCounts: {} };

const slice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    countScreenView({ screenCounts }, { payload: routeName }: PayloadAction<string>) {
      screenCounts[routeName] = (screenCounts[routeName] ?? 0) + 1;
    },
  },
});

export const { countScreenView } = slice.actions;

export const usageSlice: PersistedSlice<UsageState> = {
  reducer: slice.reducer,
  schema,
  isDisposable: true,
};

export const selectScreenCounts = (state: RootState): UsageState['screenCounts'] =>
  state.usage.screenCounts;
