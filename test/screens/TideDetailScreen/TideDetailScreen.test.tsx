import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { HOUR_MS } from '../../../src/utils/time';
import { createFakeServices } from '../../fakes/createFakeServices';
import { FAKE_STATION } from '../../fakes/createFakeTideSource';
import {
  advanceTime,
  finishTransitions,
  pressButton,
  pressControl,
  setForeground,
  START_TIME_MS,
} from '../../helpers/renderApp';
import { failTideSource, renderTides } from '../../helpers/renderTides';
import { createExtreme, FOLLY_PIER, LONGYEARBYEN } from '../../helpers/tides';

const { width } = Dimensions.get('window');

async function renderDetail(services = createFakeServices(), favourite = FOLLY_PIER) {
  await renderTides({ services, favourites: [favourite] });
  await pressButton(`${favourite.label}, ${favourite.address}`);
  await finishTransitions();
  return services;
}

const getCurve = () => screen.getByRole('img', { name: /^Tide curve/ });
const createTouch = (hour: number) => ({ nativeEvent: { pageX: (hour / 24) * width } });

describe('the readout', () => {
  test('leads with the height and direction now', async () => {
    await renderDetail();

    expect(screen.getByText('1.1 m')).toBeOnTheScreen();
    expect(screen.getByText('Falling now · low in 3 h 43 min')).toBeOnTheScreen();
  });

  test('reads the height where the curve is tapped', async () => {
    await renderDetail();

    fireEvent.press(getCurve(), createTouch(16.5));

    expect(screen.getByText('0.7 m')).toBeOnTheScreen();
    expect(screen.getByText('Rising · Sun 4:30 PM')).toBeOnTheScreen();
  });

  test('follows a drag after a hold', async () => {
    await renderDetail();

    fireEvent(getCurve(), 'longPress', createTouch(3));
    fireEvent(getCurve(), 'pressMove', createTouch(10));

    expect(screen.getByText('Falling · Sun 10:00 AM')).toBeOnTheScreen();
  });

  test('returns to the present', async () => {
    await renderDetail();
    fireEvent.press(getCurve(), createTouch(16.5));

    await pressButton('Back to now');

    expect(screen.getByText(/^Falling now/)).toBeOnTheScreen();
  });
});

describe('the week', () => {
  test('has a text alternative for the curve', async () => {
    await renderDetail();

    expect(getCurve()).toHaveAccessibleName(
      /^Tide curve for Sunday, January 10. Low 0.1 m at 12:54 AM, .* Hunting window 11:24 AM – 3:24 PM$/,
    );
  });

  test('offers seven days', async () => {
    await renderDetail();

    expect(screen.getAllByRole('tab', { name: /January/ })).toHaveLength(7);
  });

  test("shows the selected day's window", async () => {
    await renderDetail();

    await pressControl('tab', 'Tuesday, January 12');

    expect(screen.getByText(/^Opens in 2 d 1 h/)).toBeOnTheScreen();
  });

  test('marks the day with the lowest daylight low', async () => {
    const services = createFakeServices();
    services.tideSource.getExtremes.mockResolvedValue([
      createExtreme('low', '2027-01-11T12:00-05:00', 0.1),
      createExtreme('low', '2027-01-12T01:00-05:00', -0.9),
      createExtreme('low', '2027-01-13T13:00-05:00', -0.3),
    ]);

    await renderDetail(services);

    expect(
      screen.getByLabelText('Wednesday, January 13, best window of the week'),
    ).toBeOnTheScreen();
  });

  test('stays on the selected date when midnight passes', async () => {
    const services = await renderDetail();
    await pressControl('tab', 'Tuesday, January 12');

    await setForeground(services, false);
    jest.setSystemTime(START_TIME_MS + 24 * HOUR_MS);
    await setForeground(services, true);

    expect(screen.getByRole('tab', { name: 'Tuesday, January 12' })).toBeSelected();
  });

  test('explains a day of polar night', async () => {
    await renderDetail(createFakeServices(), LONGYEARBYEN);

    expect(screen.getByText('There is no daylight on this day.')).toBeOnTheScreen();
  });
});

describe('the notes', () => {
  test('name the datum', async () => {
    await renderDetail();

    expect(screen.getByText(/Heights above mean lower low water \(MLLW\)/)).toBeOnTheScreen();
  });

  test('mark tides outside the US as approximate', async () => {
    const services = createFakeServices();
    services.tideSource.findStation.mockResolvedValue({ ...FAKE_STATION, isApproximate: true });

    await renderDetail(services);

    expect(screen.getByText(/^Tides outside the US are approximate/)).toBeOnTheScreen();
  });
});

test('a failing source offers Retry', async () => {
  const services = createFakeServices();
  failTideSource(services);

  await renderDetail(services);

  expect(screen.getByRole('heading', { name: 'Tides unavailable offline' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('deleting the open favourite leaves a way back to Tides', async () => {
  await renderDetail();

  // The card's menu stays mounted under this screen.
  fireEvent.press(screen.getByLabelText('Options for Folly pier', { includeHiddenElements: true }));
  await advanceTime(0);
  await pressButton('Delete');
  await pressButton('Delete favourite');
  await pressButton('Go to Tides');

  expect(await screen.findByText('Know when to hunt')).toBeOnTheScreen();
});
