import { selectIsSubscribed } from '../store/entitlement/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import { SECOND_MS } from '../utils/time';
import { useNowMs } from './useNowMs';

export interface PremiumStatus {
  isPremium: boolean;
  /** When the running ad unlock ends. Null for subscribers and for free users. */
  adUnlockEndMs: number | null;
}

export function usePremiumStatus(): PremiumStatus {
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const adUnlockUntil = useAppSelector(state => state.entitlement.adUnlockUntil);
  const nowMs = useNowMs(SECOND_MS);
  const endMs = adUnlockUntil === null ? 0 : Date.parse(adUnlockUntil);
  const adUnlockEndMs = !isSubscribed && nowMs < endMs ? endMs : null;
  return { isPremium: isSubscribed || adUnlockEndMs !== null, adUnlockEndMs };
}
