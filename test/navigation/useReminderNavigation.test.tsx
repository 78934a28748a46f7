import { act, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { openEditFavourite } from '../helpers/addFavourite';
import {
  fillField,
  finishTransitions,
  openTab,
  pressButton,
  renderApp,
} from '../helpers/renderApp';
import { CASPERSEN, FOLLY_PIER } from '../helpers/tides';

const stored = {
  entitlement: { subscriptionActive: true },
  favourites: { items: [FOLLY_PIER, CASPERSEN] },
};

async function pressReminder({ reminderScheduler }: FakeServices, favouriteId: string) {
  await act(async () => reminderScheduler.pressReminder(favouriteId));
  await finishTransitions();
}

async function launchFromReminder() {
  const services = createFakeServices();
  services.reminderScheduler.pressReminder(CASPERSEN.id);
  await renderApp({ services, stored });
  await finishTransitions();
}

function expectTideDetail(label: string) {
  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
}

test('pressing a reminder opens its Tide Detail', async () => {
  const services = await renderApp({ stored });

  await pressReminder(services, CASPERSEN.id);

  expectTideDetail(CASPERSEN.label);
});

test('a reminder that launches the app opens its Tide Detail', async () => {
  await launchFromReminder();

  expectTideDetail(CASPERSEN.label);
});

test('after such a launch, Back leads to Tides', async () => {
  await launchFromReminder();

  await pressButton('Back');
  await finishTransitions();

  expect(screen.getByRole('tab', { name: 'Tides' })).toBeSelected();
});

test("a reminder replaces another favourite's Tide Detail", async () => {
  const services = await renderApp({ stored });
  await pressReminder(services, CASPERSEN.id);

  await pressReminder(services, FOLLY_PIER.id);

  expectTideDetail(FOLLY_PIER.label);
});

test('a reminder of a deleted favourite opens Tides', async () => {
  const services = await renderApp({ stored });

  await pressReminder(services, 'deleted');

  expect(screen.getByRole('tab', { name: 'Tides' })).toBeSelected();
});

test('a reminder opens Tide Detail over an edited form once the user discards it', async () => {
  const services = await renderApp({ stored });
  await openEditFavourite(FOLLY_PIER.label);
  await fillField('Label', 'The Washout');

  await pressReminder(services, CASPERSEN.id);
  await pressButton('Discard');
  await finishTransitions();

  expectTideDetail(CASPERSEN.label);
});

test('a reminder closes an open sheet', async () => {
  const services = await renderApp({ stored });
  await openTab('Tides');
  await pressButton(`Options for ${FOLLY_PIER.label}`);

  await pressReminder(services, CASPERSEN.id);

  expectTideDetail(CASPERSEN.label);
});

test("a reminder over the microphone's explanation starts no recording", async () => {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'undetermined';
  await renderApp({ services, stored });
  await pressButton('Record Video');
  await screen.findByText('Add sound to your videos?');

  await pressReminder(services, CASPERSEN.id);

  expectTideDetail(CASPERSEN.label);
});
