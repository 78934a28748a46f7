import { screen } from '@testing-library/react-native';
import type { PermissionStatus } from '../../src/services/platform/Permissions';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  finishTransitions,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setForeground,
} from '../helpers/renderApp';
import { CASPERSEN, FOLLY_PIER } from '../helpers/tides';

const getBell = () => screen.getByRole('switch', { name: 'Reminders' });
const pressBell = () => pressControl('switch', 'Reminders');

/** A free user with two favourites, so the second is read-only. */
async function renderTideDetail(permission: PermissionStatus, favourite = FOLLY_PIER) {
  const services = createFakeServices();
  services.permissions.statuses.notifications = permission;
  await renderApp({ services, stored: { favourites: { items: [FOLLY_PIER, CASPERSEN] } } });
  await openTab('Tides');
  await pressButton(new RegExp(`^${favourite.label}, `));
  await finishTransitions();
  return services;
}

test('reminders are off until they are switched on', async () => {
  const { reminderScheduler } = await renderTideDetail('granted');

  expect(getBell()).not.toBeChecked();
  expect(reminderScheduler.listReminders()).toEqual([]);
});

test('switching on schedules reminders', async () => {
  const { reminderScheduler } = await renderTideDetail('granted');

  await pressBell();

  expect(getBell()).toBeChecked();
  expect(reminderScheduler.listReminders()[0].title).toBe(FOLLY_PIER.label);
});

test('switching off cancels them', async () => {
  const { reminderScheduler } = await renderTideDetail('granted');
  await pressBell();

  await pressBell();

  expect(reminderScheduler.listReminders()).toEqual([]);
});

test('an explanation comes before the system prompt', async () => {
  const { permissions } = await renderTideDetail('undetermined');

  await pressBell();

  expect(screen.getByText('Never miss a low tide')).toBeOnTheScreen();
  expect(permissions.requestPermission).not.toHaveBeenCalledWith('notifications');
});

test('allowing notifications in the prompt switches reminders on', async () => {
  await renderTideDetail('undetermined');

  await pressBell();
  await pressButton('Continue');

  expect(getBell()).toBeChecked();
});

test('a denied permission offers Open Settings and leaves reminders off', async () => {
  const { permissions } = await renderTideDetail('denied');

  await pressBell();
  await pressButton('Open Settings');

  expect(permissions.openSettings).toHaveBeenCalled();
  expect(getBell()).not.toBeChecked();
});

test('allowing notifications in Settings switches reminders on', async () => {
  const services = await renderTideDetail('denied');
  await pressBell();
  await pressButton('Open Settings');

  await setForeground(services, false);
  services.permissions.statuses.notifications = 'granted';
  await setForeground(services, true);

  expect(services.reminderScheduler.listReminders()).not.toEqual([]);
});

test('the bell reads off after the permission is withdrawn', async () => {
  const services = await renderTideDetail('granted');
  await pressBell();

  await setForeground(services, false);
  services.permissions.statuses.notifications = 'denied';
  await setForeground(services, true);

  expect(getBell()).not.toBeChecked();
});

test('a read-only favourite offers the plans instead of reminders', async () => {
  const { reminderScheduler } = await renderTideDetail('granted', CASPERSEN);

  await pressBell();

  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(reminderScheduler.listReminders()).toEqual([]);
});
