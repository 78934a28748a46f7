import type { PreviewPhone } from '../../preview/PreviewPhone';
import { runStorageAction } from '../../preview/runStorageAction';
import type { Scenario } from '../Scenario';

const LONG_PLACE_NAME =
  'Flag Ponds Nature Park, north end of the old fishing pier beach, Lusby, Calvert County, Maryland';
const LONG_NOTE = 'Rolled out of the shell line just after the tide turned. '.repeat(9);

async function openCollection(phone: PreviewPhone, ...actionIds: string[]) {
  await phone.openTab('Collection');
  for (const actionId of actionIds) {
    await runStorageAction(phone, actionId);
    await phone.openTab('Collection');
  }
}

async function addFromLibrary(phone: PreviewPhone, button: 'Add photo' | 'Add video') {
  await phone.pressButton(button);
  await phone.pressButton('Choose from library');
}

const chooseLayout = (phone: PreviewPhone, name: 'List' | 'Map') =>
  phone.page.getByRole('radio', { name }).click();

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run(phone, captureState) {
      await openCollection(phone);
      await phone.waitForText('No finds yet');
      await captureState('empty');
      await openCollection(phone, 'addSampleFinds');
      await phone.waitForText(/12\sfinds/);
      await captureState('full');
      await phone.pressButton('Sort by Date');
      await captureState('sort-menu');
      await phone.pressButton('Location');
      await captureState('sort-permission');
      await phone.pressButton('Not now');
      await phone.waitForText('because location is off');
      await captureState('by-place-name');
      await phone.setControl('map', 'unavailable');
      await chooseLayout(phone, 'Map');
      await phone.waitForText("The map isn't available");
      await captureState('map-unavailable');
      await openCollection(phone, 'addDamagedFind', 'loseMedia');
      await phone.waitForText("1 find couldn't be opened");
      await captureState('damaged');
      await phone.pressButton(/^32 mm/);
      await phone.waitForText('This photo is missing');
      await captureState('missing-photo');
      await phone.pressButton('Back');
      await phone.setControl('storage', 'unreadable');
      await phone.pressButton('Retry');
      await phone.waitForText("Couldn't open your finds");
      await captureState('failed');
      await phone.setControl('storage', 'slow');
      await phone.pressButton('Retry');
      await captureState('loading');
    },
  },
  {
    name: 'map',
    async run(phone, captureState) {
      await openCollection(phone, 'addSampleFinds');
      await chooseLayout(phone, 'Map');
      await phone.waitForText('1 find without a location');
      await captureState('pins');
      await phone.pressButton(/^27.5 mm/);
      await captureState('preview');
      await openCollection(phone, 'addManyFinds');
      await phone.waitForText(/5,000\sfinds/);
      await chooseLayout(phone, 'Map');
      await phone.waitForText('finds without a location');
      await captureState('thousands');
    },
  },
  {
    name: 'detail',
    async run(phone, captureState) {
      await openCollection(phone, 'addSampleFinds');
      await phone.pressButton(/^32 mm/);
      await captureState('photos');
      await phone.pressButton('Delete');
      await captureState('delete');
      await phone.pressButton('Cancel');
      await phone.pressButton('Edit');
      await captureState('edit');
      await phone.pressButton('Close');
      await phone.pressButton('Back');
      await phone.pressButton(/^58 mm/);
      await phone.pressButton('Play video');
      await phone.page.getByRole('switch', { name: 'Include location' }).click();
      await captureState('video');
    },
  },
  {
    name: 'save',
    controls: { cameraPermission: 'granted' },
    async run(phone, captureState) {
      await phone.pressButton('Capture Photo');
      await phone.waitForText('Remember where you found it?');
      await captureState('permission');
      await phone.pressButton('Continue');
      await phone.waitForText('within');
      await phone.fillField('Size (optional)', '32');
      await phone.fillField('Note', 'In the shell line below the pier.');
      await captureState('filled');
      await phone.pressButton('Close');
      await captureState('discard');
      await phone.pressButton('Keep editing');
      await phone.fillField('Size (optional)', '12,5,1');
      await phone.pressButton('Save find');
      await captureState('invalid-size');
      await phone.fillField('Size (optional)', '12,5');
      await phone.setControl('storage', 'full');
      await phone.pressButton('Save find');
      await phone.waitForText('out of space');
      await captureState('disk-full');
    },
  },
  {
    name: 'library',
    controls: { locationPermission: 'granted', position: 'no signal' },
    locale: 'en-US',
    async run(phone, captureState) {
      await openCollection(phone);
      await phone.pressButton('Add from photos');
      await captureState('blank');
      await phone.pressButton('Add video');
      await captureState('source-menu');
      await phone.pressButton('Choose from library');
      await phone.pressButton('Use current location');
      await phone.waitForText('No GPS signal');
      await captureState('video-no-signal');
      await phone.pressButton(/^Date and time/);
      await captureState('date-picker');
      await phone.pressButton('Done');
      await phone.setControl('mediaPicker', 'ten samples');
      await addFromLibrary(phone, 'Add photo');
      await phone.fillField('Place', LONG_PLACE_NAME);
      await phone.fillField('Size (optional)', '1 1/4');
      await phone.fillField('Note', LONG_NOTE);
      await phone.getText('the rest were left out').waitFor({ state: 'hidden' });
      await captureState('limits');
      await phone.fillField('Note', LONG_NOTE.slice(0, 500));
      await phone.pressButton('Save find');
      await phone.waitForText('Find saved');
      await captureState('saved');
      await chooseLayout(phone, 'Map');
      await phone.getText('Find saved').waitFor({ state: 'hidden' });
      await captureState('no-pins');
      await chooseLayout(phone, 'List');
      await phone.pressButton(/^1.25 in/);
      await captureState('longest-text');
    },
  },
];
