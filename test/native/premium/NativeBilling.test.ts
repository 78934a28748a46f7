import { Linking, Platform } from 'react-native';
import * as iapModule from 'react-native-iap';
import { NativeBilling } from '../../../src/native/premium/NativeBilling';
import {
  APP_STORE_PRODUCT,
  buildAppStorePurchase,
  buildPlayPurchase,
  EXPIRY,
  PLAY_PRODUCT,
} from './storeReplies';

jest.mock('react-native-iap', () => ({
  ErrorCode: jest.requireActual('../../../node_modules/react-native-iap/src/types').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const iap = jest.mocked(iapModule);
const { ErrorCode } = iapModule;
const crashReporter = { recordError: jest.fn() };
const onPurchase = jest.fn();
let billing: NativeBilling;

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
  iap.finishTransaction.mockResolvedValue();
  iap.getAvailablePurchases.mockResolvedValue([]);
  billing = new NativeBilling({ monthly: 'monthly', yearly: 'yearly' }, crashReporter);
  billing.subscribeToPurchases(onPurchase);
});

const emitPurchase = (purchase: iapModule.Purchase) =>
  iap.purchaseUpdatedListener.mock.calls[0][0](purchase);

const emitError = (code: iapModule.ErrorCode) =>
  iap.purchaseErrorListener.mock.calls[0][0]({ code, message: code });

/** On both platforms the request resolves an empty list, and the outcome arrives as an event. */
function purchaseWithEvent(emitEvent: () => void) {
  iap.requestPurchase.mockImplementation(async () => {
    emitEvent();
    return [];
  });
  return billing.purchase('yearly');
}

/** The library lists a transaction past its expiration date only in the full history. */
function mockExpiredAppStorePurchase(fields: Partial<iapModule.PurchaseIOS>) {
  const purchase = buildAppStorePurchase({ expirationDateIOS: 1, ...fields });
  iap.getAvailablePurchases.mockImplementation(async options =>
    options?.onlyIncludeActiveItemsIOS === false ? [purchase] : [],
  );
}

describe('getPlans', () => {
  test.each([
    ['the App Store', APP_STORE_PRODUCT],
    ['Google Play', PLAY_PRODUCT],
  ])('gives the localised recurring price from %s', async (_, product) => {
    iap.fetchProducts.mockResolvedValue([product]);

    expect(await billing.getPlans()).toMatchObject([
      { productId: 'yearly', period: 'yearly', displayPrice: '19,99 €', price: 19.99 },
    ]);
  });

  test('omits a Google Play product without offers', async () => {
    iap.fetchProducts.mockResolvedValue([{ ...PLAY_PRODUCT, subscriptionOffers: [] }]);

    expect(await billing.getPlans()).toEqual([]);
  });

  test('works after a failed connection', async () => {
    iap.initConnection.mockRejectedValueOnce({ code: ErrorCode.InitConnection });

    await expect(billing.getPlans()).rejects.toMatchObject({ reason: 'unreachable' });
    expect(await billing.getPlans()).toHaveLength(1);
  });
});

describe('purchase', () => {
  test("requests Google Play's base plan, with no account identifier", async () => {
    await purchaseWithEvent(() => emitPurchase(buildPlayPurchase()));

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: 'yearly' },
        google: {
          skus: ['yearly'],
          subscriptionOffers: [{ sku: 'yearly', offerToken: 'base-token' }],
        },
      },
    });
  });

  describe.each([
    ['the App Store', buildAppStorePurchase(), EXPIRY],
    ['Google Play', buildPlayPurchase(), null],
  ])('completed by %s', (_, purchase, expiresAt) => {
    test('gives the subscription', async () => {
      expect(await purchaseWithEvent(() => emitPurchase(purchase))).toEqual({
        status: 'purchased',
        subscription: { productId: 'yearly', expiresAt },
      });
    });

    test('is acknowledged as non-consumable', async () => {
      await purchaseWithEvent(() => emitPurchase(purchase));

      expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
    });
  });

  describe.each([
    ['the App Store', () => emitError(ErrorCode.DeferredPayment)],
    ['Google Play', () => emitPurchase(buildPlayPurchase({ purchaseState: 'pending' }))],
  ])('pending in %s', (_, emitPending) => {
    test('is neither granted nor acknowledged', async () => {
      expect(await purchaseWithEvent(emitPending)).toEqual({ status: 'pending' });
      expect(onPurchase).not.toHaveBeenCalled();
      expect(iap.finishTransaction).not.toHaveBeenCalled();
    });

    test('is reported when it is approved', async () => {
      await purchaseWithEvent(emitPending);

      emitPurchase(buildPlayPurchase());

      expect(onPurchase).toHaveBeenCalledWith({ productId: 'yearly', expiresAt: null });
    });
  });

  test('cancelled by the user is not an error', async () => {
    expect(await purchaseWithEvent(() => emitError(ErrorCode.UserCancelled))).toEqual({
      status: 'cancelled',
    });
  });

  test.each([
    [ErrorCode.BillingUnavailable, 'refused'],
    [ErrorCode.PurchaseError, 'refused'],
    [ErrorCode.NetworkError, 'unreachable'],
    [ErrorCode.NotPrepared, 'unreachable'],
  ])('with error %s rejects as %s', async (code, reason) => {
    await expect(purchaseWithEvent(() => emitError(code))).rejects.toMatchObject({ reason });
  });

  test('rejects when the request itself throws', async () => {
    iap.requestPurchase.mockRejectedValue({ code: ErrorCode.DeveloperError });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason: 'refused' });
  });

  test('of an owned product gives the existing subscription', async () => {
    const result = await purchaseWithEvent(() => {
      iap.getAvailablePurchases.mockResolvedValue([buildPlayPurchase()]);
      emitError(ErrorCode.AlreadyOwned);
    });

    expect(result).toMatchObject({ status: 'purchased' });
  });

  test('of an owned product that is on hold rejects as refused', async () => {
    await expect(purchaseWithEvent(() => emitError(ErrorCode.AlreadyOwned))).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  test.each(['purchased', 'pending'] as const)(
    'is not requested while the other plan is %s',
    async purchaseState => {
      iap.getAvailablePurchases.mockResolvedValue([
        buildPlayPurchase({ productId: 'monthly', purchaseState }),
      ]);

      const result = await purchaseWithEvent(() => emitPurchase(buildPlayPurchase()));

      expect(iap.requestPurchase).not.toHaveBeenCalled();
      expect(result.status).toBe(purchaseState);
    },
  );
});

