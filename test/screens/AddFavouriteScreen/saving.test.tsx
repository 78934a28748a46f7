import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_STATION } from '../../fakes/createFakeTideSource';
import {
  chooseAddress,
  openEditFavourite,
  pressSave,
  readStoredFavourites,
  renderAddFavourite,
  SEARCH_FIELD,
} from '../../helpers/addFavourite';
import { createStoreServices } from '../../helpers/premium';
import {
  advanceTime,
  fillField,
  finishTransitions,
  pressButton,
  renderApp,
  setForeground,
} from '../../helpers/renderApp';
import { CASPERSEN, FOLLY_PIER } from '../../helpers/tides';

const ADDRESS = 'Caspersen Beach, Venice, FL';
const SUBSCRIBER = { entitlement: { subscriptionActive: true } };

async function renderChosenPlace(options?: Parameters<typeof renderAddFavourite>[0]) {
  const services = await renderAddFavourite(options);
  await chooseAddress(ADDRESS);
  return services;
}

const isFormOpen = () => screen.queryByRole('heading', { name: /^(Add|Edit) favourite$/ }) !== null;

describe('a new favourite', () => {
  test('is stored with its label, address and station', async () => {
    const services = await renderChosenPlace();

    await fillField('Label', '  South   end ');
    await pressSave();

    expect(readStoredFavourites(services)).toMatchObject([
      { label: 'South end', address: ADDRESS, stationId: FAKE_STATION.id },
    ]);
  });

  test('closes the form without a question', async () => {
    await renderChosenPlace();

    await pressSave();

    expect(isFormOpen()).toBe(false);
  });

  test.each(['pinMove', 'mapPress'])('takes its coordinates from a %s', async eventName => {
    const services = await renderChosenPlace();

    fireEvent(screen.getByTestId('map'), eventName, { lat: 27.05, lng: -82.44 });
    await pressSave();

    expect(readStoredFavourites(services)).toMatchObject([
      { address: ADDRESS, lat: 27.05, lng: -82.44 },
    ]);
  });

  test('can be saved without the map', async () => {
    const services = await renderChosenPlace();

    fireEvent(screen.getByTestId('map'), 'unavailable');
    await pressSave();

    expect(readStoredFavourites(services)).toHaveLength(1);
  });

  test('is added once by a double tap', async () => {
    const services = await renderChosenPlace({ stored: SUBSCRIBER });
    const button = screen.getByRole('button', { name: 'Save favourite' });

    fireEvent.press(button);
    await advanceTime(0);
    fireEvent.press(button);
    await finishTransitions();

    expect(readStoredFavourites(services)).toHaveLength(1);
  });

  test('needs a label', async () => {
    await renderChosenPlace();

    await fillField('Label', '   ');
    await pressSave();

    expect(screen.getByText('Give this beach a name.')).toBeOnTheScreen();
  });

  test('keeps a typed label when another place is chosen', async () => {
    await renderChosenPlace();
    await fillField('Label', 'My spot');

    await pressButton('Choose another place');
    await chooseAddress('Folly Beach, SC');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('My spot');
  });

  test('cannot be saved where there is no tide data', async () => {
    const services = await renderAddFavourite();
    services.tideSource.findStation.mockResolvedValue(null);

    await chooseAddress('Denver, CO');

    expect(screen.getByText(/no tide data for this place/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save favourite' })).toBeNull();
  });

  test('stays in the form when the station lookup fails', async () => {
    const services = await renderChosenPlace();
    services.tideSource.findStation.mockRejectedValue(new Error('load failed'));

    await pressSave();

    expect(screen.getByText(/Couldn't look up the tides/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(ADDRESS);
  });

  test('is not added when the subscription lapses while the form is open', async () => {
    const services = createStoreServices();
    services.billing.setSubscriptionState('active');
    await renderChosenPlace({ services, stored: { favourites: { items: [FOLLY_PIER] } } });
    services.billing.setSubscriptionState('none');
    await setForeground(services, false);
    await setForeground(services, true);

    await pressSave();

    expect(readStoredFavourites(services)).toEqual([FOLLY_PIER]);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});

test('editing a label leaves the rest of the favourite and its position in the list', async () => {
  const services = await renderApp({
    stored: { ...SUBSCRIBER, favourites: { items: [FOLLY_PIER, CASPERSEN] } },
  });
  await openEditFavourite(FOLLY_PIER.label);

  await fillField('Label', 'The Washout');
  await pressSave();

  expect(readStoredFavourites(services)).toEqual([
    { ...FOLLY_PIER, label: 'The Washout' },
    CASPERSEN,
  ]);
});

describe('closing the form', () => {
  test('asks nothing when nothing was entered', async () => {
    await renderAddFavourite();

    await pressButton('Close');
    await finishTransitions();

    expect(isFormOpen()).toBe(false);
  });

  test('keeps a typed search on Keep editing', async () => {
    await renderAddFavourite();
    await fillField(SEARCH_FIELD, '4100 Harbor');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('4100 Harbor');
  });

  test('saves nothing on Discard', async () => {
    const services = await renderChosenPlace();

    await pressButton('Close');
    await pressButton('Discard');
    await finishTransitions();

    expect(isFormOpen()).toBe(false);
    expect(readStoredFavourites(services)).toEqual([]);
  });
});
