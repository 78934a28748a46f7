import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { MAX_MEDIA_COUNT } from '../../src/models/Find';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { offerZip } from '../helpers/BackupPhone';
import {
  addZipFiles,
  buildFavourite,
  changeManifest,
  encodeText,
  readFixture,
  readZipJson,
  removeZipFiles,
} from '../helpers/backupZips';
import {
  finishTransitions,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../helpers/renderApp';
import { buildFind, storeFinds } from '../helpers/storedFinds';
import type { StoredSlices } from '../helpers/storedSlices';

const fixture = readFixture();
let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function chooseZip(zip: Uint8Array | null, stored?: StoredSlices) {
  await renderApp({ services, stored });
  if (zip !== null) {
    offerZip(services, zip);
  }
  await openTab('Settings');
  await pressButton('Restore from backup');
  await pressButton('Choose file');
}

const countStoredFinds = () =>
  [...services.storage.values.keys()].filter(key => key.startsWith('find:')).length;

test('dismissing the picker returns to the introduction', async () => {
  await chooseZip(null);

  expect(screen.getByText('Bring your finds back')).toBeVisible();
});

test('the preview shows what the backup holds, and changes nothing', async () => {
  await chooseZip(fixture);

  expect(screen.getByText(/^Jan 5, 2027, 1:20\sPM$/)).toBeVisible();
  expect(screen.getByText('3 photos and videos 1 favourite beach')).toBeVisible();
  expect(screen.getByLabelText('New finds: 2')).toBeVisible();
  expect(countStoredFinds()).toBe(0);
});

test('restored finds appear in the Collection', async () => {
  await chooseZip(fixture);

  await pressButton('Restore');
  await pressButton('View collection');

  expect(await screen.findByText('Folly Beach, SC')).toBeVisible();
});

test.each([
  ['on', true, 'imperial'],
  ['off', false, 'metric'],
])('with the settings switch %s, the units follow', async (_name, isSwitchOn, expectedUnits) => {
  await chooseZip(fixture);
  if (isSwitchOn) {
    await pressControl('switch', 'Restore settings too');
  }

  await pressButton('Restore');
  await finishTransitions();

  expect(services.storage.values.get('persist:settings')).toContain(expectedUnits);
});

test('a backup with nothing new disables Restore', async () => {
  await chooseZip(fixture);
  await pressButton('Restore');
  await pressButton('Back');
  await finishTransitions();

  offerZip(services, fixture);
  await pressButton('Restore from backup');
  await pressButton('Choose file');

  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('missing media are reported after the restore', async () => {
  await chooseZip(removeZipFiles(fixture, /\.jpg$/));

  await pressButton('Restore');

  expect(screen.getByText('Backup restored')).toBeVisible();
  expect(screen.getByText(/Missing from this backup: 2 photos and videos/)).toBeVisible();
});

test("the preview says how many of the phone's photos a restore removes", async () => {
  const [{ id, media }] = readZipJson(fixture, 'finds-1.json');
  const mediaTypes = Array(MAX_MEDIA_COUNT + 1 - media.length).fill('photo');
  storeFinds(services, [buildFind({ id, updatedAt: '2026-01-01T00:00:00.000Z' }, mediaTypes)]);

  await chooseZip(fixture);

  expect(screen.getByText(/Restoring removes 1 photo or video/)).toBeVisible();
});

test('the preview says which favourites will be read-only', async () => {
  await chooseZip(fixture, { favourites: { items: [buildFavourite('mine', 0)] } });

  expect(screen.getByText(/1 favourite over your plan's limit/)).toBeVisible();
});

test.each([
  ['This file is damaged', fixture.slice(0, 1000)],
  ["This isn't a Toothline backup", zipSync({ 'notes.txt': encodeText('x') })],
  ['Update Toothline first', changeManifest(fixture, { version: 2 })],
  ["This zip isn't safe to open", addZipFiles(fixture, { '../x': encodeText('x') })],
  ['Too many finds', changeManifest(fixture, { findCount: 100_001 })],
])('a refused file shows "%s"', async (title, zip) => {
  await chooseZip(zip);

  expect(screen.getByText(title)).toBeVisible();
});

test('a full disk during the restore is named', async () => {
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('database or disk is full'));
  await chooseZip(fixture);

  await pressButton('Restore');

  expect(screen.getByText('Not enough space')).toBeVisible();
});

test('Cancel during extraction restores nothing', async () => {
  await chooseZip(fixture);
  services.zipArchiver.extractZip = (_zipPath, _directory, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  await pressButton('Restore');
  await finishTransitions();

  await pressButton('Cancel');

  expect(screen.getByText('Bring your finds back')).toBeVisible();
  expect(countStoredFinds()).toBe(0);
});

test('leaving the preview deletes the copy of the zip', async () => {
  await chooseZip(fixture);

  await pressButton('Back');
  await finishTransitions();

  expect(services.backupWorkspace.files.size).toBe(0);
});
