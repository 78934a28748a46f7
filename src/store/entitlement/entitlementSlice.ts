import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
  type Subscription,
} from '../../models/Entitlement';
import * as rules from '../../services/entitlement/entitlementRules';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const slice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    applySubscription: (state, { payload }: PayloadAction<Subscription | null>) =>
      rules.applySubscription(state, payload),
    expireCachedSubscription: (state, { payload }: PayloadAction<{ nowMs: number }>) =>
      rules.expireCachedSubscription(state, payload.nowMs),
    grantAdUnlock: (state, { payload }: PayloadAction<{ time: rules.LocalTime; id: string }>) =>
      rules.grantAdUnlock(state, payload.time, payload.id),
    advanceAdUnlock: (state, { payload }: PayloadAction<{ nowMs: number; minElapsedMs: number }>) =>
      rules.advanceAdUnlock(state, payload.nowMs, payload.minElapsedMs),
  },
});

export const { advanceAdUnlock, applySubscription, expireCachedSubscription, grantAdUnlock } =
  slice.actions;

export const entitlementSlice: PersistedSlice<Entitlement> = {
  reducer: slice.reducer,
  schema: entitlementSchema,
  // The store supplies the subscription again at launch.
  isDisposable: true,
};

export const selectIsSubscribed = (state: RootState): boolean =>
  state.entitlement.subscriptionActive;

export const selectFavouriteLimit = (state: RootState): number =>
  rules.FAVOURITE_LIMITS[selectIsSubscribed(state) ? 'subscriber' : 'free'];
