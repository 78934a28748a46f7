import { screen } from '@testing-library/react-native';
import { SAMPLE_AD_DURATION_MS } from '../../dev/ads/SampleAdVideo';
import { MINUTE_MS } from '../../src/utils/time';
import { FakeStorage } from '../fakes/FakeStorage';
import { createStoreServices, openPaywall, pressSubscribe, WATCH_AD } from '../helpers/premium';
import {
  advanceTime,
  finishTransitions,
  openTab,
  pressButton,
  renderApp,
} from '../helpers/renderApp';
import { CASPERSEN, FOLLY_PIER } from '../helpers/tides';

test('acceptance 3: an ad watched to the end gives Premium 1.2 m for 10:00, then Basic returns', async () => {
  await renderApp();
  await pressButton('Go wide');

  await pressButton(WATCH_AD);
  await advanceTime(SAMPLE_AD_DURATION_MS);

  expect(screen.getByText('Premium 1.2 m')).toBeOnTheScreen();
  expect(screen.getByText('10:00')).toBeOnTheScreen();

  await advanceTime(10 * MINUTE_MS - 1);
  expect(screen.getByText('Premium 1.2 m')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText('Basic 30 cm')).toBeOnTheScreen();
});

test('acceptance 4: after 2 ad unlocks today the ad button is disabled and reads "0 left today"', async () => {
  const adUnlockLog = ['1', '2'].map(id => ({
    id,
    localDate: '2027-01-10',
    watchedAt: '2027-01-10T12:00:00.000Z',
  }));
  await renderApp({ stored: { entitlement: { adUnlockLog } } });

  await pressButton('Go wide');

  const button = screen.getByRole('button', { name: WATCH_AD });
  expect(button).toBeDisabled();
  expect(button).toHaveTextContent(/0 left today/);
});

test('acceptance 11: Restore Purchases after a reinstall activates Premium and allows 3 favourites', async () => {
  const services = await renderApp({ services: createStoreServices() });
  await openPaywall();
  await pressSubscribe();
  await finishTransitions();
  screen.unmount();
  // The new install has no entitlement, and the store has not yet synced the purchase to it.
  jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(null);
  await renderApp({
    services: { ...services, storage: new FakeStorage() },
    stored: { favourites: { items: [FOLLY_PIER, CASPERSEN] } },
  });
  await openTab('Settings');
  expect(screen.getByText('Basic plan')).toBeOnTheScreen();

  await pressButton('Restore Purchases');

  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  await openTab('Tides');
  await pressButton('Add Favourite');
  expect(screen.getByRole('heading', { name: /^Add favourite$/i })).toBeOnTheScreen();
});
