import { PURCHASE_DELAY_MS } from '../../dev/billing/FakeBilling';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, finishTransitions, openTab, pressButton } from './renderApp';

export const WATCH_AD = /^Watch ad for 10 min/;

/** Services whose fake store also answers the check at launch and on foreground. */
export function createStoreServices() {
  const services = createFakeServices();
  jest.mocked(services.billing.getEntitlement).mockRestore();
  return services;
}

export async function openPaywall() {
  await openTab('Settings');
  await pressButton('Unlock Premium');
  await finishTransitions();
}

export async function pressSubscribe() {
  await pressButton('Subscribe');
  await advanceTime(PURCHASE_DELAY_MS);
}
