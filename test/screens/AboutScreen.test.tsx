import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { PLACE_CREDITS } from '../../src/services/geocoding/placeCredits';
import { TIDE_CREDITS } from '../../src/services/tides/tideCredits';
import { openTab, pressButton, renderApp, restartApp } from '../helpers/renderApp';

async function openAbout() {
  await openTab('Settings');
  await pressButton('About');
}

test.each([
  ['version', `Version ${version}`],
  ['accuracy disclaimer', /depend on your phone, the lighting and the sand/],
  ['privacy statement', /never uploads your finds/],
])('shows the %s', async (_, text) => {
  await renderApp();

  await openAbout();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['Tide data', TIDE_CREDITS[0].text],
  ['Place data', PLACE_CREDITS[0].text],
  ['Detector training photos', /Barucci et al. 2024/],
  ['Typeface', /SIL Open Font License/],
])('%s expands to its credits', async (title, text) => {
  await renderApp();
  await openAbout();

  await pressButton(title);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('opens the licence list', async () => {
  const services = await renderApp();
  await openAbout();

  await pressButton('Open-source licences');

  expect(services.openLicenceList).toHaveBeenCalledTimes(1);
});

describe('screen counts', () => {
  test('add up across restarts', async () => {
    const services = await renderApp();
    await openTab('Settings');
    await openTab('Scan');
    await restartApp(services);
    await openAbout();

    await pressButton('Screen counts');

    expect(screen.getByLabelText('Scan: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Settings: 2')).toBeOnTheScreen();
  });

  test('are stored as route names and numbers only', async () => {
    const { storage } = await renderApp();
    await openAbout();

    const { _persist, ...stored } = JSON.parse(storage.values.get('persist:usage')!);

    expect(stored).toEqual({ screenCounts: '{"Scan":1,"Settings":1,"About":1}' });
  });
});
