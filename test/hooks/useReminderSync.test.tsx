import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/utils/time';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setForeground,
} from '../helpers/renderApp';
import { openEditFavourite, pressSave } from '../helpers/addFavourite';
import { createStoreServices } from '../helpers/premium';
import { CASPERSEN, FOLLY_PIER } from '../helpers/tides';

/** A subscriber with reminders on for two favourites. */
async function renderWithReminders() {
  const services = createStoreServices();
  services.billing.setSubscriptionState('active');
  return renderApp({
    services,
    stored: {
      favourites: { items: [FOLLY_PIER, CASPERSEN] },
      reminders: { favouriteIds: [FOLLY_PIER.id, CASPERSEN.id] },
    },
  });
}

const listTitles = ({ reminderScheduler }: FakeServices) =>
  [...new Set(reminderScheduler.listReminders().map(reminder => reminder.title))].sort();

async function switchApps(services: FakeServices) {
  await setForeground(services, false);
  await setForeground(services, true);
}

test('reminders are scheduled at launch', async () => {
  expect(listTitles(await renderWithReminders())).toEqual(['Caspersen', 'Folly pier']);
});

test('a restart adds no duplicates', async () => {
  const services = await renderWithReminders();
  const reminders = services.reminderScheduler.listReminders();

  await restartApp(services);

  expect(services.reminderScheduler.listReminders()).toEqual(reminders);
});

test('returning to the app extends the schedule', async () => {
  const services = await renderWithReminders();
  const getLastTimeMs = () => services.reminderScheduler.listReminders().at(-1)!.timeMs;
  const previousLastTimeMs = getLastTimeMs();

  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  await switchApps(services);

  expect(getLastTimeMs()).toBe(previousLastTimeMs + 3 * DAY_MS);
});

test('renaming a favourite renames its reminders', async () => {
  const services = await renderWithReminders();
  await openEditFavourite(FOLLY_PIER.label);

  await fillField('Label', 'The Washout');
  await pressSave();

  expect(listTitles(services)).toEqual(['Caspersen', 'The Washout']);
});

test('changing the units rewrites the heights', async () => {
  const services = await renderWithReminders();
  await openTab('Settings');

  await pressControl('radio', 'Imperial');

  expect(services.reminderScheduler.listReminders()[0].body).toMatch(/−0\.7\sft$/);
});

test('deleting a favourite cancels its reminders', async () => {
  const services = await renderWithReminders();
  await openTab('Tides');

  await pressButton('Options for Folly pier');
  await pressButton('Delete');
  await pressButton('Delete favourite');

  expect(listTitles(services)).toEqual(['Caspersen']);
});

test('a lapsed subscription cancels the reminders of read-only favourites', async () => {
  const services = await renderWithReminders();

  services.billing.setSubscriptionState('none');
  await switchApps(services);

  expect(listTitles(services)).toEqual(['Folly pier']);
});

test('a failure to schedule is shown', async () => {
  const services = await renderWithReminders();
  jest
    .spyOn(services.reminderScheduler, 'scheduleReminder')
    .mockRejectedValue(new Error('refused'));

  await switchApps(services);

  expect(screen.getByText(/Couldn't update your reminders/)).toBeOnTheScreen();
});
