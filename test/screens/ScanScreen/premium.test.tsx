import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/utils/time';
import {
  advanceTime,
  openTab,
  renderApp,
  setForeground,
  START_TIME_MS,
} from '../../helpers/renderApp';
import {
  createTooth,
  queryBoxes,
  renderScanningApp,
  SETTLE_MS,
  showTeeth,
} from '../../helpers/scanning';

const SUBSCRIBER = { entitlement: { subscriptionActive: true } };
const PREMIUM_END_TOAST = 'Premium has ended. Scanning within 30 cm again.';

function createAdUnlock(remainingMs: number) {
  const watchedAt = new Date(START_TIME_MS + remainingMs - 10 * MINUTE_MS).toISOString();
  return {
    entitlement: {
      adUnlockUntil: new Date(START_TIME_MS + remainingMs).toISOString(),
      adUnlockLog: [{ id: 'unlock-1', localDate: '2027-01-10', watchedAt }],
    },
  };
}

test('a free user sees the Basic badge and Go wide', async () => {
  await renderApp();

  expect(screen.getByText('Basic 30 cm')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go wide' })).toBeOnTheScreen();
});

test('a subscriber sees the Premium badge without Go wide', async () => {
  await renderApp({ stored: SUBSCRIBER });

  expect(screen.getByText('Premium 1.2 m')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Go wide' })).toBeNull();
});

test('the badge follows the units setting', async () => {
  await renderApp({ stored: { settings: { units: 'imperial' } } });

  expect(screen.getByText('Basic 12 in')).toBeOnTheScreen();
});

test.each([
  { distanceM: 1.1, expectedBoxCount: 1 },
  { distanceM: 1.3, expectedBoxCount: 0 },
])(
  'Premium draws $expectedBoxCount box at $distanceM m',
  async ({ distanceM, expectedBoxCount }) => {
    await showTeeth(await renderScanningApp(SUBSCRIBER), [createTooth({ distanceM })]);

    expect(queryBoxes()).toHaveLength(expectedBoxCount);
  },
);

describe('an ad unlock', () => {
  test('counts down in the badge', async () => {
    await renderApp({ stored: createAdUnlock(10 * MINUTE_MS) });

    await advanceTime(18_000);

    expect(screen.getByText('9:42')).toBeOnTheScreen();
  });

  test('that ends mid-scan shows a toast and the Basic badge', async () => {
    await renderApp({ stored: createAdUnlock(3000) });

    await advanceTime(3000);

    expect(screen.getByText(PREMIUM_END_TOAST)).toBeOnTheScreen();
    expect(screen.getByText('Basic 30 cm')).toBeOnTheScreen();
  });

  test('that ends mid-scan removes the box of a distant tooth', async () => {
    const services = await renderScanningApp(createAdUnlock(3000));
    await showTeeth(services, [createTooth({ distanceM: 0.6 })]);
    expect(queryBoxes()).toHaveLength(1);

    await advanceTime(3000);
    await advanceTime(SETTLE_MS);

    expect(queryBoxes()).toHaveLength(0);
  });

  test('that ends in the background shows the toast on return', async () => {
    const services = await renderApp({ stored: createAdUnlock(3000) });
    await setForeground(services, false);
    await advanceTime(MINUTE_MS);

    await setForeground(services, true);

    expect(screen.getByText(PREMIUM_END_TOAST)).toBeOnTheScreen();
  });

  test('that ends on another tab shows no toast', async () => {
    await renderApp({ stored: createAdUnlock(3000) });
    await openTab('Settings');

    await advanceTime(3000);

    expect(screen.queryByText(PREMIUM_END_TOAST)).toBeNull();
  });
});
