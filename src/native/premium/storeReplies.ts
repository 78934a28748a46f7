import {
  ErrorCode,
  type ProductSubscription,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'react-native-iap';
import type { Subscription } from '../../models/Entitlement';
import { BillingError, type Plan, type PlanPeriod } from '../../services/billing/Billing';

/** A purchase from either store. The other store's fields are absent. */
export type StorePurchase = Purchase &
  Partial<Omit<PurchaseAndroid & PurchaseIOS, 'transactionId'>>;

export interface StorePlan extends Plan {
  /** Names the base plan in a Google Play purchase request. Null on iOS. */
  offerToken: string | null;
}

const MICROS_PER_UNIT = 1_000_000;

const UNREACHABLE_CODES: unknown[] = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.RemoteError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.SyncError,
];

export function convertError(cause: unknown): BillingError {
  if (cause instanceof BillingError) {
    return cause;
  }
  const { code } = cause as { code?: ErrorCode };
  if (code === ErrorCode.UserCancelled) {
    return new BillingError('cancelled', { cause });
  }
  return new BillingError(UNREACHABLE_CODES.includes(code) ? 'unreachable' : 'refused', { cause });
}

/** Returns null for a product that cannot be bought, which Google Play lists without offers. */
export function convertProduct(product: ProductSubscription, period: PlanPeriod): StorePlan | null {
  const plan = { productId: product.id, period };
  if (product.platform === 'ios') {
    const { displayPrice, price } = product;
    return { ...plan, displayPrice, price: price ?? NaN, offerToken: null };
  }
  // The product's own price can be a trial's. The base plan is the offer with a single phase.
  for (const { pricingPhasesAndroid, offerTokenAndroid } of product.subscriptionOffers) {
    const phases = pricingPhasesAndroid?.pricingPhaseList ?? [];
    if (phases.length === 1 && offerTokenAndroid) {
      return {
        ...plan,
        displayPrice: phases[0].formattedPrice,
        price: Number(phases[0].priceAmountMicros) / MICROS_PER_UNIT,
        offerToken: offerTokenAndroid,
      };
    }
  }
  return null;
}

/** Returns null for a purchase that is unpaid, suspended, refunded, replaced or expired. */
export function convertPurchase(purchase: StorePurchase): Subscription | null {
  if (
    purchase.purchaseState !== 'purchased' ||
    purchase.isSuspendedAndroid ||
    purchase.revocationDateIOS ||
    purchase.isUpgradedIOS
  ) {
    return null;
  }
  const expiryMs = Math.max(
    purchase.expirationDateIOS ?? 0,
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
  const { productId } = purchase;
  if (expiryMs === 0) {
    return { productId, expiresAt: null };
  }
  return expiryMs > Date.now() ? { productId, expiresAt: new Date(expiryMs).toISOString() } : null;
}

export function findSubscription(purchases: StorePurchase[]): Subscription | null {
  return purchases.map(convertPurchase).find(subscription => subscription !== null) ?? null;
}
