import pTimeout from 'p-timeout';
import type { AdResult } from '../../services/ads/AdProvider';
import { type PurchaseResult, STORE_TIMEOUT_MS } from '../../services/billing/Billing';
import { createId } from '../../utils/createId';
import type { AppThunk } from '../types';
import {
  advanceAdUnlock,
  applySubscription,
  expireCachedSubscription,
  grantAdUnlock,
} from './entitlementSlice';

/** Asks the store for the subscription, and falls back on the cached expiry. It never rejects. */
export const refreshSubscription =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { billing, clock }) => {
    const cached = getState().entitlement;
    const request = billing.getEntitlement().then(subscription => {
      const { subscriptionActive, expiresAt } = getState().entitlement;
      const hasChanged =
        subscriptionActive !== cached.subscriptionActive || expiresAt !== cached.expiresAt;
      // A null answer must not cancel a purchase or renewal that arrived during the request.
      if (subscription !== null || !hasChanged) {
        dispatch(applySubscription(subscription));
      }
    });
    try {
      await pTimeout(request, { milliseconds: STORE_TIMEOUT_MS });
    } catch {
      dispatch(expireCachedSubscription({ nowMs: clock.getNowMs() }));
    }
  };

export const purchasePlan =
  (productId: string): AppThunk<Promise<PurchaseResult['status']>> =>
  async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(productId);
    if (result.status === 'purchased') {
      dispatch(applySubscription(result.subscription));
    }
    return result.status;
  };

export const restoreSubscription =
  (): AppThunk<Promise<'restored' | 'nothingToRestore'>> =>
  async (dispatch, _getState, { billing }) => {
    const subscription = await billing.restore();
    if (subscription === null) {
      return 'nothingToRestore';
    }
    dispatch(applySubscription(subscription));
    return 'restored';
  };

/** Shows the loaded ad, and grants an unlock if it completes. Rejects when it cannot be played. */
export const watchAd =
  (): AppThunk<Promise<AdResult>> =>
  async (dispatch, _getState, { adProvider, clock, getLocale }) => {
    const result = await adProvider.show();
    if (result === 'completed') {
      const time = { nowMs: clock.getNowMs(), timeZone: getLocale().timeZone };
      dispatch(grantAdUnlock({ time, id: createId() }));
    }
    return result;
  };

/** Advances the ad unlock and returns its remaining milliseconds, which are 0 once it has ended. */
export const checkAdUnlock =
  (minElapsedMs: number): AppThunk<number> =>
  (dispatch, getState, { clock }) => {
    dispatch(advanceAdUnlock({ nowMs: clock.getNowMs(), minElapsedMs }));
    const { adUnlockUntil, adUnlockCheckedAt } = getState().entitlement;
    return adUnlockUntil === null || adUnlockCheckedAt === null
      ? 0
      : Date.parse(adUnlockUntil) - Date.parse(adUnlockCheckedAt);
  };
