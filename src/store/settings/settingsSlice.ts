import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings, settingsSchema, type Units } from '../../models/Settings';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changeSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { changeSettings } = slice.actions;

export const settingsSlice: PersistedSlice<Settings> = {
  reducer: slice.reducer,
  schema: settingsSchema,
};

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectUnits = (state: RootState): Units => state.settings.units;
