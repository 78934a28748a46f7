import { useMemo } from 'react';
import { getAdUnlockEndMs } from '../services/entitlement/entitlementRules';
import { selectIsSubscribed } from '../store/entitlement/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import { useServices } from './useServices';

interface PremiumStatus {
  isPremium: boolean;
  /** When the running ad unlock ends. Null for subscribers and for free users. */
  adUnlockEndMs: number | null;
}

/** Re-renders only when the status changes: `useEntitlementSync` ends an unlock in the store. */
export function usePremiumStatus(): PremiumStatus {
  const { clock } = useServices();
  const isSubscribed = useAppSelector(selectIsSubscribed);
  // The clock covers the first render, where the stored unlock may already be over.
  const adUnlockEndMs = useAppSelector(state =>
    isSubscribed ? null : getAdUnlockEndMs(state.entitlement, clock.getNowMs()),
  );
  return useMemo(
    () => ({ isPremium: isSubscribed || adUnlockEndMs !== null, adUnlockEndMs }),
    [adUnlockEndMs, isSubscribed],
  );
}
