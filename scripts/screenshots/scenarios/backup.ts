import { zipSync } from 'fflate';
import {
  addZipFiles,
  buildFavourite,
  changeManifest,
  encodeText,
  readFixture,
  removeZipFiles,
} from '../../../test/helpers/backupZips';
import { chooseZip } from '../../preview/chooseZip';
import type { PreviewPhone } from '../../preview/PreviewPhone';
import { runStorageAction } from '../../preview/runStorageAction';
import type { Scenario } from '../Scenario';

const fixture = readFixture();
const incompleteZip = changeManifest(removeZipFiles(fixture, /\.jpg$/), {
  damagedRecordCount: 1,
  favourites: ['a', 'b', 'c'].map(buildFavourite),
});

const REFUSED_ZIPS: [stateName: string, title: string, zip: Uint8Array][] = [
  ['damaged', 'This file is damaged', fixture.slice(0, 1000)],
  ['not-backup', "isn't a Toothline backup", zipSync({ 'notes.txt': encodeText('x') })],
  ['newer-format', 'Update Toothline first', changeManifest(fixture, { version: 2 })],
  ['unsafe-path', "isn't safe to open", addZipFiles(fixture, { '../x': encodeText('x') })],
  ['too-many-finds', 'Too many finds', changeManifest(fixture, { findCount: 100_001 })],
];

async function openScreen(phone: PreviewPhone, rowName: string, ...actionIds: string[]) {
  await phone.openTab('Settings');
  for (const actionId of actionIds) {
    await runStorageAction(phone, actionId);
    await phone.openTab('Settings');
  }
  await phone.pressButton(rowName);
}

export const scenarios: Scenario[] = [
  {
    name: 'backup',
    async run(phone, captureState) {
      await openScreen(phone, 'Back up collection');
      await phone.waitForText('Nothing to back up yet');
      await captureState('empty');
      await phone.pressButton('Back');

      await openScreen(phone, 'Back up collection', 'addSampleFinds', 'loadSampleFavourite');
      await phone.waitForText(/^About \d/);
      await captureState('first');
      await phone.setControl('zipArchiver', 'failure');
      await phone.pressButton('Back up now');
      await phone.waitForText("Couldn't make the backup");
      await captureState('failed');
      await phone.setControl('zipArchiver', 'working');
      await phone.setControl('shareSheet', 'cancelled');
      await phone.pressButton('Try again');
      await phone.waitForText("isn't saved yet");
      await captureState('not-shared');
      await phone.setControl('shareSheet', 'download');
      await phone.pressButton('Save or send');
      await phone.waitForText('Backup shared');
      await captureState('shared');
      await phone.pressButton('Done');

      await phone.pressButton('Back up collection');
      await phone.waitForText('saved or edited since');
      await captureState('current');
      await phone.setControl('zipArchiver', 'stalled');
      await phone.pressButton('Back up now');
      await phone.waitForText('40%');
      await captureState('progress');
      await phone.pressButton('Back');
      await phone.waitForText('Stop the backup?');
      await captureState('stop-prompt');
    },
  },
  {
    name: 'backup-faults',
    async run(phone, captureState) {
      await openScreen(phone, 'Back up collection', 'addManyFinds', 'addDamagedFind', 'loseMedia');
      await phone.waitForText('1 damaged find');
      await captureState('damaged-record');
      await phone.setControl('storage', 'full');
      await phone.pressButton('Back up now');
      await phone.waitForText('Not enough space');
      await captureState('no-space');
      await phone.setControl('storage', 'working');
      await phone.pressButton('Try again');
      await phone.waitForText('Left out');
      await captureState('missing-media');
      await phone.pressButton('Done');

      await phone.openTab('Collection');
      await phone.setControl('storage', 'unreadable');
      await phone.pressButton('Retry');
      await openScreen(phone, 'Back up collection');
      await phone.waitForText('need all of your finds');
      await captureState('not-loaded');
      await phone.setControl('storage', 'slow');
      await phone.pressButton('Retry');
      await phone.waitForText('Opening your collection');
      await captureState('loading');
    },
  },
  {
    name: 'restore',
    async run(phone, captureState) {
      await openScreen(phone, 'Restore from backup');
      await phone.waitForText('Bring your finds back');
      await captureState('introduction');
      await chooseZip(phone, incompleteZip);
      await phone.waitForText('Missing from this backup');
      await captureState('preview-warnings');
      await phone.pressButton('Restore');
      await phone.waitForText('Backup restored');
      await captureState('restored-warnings');
      await phone.pressButton('Back');

      await phone.pressButton('Restore from backup');
      await chooseZip(phone, incompleteZip);
      await phone.waitForText('no finds or favourites to add');
      await captureState('nothing-new');
      await chooseZip(phone, changeManifest(fixture, { favourites: [] }));
      await phone.waitForText('Repaired finds');
      await captureState('preview-repair');
      await phone.setControl('zipArchiver', 'stalled');
      await phone.pressButton('Restore');
      await phone.waitForText('32%');
      await captureState('progress');
      await phone.pressButton('Cancel');
      await phone.waitForText('Restore stopped');
      await captureState('stopped');
    },
  },
  {
    name: 'restore-faults',
    async run(phone, captureState) {
      await openScreen(phone, 'Restore from backup');
      for (const [stateName, title, zip] of REFUSED_ZIPS) {
        await chooseZip(phone, zip);
        await phone.waitForText(title);
        await captureState(stateName);
      }
      await phone.setControl('zipArchiver', 'stalled');
      await chooseZip(phone, fixture);
      await phone.waitForText('Opening your backup');
      await captureState('opening');
    },
  },
];
