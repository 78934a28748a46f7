import { DevSettings } from 'react-native';
import { showToast } from '../../src/components/common';
import { createNativeServices } from '../../src/native/createNativeServices';
import type { Services } from '../../src/services/Services';
import { AD_BEHAVIOURS, FakeAdProvider } from '../ads/FakeAdProvider';
import { FakeBilling, STORE_BEHAVIOURS, SUBSCRIPTION_STATES } from '../billing/FakeBilling';

/** Adds an item to React Native's Dev Menu that steps through `options`, from the first. */
function addMenuSwitch<Value extends string>(
  label: string,
  options: readonly Value[],
  applyValue: (value: Value) => void,
): void {
  let optionIndex = 0;
  DevSettings.addMenuItem(`${label}: next option`, () => {
    optionIndex = (optionIndex + 1) % options.length;
    applyValue(options[optionIndex]);
    showToast(`${label}: ${options[optionIndex]}`);
  });
}

/** The phone's real adapters with fake billing and ads, for testing without store accounts. */
export function createPhoneDevServices(): Services {
  const services = createNativeServices();
  const billing = new FakeBilling(services.clock, () =>
    showToast("A release build opens the store's subscription page."),
  );
  const adProvider = new FakeAdProvider();

  addMenuSwitch('Store', STORE_BEHAVIOURS, behaviour => {
    billing.behaviour = behaviour;
  });
  addMenuSwitch('Subscription', SUBSCRIPTION_STATES, state => billing.setSubscriptionState(state));
  addMenuSwitch('Ad', AD_BEHAVIOURS, behaviour => {
    adProvider.behaviour = behaviour;
  });
  DevSettings.addMenuItem('Approve the pending payment', () => billing.approvePendingPurchase());

  return { ...services, billing, adProvider, AdHost: adProvider.Host };
}