test('a redelivered renewal that has run out is finished but not granted', () => {
  emitPurchase(buildAppStorePurchase({ expirationDateIOS: Date.now() - 1 }));

  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  expect(onPurchase).not.toHaveBeenCalled();
});

describe('getEntitlement', () => {
  test('acknowledges a purchase first seen at this launch', async () => {
    const purchase = buildPlayPurchase();
    iap.getAvailablePurchases.mockResolvedValue([purchase]);

    await billing.getEntitlement();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  test('does not acknowledge a purchase twice', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      buildPlayPurchase({ isAcknowledgedAndroid: true }),
    ]);

    await billing.getEntitlement();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('gives the subscription when the acknowledgement fails', async () => {
    iap.getAvailablePurchases.mockResolvedValue([buildPlayPurchase()]);
    iap.finishTransaction.mockRejectedValue({ code: ErrorCode.NetworkError });

    expect(await billing.getEntitlement()).toEqual({ productId: 'yearly', expiresAt: null });
  });

  test('includes the grace period in the expiry', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: Date.parse(EXPIRY) };
    mockExpiredAppStorePurchase({ renewalInfoIOS });

    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: EXPIRY });
  });

  test('ignores an expired purchase without a grace period', async () => {
    mockExpiredAppStorePurchase({});

    expect(await billing.getEntitlement()).toBeNull();
  });

  test.each([
    ['pending', buildPlayPurchase({ purchaseState: 'pending' })],
    ['suspended', buildPlayPurchase({ isSuspendedAndroid: true })],
    ['refunded', buildAppStorePurchase({ revocationDateIOS: 1 })],
    ['for another product', buildAppStorePurchase({ productId: 'other' })],
  ])('ignores a purchase that is %s', async (_, purchase) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);

    expect(await billing.getEntitlement()).toBeNull();
  });

  test('rejects when the store is unreachable, instead of reporting none', async () => {
    iap.getAvailablePurchases.mockRejectedValue({ code: ErrorCode.ServiceDisconnected });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('restore', () => {
  test('finds a subscription that appears after the sync', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([buildAppStorePurchase()]);
    });

    expect(await billing.restore()).toEqual({ productId: 'yearly', expiresAt: EXPIRY });
  });

  test('reports a cancelled sign-in', async () => {
    iap.restorePurchases.mockRejectedValue({ code: ErrorCode.UserCancelled });

    await expect(billing.restore()).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

describe('openSubscriptionSettings', () => {
  test("opens the App Store's sheet on iOS", async () => {
    await billing.openSubscriptionSettings();

    expect(iap.deepLinkToSubscriptions).toHaveBeenCalledTimes(1);
  });

  test("opens Google Play's page on Android", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await billing.openSubscriptionSettings();
    platform.restore();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});
