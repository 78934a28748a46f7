import { Linking, Platform } from 'react-native';
import * as iap from 'react-native-iap';
import type { Subscription } from '../../models/Entitlement';
import {
  type Billing,
  BillingError,
  type PlanPeriod,
  type PurchaseResult,
} from '../../services/billing/Billing';
import type { CrashReporter } from '../../services/crashReporting/CrashReporter';
import type { Unsubscribe } from '../../services/platform/Lifecycle';
import {
  convertError,
  convertProduct,
  convertPurchase,
  findSubscription,
  type StorePlan,
  type StorePurchase,
} from './storeReplies';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Billing through the App Store or Google Play, with no server in between. */
export class NativeBilling implements Billing {
  private readonly listeners = new Set<(subscription: Subscription) => void>();
  /** Settles the open `purchase` call. Both stores report its outcome only as an event. */
  private settlePurchase: (result: PurchaseResult | Promise<PurchaseResult>) => void = () => {};
  private isPurchaseOpen = false;

  constructor(
    private readonly productIds: Record<PlanPeriod, string>,
    private readonly crashReporter: CrashReporter,
  ) {
    iap.purchaseUpdatedListener(purchase => this.handlePurchase(purchase));
    iap.purchaseErrorListener(error => {
      if (this.isPurchaseOpen) {
        this.settlePurchase(this.interpretPurchaseError(error));
      }
    });
  }

  getPlans(): Promise<StorePlan[]> {
    return this.callStore(async () => {
      const skus = Object.values(this.productIds);
      const products = (await iap.fetchProducts({ skus, type: 'subs' })) ?? [];
      return (products as iap.ProductSubscription[])
        .map(product =>
          convertProduct(product, product.id === this.productIds.yearly ? 'yearly' : 'monthly'),
        )
        .filter(plan => plan !== null);
    });
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    // Google Play treats the plans as separate subscriptions, and would charge for both.
    const existingPurchase = await this.findExistingPurchase();
    if (existingPurchase !== null) {
      return existingPurchase;
    }

    // Offer tokens expire, so each purchase fetches its own.
    const plan = (await this.getPlans()).find(candidate => candidate.productId === productId);
    if (plan === undefined) {
      throw new BillingError('refused');
    }
    const subscriptionOffers = [{ sku: productId, offerToken: plan.offerToken ?? '' }];
    const request = {
      apple: { sku: productId },
      google: { skus: [productId], subscriptionOffers },
    };

    // An earlier call that the store never answered must not wait for ever.
    this.settlePurchase({ status: 'cancelled' });
    return new Promise(resolve => {
      this.isPurchaseOpen = true;
      this.settlePurchase = result => {
        this.isPurchaseOpen = false;
        resolve(result);
      };
      iap
        .requestPurchase({ type: 'subs', request })
        .catch(error => this.settlePurchase(this.interpretPurchaseError(error)));
    });
  }

  async restore(): Promise<Subscription | null> {
    await this.callStore(iap.restorePurchases);
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Subscription | null> {
    const subscription = findSubscription(await this.syncActivePurchases());
    if (subscription !== null || Platform.OS !== 'ios') {
      return subscription;
    }
    // The library lists a transaction in its grace period only in the full history.
    return findSubscription(await this.queryPurchases({ onlyIncludeActiveItemsIOS: false }));
  }

  subscribeToPurchases(listener: (subscription: Subscription) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    // The library's Android link needs a product, and a lapsed user has none.
    await (Platform.OS === 'ios'
      ? this.callStore(() => iap.deepLinkToSubscriptions())
      : Linking.openURL(PLAY_SUBSCRIPTIONS_URL));
  }

  /** Connects before every call, because Google Play drops the connection without notice. */
  private async callStore<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      if (!(await iap.initConnection())) {
        throw new BillingError('unreachable');
      }
      return await call();
    } catch (error) {
      throw convertError(error);
    }
  }

  private async queryPurchases(options: iap.PurchaseOptions): Promise<StorePurchase[]> {
    const purchases = await this.callStore(() => iap.getAvailablePurchases(options));
    return purchases.filter(purchase => this.isOwnProduct(purchase));
  }

  /** Returns the active and pending purchases, and acknowledges any that still need it. */
  private async syncActivePurchases(): Promise<StorePurchase[]> {
    const purchases = await this.queryPurchases({ onlyIncludeActiveItemsIOS: true });
    purchases.forEach(purchase => this.acknowledgePurchase(purchase));
    return purchases;
  }

  private async findExistingPurchase(): Promise<PurchaseResult | null> {
    const purchases = await this.syncActivePurchases();
    const subscription = findSubscription(purchases);
    if (subscription !== null) {
      return { status: 'purchased', subscription };
    }
    const isPending = purchases.some(purchase => purchase.purchaseState === 'pending');
    return isPending ? { status: 'pending' } : null;
  }

  private isOwnProduct({ productId }: StorePurchase): boolean {
    return Object.values(this.productIds).includes(productId);
  }

  /** Google Play refunds a purchase after three days without this. Each later check retries it. */
  private acknowledgePurchase(purchase: StorePurchase): void {
    if (purchase.purchaseState === 'purchased' && !purchase.isAcknowledgedAndroid) {
      iap
        .finishTransaction({ purchase, isConsumable: false })
        .catch(error => this.crashReporter.recordError(error));
    }
  }

  private handlePurchase(purchase: StorePurchase): void {
    if (!this.isOwnProduct(purchase)) {
      return;
    }
    if (purchase.purchaseState === 'pending') {
      this.settlePurchase({ status: 'pending' });
      return;
    }
    this.acknowledgePurchase(purchase);
    const subscription = convertPurchase(purchase);
    if (subscription !== null) {
      this.listeners.forEach(listener => listener(subscription));
      this.settlePurchase({ status: 'purchased', subscription });
    }
  }

  private async interpretPurchaseError(error: { code?: unknown }): Promise<PurchaseResult> {
    switch (error.code) {
      case iap.ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case iap.ErrorCode.DeferredPayment:
      case iap.ErrorCode.Pending:
        return { status: 'pending' };
      case iap.ErrorCode.AlreadyOwned:
      case iap.ErrorCode.DuplicatePurchase: {
        // A Google Play subscription on hold is owned, but neither active nor pending.
        const existingPurchase = await this.findExistingPurchase();
        if (existingPurchase === null) {
          throw convertError(error);
        }
        return existingPurchase;
      }
      default:
        throw convertError(error);
    }
  }
}
