import { act, screen } from '@testing-library/react-native';
import { fakeGeocoder } from '../../../dev/geocoder/fakeGeocoder';
import { createFakeServices } from '../../fakes/createFakeServices';
import { FOLLY_BEACH_POSITION } from '../../fakes/createFakeCoreServices';
import {
  chooseAddress,
  pressSave,
  readStoredFavourites,
  renderAddFavourite,
  SEARCH_FIELD,
} from '../../helpers/addFavourite';
import { fillField, pressButton, setForeground } from '../../helpers/renderApp';

const CASPERSEN_ADDRESS = 'Caspersen Beach, Venice, FL';

describe('search', () => {
  test('lists matches as the user types', async () => {
    await renderAddFavourite();

    await fillField(SEARCH_FIELD, 'casp');

    expect(screen.getByRole('button', { name: CASPERSEN_ADDRESS })).toBeOnTheScreen();
  });

  test('ignores a slow answer to earlier text', async () => {
    const services = await renderAddFavourite();
    let answerEarlierText = () => {};
    services.geocoder.search.mockImplementationOnce(
      text =>
        new Promise(resolve => (answerEarlierText = () => resolve(fakeGeocoder.search(text)))),
    );
    await fillField(SEARCH_FIELD, 'denver');
    await fillField(SEARCH_FIELD, 'casp');

    await act(async () => answerEarlierText());

    expect(screen.queryByText('Denver, CO')).toBeNull();
  });

  test('says what to try when nothing matches', async () => {
    await renderAddFavourite();

    await fillField(SEARCH_FIELD, 'xyzzy');

    expect(screen.getByText(/search for the nearest town/)).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const services = await renderAddFavourite();
    services.geocoder.search.mockRejectedValueOnce(new Error('load failed'));
    await fillField(SEARCH_FIELD, 'casp');

    await pressButton('Try again');

    expect(screen.getByText(CASPERSEN_ADDRESS)).toBeOnTheScreen();
  });
});

describe('the current location', () => {
  test('joins the typed street to the name of the beach', async () => {
    const services = await renderAddFavourite();
    await pressButton('Use current location');

    await fillField('Street (optional)', '101 E Arctic Ave');
    await pressSave();

    const { lat, lng } = FOLLY_BEACH_POSITION;
    expect(readStoredFavourites(services)).toMatchObject([
      { label: 'Folly Beach', address: '101 E Arctic Ave, Folly Beach, SC', lat, lng },
    ]);
  });

  test('works with an approximate position, without a denial message', async () => {
    const services = await renderAddFavourite();
    services.permissions.statuses.location = 'undetermined';
    services.location.getCurrentPosition.mockResolvedValue({
      ...FOLLY_BEACH_POSITION,
      accuracyM: 2000,
    });

    await pressButton('Use current location');
    await pressButton('Continue');

    expect(screen.getByLabelText('Beach or town')).toHaveDisplayValue('Folly Beach, SC');
    expect(screen.queryByText(/Location is off/)).toBeNull();
  });

  test('lets the user type the address when the geocoder fails', async () => {
    const services = await renderAddFavourite();
    services.geocoder.reverse.mockRejectedValue(new Error('load failed'));
    await pressButton('Use current location');

    await fillField('Label', 'My spot');
    await fillField('Beach or town', 'Folly');
    await pressSave();

    expect(readStoredFavourites(services)).toMatchObject([{ label: 'My spot', address: 'Folly' }]);
  });

  test('says so when there is no fix', async () => {
    const services = await renderAddFavourite();
    services.location.getCurrentPosition.mockRejectedValue(new Error('timeout'));

    await pressButton('Use current location');

    expect(screen.getByText(/Couldn't find your position/)).toBeOnTheScreen();
  });

  test('does not replace a place that was chosen while waiting for the fix', async () => {
    const services = await renderAddFavourite();
    let deliverFix = () => {};
    services.location.getCurrentPosition.mockReturnValue(
      new Promise(resolve => (deliverFix = () => resolve(FOLLY_BEACH_POSITION))),
    );
    await pressButton('Use current location');
    await chooseAddress(CASPERSEN_ADDRESS);

    await act(async () => deliverFix());

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(CASPERSEN_ADDRESS);
  });
});

describe('with location denied', () => {
  async function renderAfterDenial() {
    const services = createFakeServices();
    services.permissions.statuses.location = 'denied';
    await renderAddFavourite({ services });
    await pressButton('Use current location');
    return services;
  }

  test('a favourite can be added by search', async () => {
    const services = await renderAfterDenial();

    await chooseAddress(CASPERSEN_ADDRESS);
    await pressSave();

    expect(readStoredFavourites(services)).toHaveLength(1);
  });

  test('allowing it in Settings offers the current location again', async () => {
    const services = await renderAfterDenial();
    await pressButton('Open Settings');

    await setForeground(services, false);
    services.permissions.statuses.location = 'granted';
    await setForeground(services, true);

    expect(screen.getByRole('button', { name: 'Use current location' })).toBeOnTheScreen();
  });
});
