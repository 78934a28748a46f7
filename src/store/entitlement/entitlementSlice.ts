import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { adUnlockLogSchema, entitlementSchema } from '../../models/Entitlement';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const schema = v.object({ ...entitlementSchema.entries, adUnlockLog: v.array(adUnlockLogSchema) });

type EntitlementState = v.InferOutput<typeof schema>;

const initialState: EntitlementState = {
  subscriptionActive: false,
  productId: null,
  expiresAt: null,
  adUnlockUntil: null,
  adUnlockLog: [],
};

const slice = createSlice({ name: 'entitlement', initialState, reducers: {} });

export const entitlementSlice: PersistedSlice<EntitlementState> = {
  reducer: slice.reducer,
  schema,
};

export const selectIsSubscribed = (state: RootState): boolean =>
  state.entitlement.subscriptionActive;

export const selectFavouriteLimit = (state: RootState): number =>
  selectIsSubscribed(state) ? 3 : 1;
