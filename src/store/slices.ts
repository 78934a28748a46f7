import { backupSlice } from './backup/backupSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { favouritesSlice } from './favourites/favouritesSlice';
import { findsReducer } from './finds/findsSlice';
import { onboardingSlice } from './onboarding/onboardingSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { settingsSlice } from './settings/settingsSlice';
import { tideCacheSlice } from './tideCache/tideCacheSlice';
import { usageSlice } from './usage/usageSlice';

export const persistedSlices = {
  backup: backupSlice,
  entitlement: entitlementSlice,
  favourites: favouritesSlice,
  onboarding: onboardingSlice,
  reminders: remindersSlice,
  settings: settingsSlice,
  tideCache: tideCacheSlice,
  usage: usageSlice,
};

/** Finds have one storage key each and load after launch, so redux-persist does not hold them. */
export const unpersistedReducers = { finds: findsReducer };

type PersistedSlices = typeof persistedSlices;

export type PersistedState = {
  [Name in keyof PersistedSlices]: ReturnType<PersistedSlices[Name]['reducer']>;
};

export type RootState = PersistedState & { finds: ReturnType<typeof findsReducer> };
