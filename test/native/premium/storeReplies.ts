import type { ProductSubscription, PurchaseAndroid, PurchaseIOS } from 'react-native-iap';

export const EXPIRY = '2099-01-01T00:00:00.000Z';

export const APP_STORE_PRODUCT = {
  platform: 'ios',
  id: 'yearly',
  displayPrice: '19,99 €',
  price: 19.99,
} as ProductSubscription;

function buildPhase(formattedPrice: string, priceAmountMicros: string) {
  return { formattedPrice, priceAmountMicros };
}

/** Its first offer is a free trial, which also sets the product's own price. */
export const PLAY_PRODUCT = {
  platform: 'android',
  id: 'yearly',
  displayPrice: 'Free',
  price: 0,
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial-token',
      pricingPhasesAndroid: {
        pricingPhaseList: [buildPhase('Free', '0'), buildPhase('19,99 €', '19990000')],
      },
    },
    {
      offerTokenAndroid: 'base-token',
      pricingPhasesAndroid: { pricingPhaseList: [buildPhase('19,99 €', '19990000')] },
    },
  ],
} as ProductSubscription;

const COMMON_FIELDS = {
  id: '1000',
  transactionId: '1000',
  productId: 'yearly',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
} as const;

export function buildAppStorePurchase(fields: Partial<PurchaseIOS> = {}): PurchaseIOS {
  return { ...COMMON_FIELDS, store: 'apple', expirationDateIOS: Date.parse(EXPIRY), ...fields };
}

export function buildPlayPurchase(fields: Partial<PurchaseAndroid> = {}): PurchaseAndroid {
  return { ...COMMON_FIELDS, store: 'google', isAcknowledgedAndroid: false, ...fields };
}
