import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PURCHASE_DELAY_MS } from '../../dev/billing/FakeBilling';
import { useEntitlementSync } from '../../src/hooks/useEntitlementSync';
import { usePremiumStatus } from '../../src/hooks/usePremiumStatus';
import { ServicesContext } from '../../src/hooks/useServices';
import type { Entitlement } from '../../src/models/Entitlement';
import { watchAd } from '../../src/store/entitlement/entitlementThunks';
import { openStore } from '../../src/store/openStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { createStoreServices } from '../helpers/premium';
import { advanceTime, setForeground, START_TIME_MS } from '../helpers/renderApp';
import { writeStoredSlices } from '../helpers/storedSlices';

let services: ReturnType<typeof createStoreServices>;

beforeEach(() => {
  services = createStoreServices();
});

function EntitlementSync() {
  useEntitlementSync();
  return null;
}

/** Opens the store and records the value of `isPremium` at each render. */
async function launch(entitlement?: Partial<Entitlement>) {
  writeStoredSlices(services.storage, entitlement ? { entitlement } : {});
  const store = await openStore(services, { shouldQuarantine: false, onWriteError() {} });
  const renders: boolean[] = [];
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <Provider store={store}>
        <EntitlementSync />
        {children}
      </Provider>
    </ServicesContext>
  );
  const { unmount } = renderHook(() => renders.push(usePremiumStatus().isPremium), { wrapper });
  await advanceTime(0);
  return { store, renders, unmount, isPremium: () => renders.at(-1) };
}

async function launchAndWatchAd() {
  const app = await launch();
  services.adProvider.behaviour = 'completed';
  await act(() => app.store.dispatch(watchAd()));
  return app;
}

const buildSubscription = (expiryMs: number) => ({
  subscriptionActive: true,
  expiresAt: new Date(expiryMs).toISOString(),
});

describe('an ad unlock', () => {
  test('does not re-render the status while it runs', async () => {
    const { renders } = await launchAndWatchAd();
    const renderCount = renders.length;

    for (let minute = 0; minute < 9; minute++) {
      await advanceTime(MINUTE_MS);
    }

    expect(renders).toHaveLength(renderCount);
  });

  test('continues after a restart', async () => {
    const firstLaunch = await launchAndWatchAd();
    await advanceTime(4 * MINUTE_MS + 1000);
    firstLaunch.unmount();

    const { isPremium } = await launch();

    await advanceTime(6 * MINUTE_MS - 2000);
    expect(isPremium()).toBe(true);
    await advanceTime(1000);
    expect(isPremium()).toBe(false);
  });

  test('that ended while the app was closed is never rendered', async () => {
    const { renders } = await launch({ adUnlockUntil: new Date(START_TIME_MS).toISOString() });

    expect(renders).toEqual([false]);
  });

  test('that ended in the background is over on return', async () => {
    const { isPremium } = await launchAndWatchAd();
    await setForeground(services, false);

    jest.setSystemTime(Date.now() + HOUR_MS);
    await setForeground(services, true);

    expect(isPremium()).toBe(false);
  });

  test.each([3000, HOUR_MS])('is not extended by a clock set back %i ms', async setBackMs => {
    const { isPremium } = await launchAndWatchAd();
    await advanceTime(5 * MINUTE_MS);

    jest.setSystemTime(Date.now() - setBackMs);
    await advanceTime(5 * MINUTE_MS);

    expect(isPremium()).toBe(false);
  });
});

describe('a subscription', () => {
  test('is found at launch', async () => {
    services.billing.setSubscriptionState('active');

    expect((await launch()).isPremium()).toBe(true);
  });

  test('that has lapsed ends at launch', async () => {
    expect((await launch({ subscriptionActive: true })).isPremium()).toBe(false);
  });

  test('that has lapsed ends on return to the foreground', async () => {
    services.billing.setSubscriptionState('active');
    const { isPremium } = await launch();
    await setForeground(services, false);

    jest.setSystemTime(Date.now() + 366 * DAY_MS);
    await setForeground(services, true);

    expect(isPremium()).toBe(false);
  });

  test('that has renewed stays active throughout the launch', async () => {
    services.billing.setSubscriptionState('active');

    const { renders } = await launch(buildSubscription(START_TIME_MS - DAY_MS));

    expect(renders).toEqual([true]);
  });

  test.each([
    [DAY_MS, true],
    [-DAY_MS, false],
  ])('that expires in %i ms has isPremium %s while offline', async (offsetMs, expected) => {
    services.billing.behaviour = 'offline';

    const { isPremium } = await launch(buildSubscription(START_TIME_MS + offsetMs));

    expect(isPremium()).toBe(expected);
  });

  test.each([
    ['purchase', undefined],
    ['renewal', buildSubscription(START_TIME_MS - DAY_MS)],
  ])('is not cancelled by an answer that predates its %s', async (_, storedEntitlement) => {
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 5000, null)));
    const { isPremium } = await launch(storedEntitlement);

    services.billing.purchase('toothline_premium_monthly');
    await advanceTime(PURCHASE_DELAY_MS + 5000);

    expect(isPremium()).toBe(true);
  });
});
