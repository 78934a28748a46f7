import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import {
  advanceTime,
  finishTransitions,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  setForeground,
  START_TIME_MS,
} from '../helpers/renderApp';
import { failTideSource, renderTides } from '../helpers/renderTides';
import { FOLLY_PIER } from '../helpers/tides';

async function returnAfter(services: FakeServices, durationMs: number) {
  await setForeground(services, false);
  jest.setSystemTime(START_TIME_MS + durationMs);
  await setForeground(services, true);
}

test('launch asks the source for nothing', async () => {
  const services = await renderApp({ stored: { favourites: { items: [FOLLY_PIER] } } });

  expect(services.tideSource.findStation).not.toHaveBeenCalled();
});

test('tides under 12 hours old survive a restart without a refresh', async () => {
  const services = await renderTides();
  jest.setSystemTime(START_TIME_MS + 11 * HOUR_MS);

  await restartApp(services);
  await openTab('Tides');

  expect(screen.getByText('Last updated 9:41 AM')).toBeOnTheScreen();
});

test('tides over 12 hours old are refreshed on foreground', async () => {
  const services = await renderTides();

  await returnAfter(services, 13 * HOUR_MS);

  expect(screen.getByText('Last updated 10:41 PM')).toBeOnTheScreen();
});

test('tides are refreshed when they turn 12 hours old on screen', async () => {
  await renderTides();
  jest.setSystemTime(START_TIME_MS + 12 * HOUR_MS);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Last updated 9:42 PM')).toBeOnTheScreen();
});

test('tides are refreshed after the clock is moved back', async () => {
  const services = await renderTides();

  await returnAfter(services, -73 * HOUR_MS);

  expect(screen.getByText('Last updated 8:41 AM')).toBeOnTheScreen();
});

test('tides that no longer cover today are not shown when the source fails', async () => {
  const services = await renderTides();
  failTideSource(services);

  await returnAfter(services, 30 * 24 * HOUR_MS);

  expect(screen.getByText('Tides unavailable offline')).toBeOnTheScreen();
});

test('a source that keeps failing is reported once', async () => {
  const services = createFakeServices();
  failTideSource(services);
  await renderTides({ services });

  await advanceTime(5 * MINUTE_MS);

  expect(services.crashReporter.recordError).toHaveBeenCalledTimes(1);
});

test('an unreadable cache is replaced without a question', async () => {
  const services = createFakeServices();
  services.storage.values.set('persist:tideCache', '{"tides":');

  await renderTides({ services });

  expect(screen.getByText('1:24 PM')).toBeOnTheScreen();
});

test("deleting a favourite removes its station's tides from storage", async () => {
  const { storage } = await renderTides();
  await finishTransitions();
  expect(storage.values.get('persist:tideCache')).toContain(FOLLY_PIER.stationId);

  await pressButton('Options for Folly pier');
  await pressButton('Delete');
  await pressButton('Delete favourite');
  await finishTransitions();

  expect(storage.values.get('persist:tideCache')).not.toContain(FOLLY_PIER.stationId);
});
