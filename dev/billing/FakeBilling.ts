import type { Subscription } from '../../src/models/Entitlement';
import {
  type Billing,
  BillingError,
  type Plan,
  type PurchaseResult,
} from '../../src/services/billing/Billing';
import type { Clock } from '../../src/services/platform/Clock';
import type { Unsubscribe } from '../../src/services/platform/Lifecycle';
import { DAY_MS, SECOND_MS } from '../../src/utils/time';
import { simulateDelay } from '../simulateDelay';

export const STORE_BEHAVIOURS = [
  'working',
  'refusing',
  'offline',
  'slow',
  'pending',
  'cancelling',
] as const;

/** `restorable` is a subscription that the phone learns of only through Restore Purchases. */
export const SUBSCRIPTION_STATES = ['none', 'active', 'restorable'] as const;

export const PURCHASE_DELAY_MS = 800;
export const SLOW_DELAY_MS = 20 * SECOND_MS;

const YEARLY_PRODUCT_ID = 'toothline_premium_yearly';
const PLANS: Plan[] = [
  { productId: 'toothline_premium_monthly', period: 'monthly', displayPrice: '$3.99', price: 3.99 },
  { productId: YEARLY_PRODUCT_ID, period: 'yearly', displayPrice: '$19.99', price: 19.99 },
];

/** A store with two plans that keeps its subscription in memory and never renews it. */
export class FakeBilling implements Billing {
  behaviour: (typeof STORE_BEHAVIOURS)[number] = 'working';

  private subscription: Subscription | null = null;
  private isRestoreRequired = false;
  private pendingProductId: string | null = null;
  private readonly listeners = new Set<(subscription: Subscription) => void>();

  constructor(
    private readonly clock: Clock,
    private readonly onOpenSettings: () => void,
  ) {}

  setSubscriptionState(state: (typeof SUBSCRIPTION_STATES)[number]): void {
    this.subscription = state === 'none' ? null : this.createSubscription(YEARLY_PRODUCT_ID);
    this.isRestoreRequired = state === 'restorable';
  }

  approvePendingPurchase(): void {
    if (this.pendingProductId !== null) {
      this.completePurchase(this.pendingProductId);
      this.pendingProductId = null;
    }
  }

  async getPlans(): Promise<Plan[]> {
    await this.simulateNetwork();
    return PLANS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await Promise.all([this.simulateNetwork(), simulateDelay(PURCHASE_DELAY_MS)]);
    switch (this.behaviour) {
      case 'refusing':
        throw new BillingError('refused');
      case 'cancelling':
        return { status: 'cancelled' };
      case 'pending':
        this.pendingProductId = productId;
        return { status: 'pending' };
      default:
        return { status: 'purchased', subscription: this.completePurchase(productId) };
    }
  }

  async restore(): Promise<Subscription | null> {
    await this.simulateNetwork();
    if (this.behaviour === 'refusing') {
      throw new BillingError('refused');
    }
    this.isRestoreRequired = false;
    return this.getActiveSubscription();
  }

  async getEntitlement(): Promise<Subscription | null> {
    await this.simulateNetwork();
    return this.isRestoreRequired ? null : this.getActiveSubscription();
  }

  subscribeToPurchases(listener: (subscription: Subscription) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    await this.simulateNetwork();
    this.onOpenSettings();
  }

  private async simulateNetwork(): Promise<void> {
    if (this.behaviour === 'offline') {
      throw new BillingError('unreachable');
    }
    if (this.behaviour === 'slow') {
      await simulateDelay(SLOW_DELAY_MS);
    }
  }

  private createSubscription(productId: string): Subscription {
    const durationMs = (productId === YEARLY_PRODUCT_ID ? 365 : 30) * DAY_MS;
    return { productId, expiresAt: new Date(this.clock.getNowMs() + durationMs).toISOString() };
  }

  private getActiveSubscription(): Subscription | null {
    const expiresAt = this.subscription?.expiresAt;
    return expiresAt && Date.parse(expiresAt) > this.clock.getNowMs() ? this.subscription : null;
  }

  private completePurchase(productId: string): Subscription {
    const subscription = this.createSubscription(productId);
    this.subscription = subscription;
    this.isRestoreRequired = false;
    this.listeners.forEach(listener => listener(subscription));
    return subscription;
  }
}
