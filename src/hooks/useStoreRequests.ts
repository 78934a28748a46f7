import pTimeout from 'p-timeout';
import { useRef, useState } from 'react';
import { showToast } from '../components/common';
import { STORE_TIMEOUT_MS } from '../services/billing/Billing';
import {
  getFailureOutcome,
  STORE_MESSAGES,
  type StoreOutcome,
} from '../services/billing/storeMessages';
import { purchasePlan, restoreSubscription } from '../store/entitlement/entitlementThunks';
import { useAppDispatch } from '../store/hooks';
import { useServices } from './useServices';

export type StoreRequestKind = 'purchase' | 'restore' | 'manage';

export interface StoreRequests {
  /** The request that shows a spinner. Others are ignored meanwhile. */
  activeRequest: StoreRequestKind | null;
  purchase(productId: string): void;
  restore(): void;
  manageSubscription(): void;
}

export function showOutcomeToast(outcome: StoreOutcome): void {
  const message = STORE_MESSAGES[outcome];
  if (message !== null) {
    showToast(message.text, message.isError ? 'danger' : 'info');
  }
}

/** Runs one store request at a time. After `timeout`, `onOutcome` also gets the late outcome. */
export function useStoreRequests(
  onOutcome: (outcome: StoreOutcome, kind: StoreRequestKind) => void,
): StoreRequests {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const [activeRequest, setActiveRequest] = useState<StoreRequestKind | null>(null);
  // State alone would let two presses in one frame both start a request.
  const isBusy = useRef(false);

  async function runRequest(
    kind: StoreRequestKind,
    startRequest: () => Promise<StoreOutcome>,
  ): Promise<void> {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    setActiveRequest(kind);
    const request = startRequest()
      .catch(getFailureOutcome)
      .then(outcome => onOutcome(outcome, kind));
    await pTimeout(request, {
      milliseconds: STORE_TIMEOUT_MS,
      // The iOS subscription sheet answers only when it closes, which is no reason for a message.
      fallback: () => kind !== 'manage' && onOutcome('timeout', kind),
    });
    isBusy.current = false;
    setActiveRequest(null);
  }

  return {
    activeRequest,
    purchase: productId => runRequest('purchase', () => dispatch(purchasePlan(productId))),
    restore: () => runRequest('restore', () => dispatch(restoreSubscription())),
    manageSubscription: () =>
      runRequest('manage', () => billing.openSubscriptionSettings().then(() => 'opened')),
  };
}
