import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const schema = v.object({ hasSeenWelcome: v.boolean() });

const slice = createSlice({
  name: 'onboarding',
  initialState: { hasSeenWelcome: false },
  reducers: {
    completeWelcome(state) {
      state.hasSeenWelcome = true;
    },
  },
});

export const { completeWelcome } = slice.actions;

export const onboardingSlice: PersistedSlice<v.InferOutput<typeof schema>> = {
  reducer: slice.reducer,
  schema,
  isDisposable: true,
};

export const selectHasSeenWelcome = (state: RootState): boolean => state.onboarding.hasSeenWelcome;
