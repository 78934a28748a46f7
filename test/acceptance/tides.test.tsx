import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/utils/time';
import { openTab, pressButton, restartApp, START_TIME_MS } from '../helpers/renderApp';
import { failTideSource, renderTides } from '../helpers/renderTides';

test('acceptance 8: Add Favourite opens Unlock Premium for a free user with one favourite', async () => {
  await renderTides();

  await pressButton('Add Favourite');

  expect(await screen.findByText('Add more beaches')).toBeOnTheScreen();
});

test('acceptance 10: cached tides show with "Last updated" when the source is unavailable', async () => {
  const services = await renderTides();
  failTideSource(services);
  jest.setSystemTime(START_TIME_MS + 24 * HOUR_MS);

  await restartApp(services);
  await openTab('Tides');

  expect(services.tideSource.getExtremes).toHaveBeenCalledTimes(2);
  expect(screen.getByText('1:24 PM')).toBeOnTheScreen();
  expect(screen.getByText('Last updated Jan 10, 9:41 AM')).toBeOnTheScreen();
});
