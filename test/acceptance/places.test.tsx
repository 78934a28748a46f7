import { screen } from '@testing-library/react-native';
import { createBundledGeocoder } from '../../src/services/geocoding/createBundledGeocoder';
import { createFakeServices } from '../fakes/createFakeServices';
import { FAKE_STATION } from '../fakes/createFakeTideSource';
import { chooseAddress, pressSave, renderAddFavourite } from '../helpers/addFavourite';
import { FOLLY_PIER } from '../helpers/tides';

test('acceptance 9: a favourite added by street address shows that address, not a station name', async () => {
  const services = createFakeServices();
  services.geocoder.search.mockImplementation(createBundledGeocoder().search);
  await renderAddFavourite({
    services,
    stored: { entitlement: { subscriptionActive: true }, favourites: { items: [FOLLY_PIER] } },
  });

  await chooseAddress('4100 Harbor Dr, Venice, FL 34285');
  await pressSave();

  expect(screen.getByText('4100 Harbor Dr, Venice, FL 34285')).toBeOnTheScreen();
  expect(screen.queryByText(FAKE_STATION.name, { exact: false })).toBeNull();
});
