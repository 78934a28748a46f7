import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/utils/time';
import { TEST_LOCALE } from '../fakes/createFakeCoreServices';
import { createFakeServices } from '../fakes/createFakeServices';
import { FAKE_STATION } from '../fakes/createFakeTideSource';
import { advanceTime, pressButton } from '../helpers/renderApp';
import { failTideSource, renderTides } from '../helpers/renderTides';
import { CASPERSEN, createExtreme, FOLLY_PIER, LONGYEARBYEN } from '../helpers/tides';

const listExtremeNames = () => screen.queryAllByText(/^(High|Low)$/);

describe('with no favourite', () => {
  test('the button opens Add Favourite', async () => {
    await renderTides({ favourites: [] });

    await pressButton('Add your beach');

    expect(await screen.findByRole('heading', { name: 'Add favourite' })).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test("shows the chosen address and never the station's name", async () => {
    await renderTides();

    expect(screen.getByText(FOLLY_PIER.address)).toBeOnTheScreen();
    expect(screen.queryByText(FAKE_STATION.name, { exact: false })).toBeNull();
  });

  test("shows today's extremes", async () => {
    await renderTides();

    expect(
      screen.getByLabelText(
        /Today: Low 0.1 m at 12:54 AM, High 1.8 m at 7:06 AM, Low −0.2 m at 1:24 PM, High 1.5 m at 7:30 PM\./,
      ),
    ).toBeOnTheScreen();
  });

  test('shows heights in feet with imperial units', async () => {
    await renderTides({ stored: { settings: { units: 'imperial' } } });

    expect(screen.getByText('−0.7 ft')).toBeOnTheScreen();
  });

  test('counts down to the next window', async () => {
    await renderTides();

    expect(screen.getByText('Next hunting window · in 1 h 43 min')).toBeOnTheScreen();
    expect(screen.getByText('11:24 AM – 3:24 PM')).toBeOnTheScreen();
  });

  test('shows the time left once the window has opened', async () => {
    await renderTides();

    await advanceTime(2 * HOUR_MS);

    expect(screen.getByText('Hunting window open · 3 h 43 min left')).toBeOnTheScreen();
  });

  test('names the day of a window that is not today', async () => {
    jest.setSystemTime(Date.parse('2027-01-10T18:00-05:00'));

    await renderTides();

    expect(screen.getByText('Mon 11:24 AM – 3:24 PM')).toBeOnTheScreen();
  });

  test('says that there is no window in polar night', async () => {
    await renderTides({ favourites: [LONGYEARBYEN] });

    expect(screen.getByText('No upcoming window')).toBeOnTheScreen();
  });

  test.each([0, 1, 5])('shows a day with %i extremes', async extremeCount => {
    const services = createFakeServices();
    const midnightMs = Date.parse('2027-01-10T00:00-05:00');
    services.tideSource.getExtremes.mockResolvedValue(
      Array.from({ length: extremeCount }, (_, index) =>
        createExtreme(index % 2 ? 'high' : 'low', midnightMs + index * 5 * HOUR_MS, index % 2),
      ),
    );

    await renderTides({ services });

    expect(listExtremeNames()).toHaveLength(extremeCount);
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });
});

describe('a Florida beach on a phone set to California', () => {
  // The fake's daytime low is at 18:24 UTC.
  test.each([
    ['an ordinary day', '2027-01-10T12:00Z', '1:24 PM', 'EST'],
    ['a 23-hour day', '2027-03-14T12:00Z', '2:24 PM', 'EDT'],
    ['a 25-hour day', '2027-11-07T12:00Z', '1:24 PM', 'EST'],
  ])('shows Florida times on %s', async (_, now, expectedTime, expectedZoneName) => {
    jest.setSystemTime(Date.parse(now));
    const services = createFakeServices();
    services.getLocale.mockReturnValue({ ...TEST_LOCALE, timeZone: 'America/Los_Angeles' });

    await renderTides({ services, favourites: [CASPERSEN] });

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
    expect(
      screen.getByText(`beach time (${expectedZoneName})`, { exact: false }),
    ).toBeOnTheScreen();
  });
});

describe('a card without tides', () => {
  test('says that it is loading', async () => {
    const services = createFakeServices();
    services.tideSource.getExtremes.mockReturnValue(new Promise(() => {}));

    await renderTides({ services });

    expect(screen.getByText('Working out the tides')).toBeOnTheScreen();
  });

  test('says that tides are unavailable when the source fails', async () => {
    const services = createFakeServices();
    failTideSource(services);

    await renderTides({ services });

    expect(screen.getByText('Tides unavailable offline')).toBeOnTheScreen();
  });

  test('loads them on Retry', async () => {
    const services = createFakeServices();
    services.tideSource.getExtremes.mockRejectedValueOnce(new Error('Source unavailable'));
    await renderTides({ services });

    await pressButton('Retry');

    expect(screen.getByText('1:24 PM')).toBeOnTheScreen();
  });

  test('says so when no station is near', async () => {
    const services = createFakeServices();
    services.tideSource.findStation.mockResolvedValue(null);

    await renderTides({ services });

    expect(screen.getByText('No tide data for this place')).toBeOnTheScreen();
  });
});

describe("a card's menu", () => {
  test('opens the favourite for editing', async () => {
    await renderTides();

    await pressButton('Options for Folly pier');
    await pressButton('Edit');

    expect(await screen.findByDisplayValue('Folly pier')).toBeOnTheScreen();
  });

  test('deletes the favourite after a confirmation', async () => {
    await renderTides();

    await pressButton('Options for Folly pier');
    await pressButton('Delete');
    await pressButton('Delete favourite');

    expect(screen.getByText('Know when to hunt')).toBeOnTheScreen();
  });

  test('keeps the favourite when the confirmation is cancelled', async () => {
    await renderTides();

    await pressButton('Options for Folly pier');
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(screen.getByText('Folly pier')).toBeOnTheScreen();
  });
});

describe('after a subscription lapses', () => {
  const favourites = [FOLLY_PIER, CASPERSEN];

  test('every favourite still shows tides', async () => {
    await renderTides({ favourites });

    expect(screen.getAllByText('1:24 PM')).toHaveLength(2);
  });

  test('the second favourite can be deleted but not edited', async () => {
    await renderTides({ favourites });

    await pressButton('Options for Caspersen');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('deleting down to the limit ends the read-only state', async () => {
    await renderTides({ favourites });
    expect(screen.getByText('Read-only')).toBeOnTheScreen();

    await pressButton('Options for Folly pier');
    await pressButton('Delete');
    await pressButton('Delete favourite');

    expect(screen.queryByText('Read-only')).toBeNull();
  });
});
