import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { timestampSchema } from '../../models/timestamp';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const schema = v.object({ lastBackupAt: v.nullable(timestampSchema) });

type BackupState = v.InferOutput<typeof schema>;

const initialState: BackupState = { lastBackupAt: null };

const slice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupShared(state, { payload: createdAt }: PayloadAction<string>) {
      state.lastBackupAt = createdAt;
    },
  },
});

export const { backupShared } = slice.actions;

export const backupSlice: PersistedSlice<BackupState> = {
  reducer: slice.reducer,
  schema,
  isDisposable: true,
};

/** When the last backup that left the app was made. */
export const selectLastBackupAt = (state: RootState): string | null => state.backup.lastBackupAt;
