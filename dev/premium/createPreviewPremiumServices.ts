import { showToast } from '../../src/components/common';
import type { PremiumServices } from '../../src/services/premium/PremiumServices';
import { AD_BEHAVIOURS, FakeAdProvider } from '../ads/FakeAdProvider';
import { FakeBilling, STORE_BEHAVIOURS, SUBSCRIPTION_STATES } from '../billing/FakeBilling';
import { defineAction, defineControl, logEvent } from '../controls/previewControls';
import { previewClock } from '../core/previewClock';
import { simulateAppSwitch } from '../core/previewLifecycle';

const GROUP = 'Premium';

/** Defines a control, and passes its first value and each later one to `applyValue`. */
function bindControl<Value extends string>(
  definition: { id: string; label: string; options: readonly Value[] },
  applyValue: (value: Value) => void,
): ReturnType<typeof defineControl<Value>> {
  const control = defineControl({ ...definition, group: GROUP });
  applyValue(control.getValue());
  control.subscribe(() => applyValue(control.getValue()));
  return control;
}

function simulateNativeScreen(name: string): void {
  logEvent(`Opened ${name}`);
  showToast(`On a phone, this opens ${name}.`);
}

export function createPreviewPremiumServices(): PremiumServices {
  const billing = new FakeBilling(previewClock, () =>
    simulateNativeScreen("the store's subscription page"),
  );
  const adProvider = new FakeAdProvider();

  bindControl({ id: 'store', label: 'Store', options: STORE_BEHAVIOURS }, behaviour => {
    billing.behaviour = behaviour;
  });
  const subscriptionControl = bindControl(
    { id: 'subscription', label: 'Subscription', options: SUBSCRIPTION_STATES },
    state => billing.setSubscriptionState(state),
  );
  // The app asks the store on each return to the foreground.
  subscriptionControl.subscribe(simulateAppSwitch);
  bindControl({ id: 'ad', label: 'Ad', options: AD_BEHAVIOURS }, behaviour => {
    adProvider.behaviour = behaviour;
  });
  defineAction({
    id: 'approvePayment',
    group: GROUP,
    label: 'Approve the pending payment',
    run: () => billing.approvePendingPurchase(),
  });

  return {
    billing,
    adProvider,
    AdHost: adProvider.Host,
    crashReporter: {
      recordError(error) {
        logEvent('Crash report');
        console.warn(error);
      },
    },
    openLicenceList: () => simulateNativeScreen('the licence list'),
  };
}
