import { useCallback, useEffect } from 'react';
import { applySubscription } from '../store/entitlement/entitlementSlice';
import { checkAdUnlock, refreshSubscription } from '../store/entitlement/entitlementThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { SECOND_MS } from '../utils/time';
import { useForegroundEffect } from './useForegroundEffect';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Ends the ad unlock on time. Timers ignore the phone's clock, so they expose one set back. */
function useAdUnlockTimer(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const adUnlockUntil = useAppSelector(state => state.entitlement.adUnlockUntil);

  useEffect(() => {
    if (adUnlockUntil === null) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    function runCheck(elapsedMs: number): void {
      const delayMs = Math.min(CHECK_INTERVAL_MS, dispatch(checkAdUnlock(elapsedMs)));
      if (delayMs > 0 && isForeground) {
        timer = setTimeout(() => runCheck(delayMs), delayMs);
      }
    }
    runCheck(0);
    return () => clearTimeout(timer);
  }, [adUnlockUntil, dispatch, isForeground]);
}

/** Keeps the entitlement current: at launch, on foreground, on a purchase and as time passes. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () => billing.subscribeToPurchases(subscription => dispatch(applySubscription(subscription))),
    [billing, dispatch],
  );
  useForegroundEffect(useCallback(() => dispatch(refreshSubscription()), [dispatch]));
  useAdUnlockTimer();
}
