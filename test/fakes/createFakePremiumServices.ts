import { FakeAdProvider } from '../../dev/ads/FakeAdProvider';
import { FakeBilling } from '../../dev/billing/FakeBilling';
import { BillingError } from '../../src/services/billing/Billing';

export function createFakePremiumServices() {
  const adProvider = new FakeAdProvider();
  const billing = new FakeBilling({ getNowMs: () => Date.now() }, () => {});
  // The launch check fails, so that a stored subscription stands. `createStoreServices` undoes this.
  jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new BillingError('unreachable'));
  return {
    billing,
    adProvider,
    AdHost: adProvider.Host,
    crashReporter: { recordError: jest.fn() },
    openLicenceList: jest.fn(),
  };
}
