import type { PreviewPhone } from '../../preview/PreviewPhone';
import type { Scenario } from '../Scenario';

const SEARCH_FIELD = 'Beach, town or address';
const LONG_ADDRESS =
  'Flat 12, The Old Coastguard Cottages, Old Hall Lane, Walton-on-the-Naze, Essex CO14 8LE';

async function openAddFavourite(phone: PreviewPhone): Promise<void> {
  await phone.openTab('Tides');
  await phone.pressButton('Add Favourite');
  await phone.waitForText('Use current location');
}

async function chooseMatch(phone: PreviewPhone, text: string, match: RegExp): Promise<void> {
  await phone.fillField(SEARCH_FIELD, text);
  await phone.pressButton(match);
}

const waitForMap = (phone: PreviewPhone) =>
  phone.page.locator('.preview-map canvas').waitFor({ state: 'attached' });

export const scenarios: Scenario[] = [
  {
    name: 'add-favourite',
    async run(phone, captureState) {
      await openAddFavourite(phone);
      await captureState('start');
      await phone.fillField(SEARCH_FIELD, 'venice');
      await phone.waitForText('Matches');
      await captureState('matches');
      await phone.fillField(SEARCH_FIELD, '4100 Harbor Dr');
      await phone.waitForText('No match yet');
      await captureState('no-match');
      await chooseMatch(phone, '4100 harbor dr venice fl 34285', /^4100 Harbor Dr, Venice/);
      await waitForMap(phone);
      await captureState('confirm');
      await phone.fillField('Label', ' ');
      await phone.pressButton('Save favourite');
      await phone.getText('Give this beach a name.').scrollIntoViewIfNeeded();
      await captureState('invalid');
      await phone.getText('A favourite needs').waitFor({ state: 'hidden' });
      await phone.pressButton('Close');
      await captureState('discard');
      await phone.pressButton('Keep editing');
      await phone.pressButton('Choose another place');
      await captureState('choose-another');
      await chooseMatch(phone, 'denver', /^Denver, CO/);
      await phone.waitForText("There's no tide data");
      await captureState('no-tide-data');
      await phone.pressButton('Choose another place');
      await chooseMatch(phone, LONG_ADDRESS, /^Flat 12/);
      await phone.fillField('Label', 'The Naze, below the tower past the steps');
      await phone.pressButton('Save favourite');
      await phone.pressButton(/^Options for/);
      await phone.pressButton('Edit');
      await waitForMap(phone);
      await captureState('edit-longest-text');
    },
  },
  {
    name: 'current-location',
    controls: { position: 'no signal' },
    async run(phone, captureState) {
      await openAddFavourite(phone);
      await phone.pressButton('Use current location');
      await captureState('explanation');
      await phone.pressButton('Continue');
      await phone.waitForText("Couldn't find your position");
      await captureState('no-signal');
      await phone.setControl('position', 'Folly Beach');
      await phone.pressButton('Use current location');
      await waitForMap(phone);
      await captureState('confirm');
    },
  },
  {
    name: 'failures',
    controls: { geocoder: 'failing', locationPermission: 'denied', map: 'unavailable' },
    async run(phone, captureState) {
      await openAddFavourite(phone);
      await phone.pressButton('Use current location');
      await phone.waitForText('Location is off');
      await captureState('location-denied');
      await phone.pressButton('Open Settings');
      await phone.fillField(SEARCH_FIELD, 'venice');
      await phone.waitForText("Search isn't working");
      await captureState('search');
      await phone.pressButton('Use current location');
      await phone.pressButton('Save favourite');
      await phone.waitForText('Enter the address');
      await captureState('no-map-or-name');
    },
  },
];
