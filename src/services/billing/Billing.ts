import type { Subscription } from '../../models/Entitlement';
import { SECOND_MS } from '../../utils/time';
import type { Unsubscribe } from '../platform/Lifecycle';

export const STORE_TIMEOUT_MS = 15 * SECOND_MS;

export type PlanPeriod = 'monthly' | 'yearly';

export interface Plan {
  productId: string;
  period: PlanPeriod;
  /** Formatted by the store in the user's currency, such as "$3.99". */
  displayPrice: string;
  /** The same price as a number, for comparing plans. */
  price: number;
}

export type PurchaseResult =
  | { status: 'purchased'; subscription: Subscription }
  /** The payment awaits approval, such as a parent's. `subscribeToPurchases` reports it later. */
  | { status: 'pending' }
  | { status: 'cancelled' };

type BillingErrorReason = 'refused' | 'unreachable' | 'cancelled';

export class BillingError extends Error {
  constructor(
    readonly reason: BillingErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Store request failed with reason "${reason}"`, options);
  }
}

/** The phone's app store. Calls reject with BillingError, and have no timeout of their own. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, but it may ask the user to sign in to the store first. */
  restore(): Promise<Subscription | null>;
  /** Resolves null when the store reports no active subscription. */
  getEntitlement(): Promise<Subscription | null>;
  /** Calls `listener` for each completed purchase, including late approvals and renewals. */
  subscribeToPurchases(listener: (subscription: Subscription) => void): Unsubscribe;
  openSubscriptionSettings(): Promise<void>;
}
