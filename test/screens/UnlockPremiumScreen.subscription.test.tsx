import { act, fireEvent, screen } from '@testing-library/react-native';
import { type FakeBilling, PURCHASE_DELAY_MS, SLOW_DELAY_MS } from '../../dev/billing/FakeBilling';
import { createStoreServices, openPaywall, pressSubscribe } from '../helpers/premium';
import { advanceTime, openTab, pressButton, pressControl, renderApp } from '../helpers/renderApp';
import { CASPERSEN, FOLLY_PIER, LONGYEARBYEN } from '../helpers/tides';

const SUBSCRIBED_TEXT = 'Thank you, and happy hunting.';

/** Opens the paywall with its prices loaded, then switches the store to `behaviour`. */
async function renderPaywall(behaviour: FakeBilling['behaviour'] = 'working') {
  const { billing } = await renderApp({ services: createStoreServices() });
  await openPaywall();
  billing.behaviour = behaviour;
  return billing;
}

describe('the plans', () => {
  test('show their store prices', async () => {
    await renderPaywall();

    expect(screen.getByText('$19.99 / yr')).toBeOnTheScreen();
    expect(screen.getByText('$3.99 / mo')).toBeOnTheScreen();
  });

  test('show the renewal terms of the selected one', async () => {
    await renderPaywall();

    await pressControl('radio', /^Monthly/);

    expect(screen.getByText(/Renews at \$3.99 every month until you cancel/)).toBeOnTheScreen();
  });

  test('load on Retry after a 15 second timeout', async () => {
    const { billing } = await renderApp({ services: createStoreServices() });
    billing.behaviour = 'slow';
    await openPaywall();
    await advanceTime(15_000);
    billing.behaviour = 'working';

    await pressButton('Retry');

    expect(screen.getByText('$19.99 / yr')).toBeOnTheScreen();
  });
});

test.each([
  ['Terms', 'Renewal and cancellation'],
  ['Privacy', 'What stays on your phone'],
])('%s opens its page', async (linkName, heading) => {
  await renderPaywall();

  await pressButton(linkName);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

describe('Subscribe', () => {
  test('activates Premium', async () => {
    await renderPaywall();

    await pressSubscribe();

    expect(screen.getByText(SUBSCRIBED_TEXT)).toBeOnTheScreen();
  });

  test('buys the selected plan once when pressed twice', async () => {
    const purchase = jest.spyOn(await renderPaywall(), 'purchase');
    await pressControl('radio', /^Monthly/);
    const button = screen.getByRole('button', { name: 'Subscribe' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(PURCHASE_DELAY_MS);

    expect(purchase.mock.calls).toEqual([['toothline_premium_monthly']]);
  });

  test.each([
    ['refusing', /The store declined/],
    ['offline', /Couldn't reach the store/],
  ] as const)('with a store that is %s changes nothing and says why', async (behaviour, text) => {
    await renderPaywall(behaviour);

    await pressSubscribe();

    expect(screen.getByRole('alert')).toHaveTextContent(text);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('refused after the screen has closed still says so', async () => {
    await renderPaywall('refusing');
    await pressButton('Subscribe');

    await pressButton('Close');
    await advanceTime(PURCHASE_DELAY_MS);

    expect(screen.getByText(/The store declined/)).toBeOnTheScreen();
  });

  test('cancelled by the user shows no error', async () => {
    await renderPaywall('cancelling');

    await pressSubscribe();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});

describe('a slow purchase', () => {
  test('shows a spinner until it times out at 15 seconds', async () => {
    await renderPaywall('slow');
    await pressButton('Subscribe');

    await advanceTime(14_999);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Subscribe' })).not.toBeBusy();
    expect(screen.getByText(/No answer from the store yet/)).toBeOnTheScreen();
  });

  test('is granted after the timeout, even with the screen closed', async () => {
    await renderPaywall('slow');
    await pressButton('Subscribe');
    await advanceTime(15_000);
    await pressButton('Close');

    await advanceTime(SLOW_DELAY_MS);

    expect(screen.getByText('Premium plan · wide range')).toBeOnTheScreen();
  });
});

describe('a pending payment', () => {
  test('grants nothing and says so', async () => {
    await renderPaywall('pending');

    await pressSubscribe();

    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    expect(screen.queryByText(SUBSCRIBED_TEXT)).toBeNull();
  });

  test('is granted when it is approved after the timeout', async () => {
    const billing = await renderPaywall('pending');
    await pressSubscribe();
    await advanceTime(20_000);

    act(() => billing.approvePendingPurchase());

    expect(screen.getByText(SUBSCRIBED_TEXT)).toBeOnTheScreen();
  });
});

test('Restore Purchases with nothing found says so', async () => {
  await renderPaywall();

  await pressButton('Restore Purchases');

  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('a subscriber with 3 favourites is told to delete one, and is offered no plan', async () => {
  const favourites = { items: [FOLLY_PIER, CASPERSEN, LONGYEARBYEN] };
  await renderApp({ stored: { entitlement: { subscriptionActive: true }, favourites } });
  await openTab('Tides');

  await pressButton('Add Favourite');

  expect(screen.getByText(/Delete one to add another beach/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
