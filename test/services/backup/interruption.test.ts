import { listMediaPaths } from '../../../src/models/Find';
import { createFakeServices } from '../../fakes/createFakeServices';
import { BackupPhone } from '../../helpers/BackupPhone';
import { buildFind } from '../../helpers/storedFinds';

/** More than one batch. */
const backupFinds = Array.from({ length: 260 }, (_, index) => buildFind({ id: `backup-${index}` }));
const replacedFind = buildFind({ id: 'backup-0', updatedAt: '2026-01-01T00:00:00.000Z' });
const phoneFinds = [replacedFind, buildFind({ id: 'only-on-phone' })];

let zip: Uint8Array;
let completedSnapshot: ReturnType<BackupPhone['takeSnapshot']>;

beforeAll(async () => {
  zip = await (await BackupPhone.create(backupFinds)).createZip();
  const phone = await BackupPhone.create(phoneFinds);
  await phone.restoreZip(zip);
  completedSnapshot = phone.takeSnapshot();
});

/** No find is lost or damaged, and the media files are exactly those that the finds list. */
function expectWholeCollection(phone: BackupPhone) {
  const finds = phone.getFinds();
  const listedPaths = listMediaPaths(finds.flatMap(find => find.media));
  expect(finds.map(find => find.id)).toEqual(expect.arrayContaining(['backup-0', 'only-on-phone']));
  expect(phone.store.getState().finds.unreadableIds).toEqual([]);
  expect([...phone.services.files.documents.keys()].sort()).toEqual(listedPaths.sort());
}

/** Restores, and copies the disk at many moments, as a crash would leave it. */
async function captureCrashStates() {
  const phone = await BackupPhone.create(phoneFinds);
  const { storage, files } = phone.services;
  const states: ReturnType<typeof createFakeServices>[] = [];
  function captureState() {
    const services = createFakeServices();
    storage.values.forEach((value, key) => services.storage.values.set(key, value));
    files.documents.forEach((bytes, path) => services.files.documents.set(path, bytes));
    states.push(services);
  }
  // Every 50th write, and every deletion.
  let writeCount = 0;
  for (const map of [storage.values, files.documents]) {
    jest.spyOn(map, 'set').mockImplementation((key, value) => {
      Map.prototype.set.call(map, key, value);
      if (writeCount++ % 50 === 0) {
        captureState();
      }
      return map;
    });
    jest.spyOn(map, 'delete').mockImplementation(key => {
      const wasDeleted = Map.prototype.delete.call(map, key);
      captureState();
      return wasDeleted;
    });
  }
  await phone.restoreZip(zip);
  return states;
}

test('a crash during a restore leaves the collection whole', async () => {
  const states = await captureCrashStates();

  expect(states.length).toBeGreaterThan(15);
  for (const services of states) {
    expectWholeCollection(await BackupPhone.launch(services));
  }
});

test('restoring again after a crash completes the restore', async () => {
  for (const services of await captureCrashStates()) {
    const phone = await BackupPhone.launch(services);

    await phone.restoreZip(zip);

    expect(phone.takeSnapshot()).toEqual(completedSnapshot);
  }
});

test('a failed write leaves the collection whole, with no temporary file', async () => {
  const phone = await BackupPhone.create(phoneFinds);
  jest.spyOn(phone.services.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(phone.restoreZip(zip)).rejects.toThrow('SQLITE_FULL');

  expectWholeCollection(phone);
  expect(phone.listTemporaryFiles()).toEqual([]);
});

test('a media file that fails to extract changes nothing', async () => {
  const phone = await BackupPhone.create(phoneFinds);
  const snapshot = phone.takeSnapshot();
  const { zipArchiver } = phone.services;
  const { extractZip } = zipArchiver;
  zipArchiver.extractZip = (zipPath, directory, options) =>
    options.entryPaths
      ? extractZip(zipPath, directory, options)
      : Promise.reject(new Error('crc verification failed'));

  await expect(phone.restoreZip(zip)).rejects.toMatchObject({ reason: 'damaged' });

  expect(phone.takeSnapshot()).toEqual(snapshot);
});

test('cancelling between two batches leaves the collection whole', async () => {
  const phone = await BackupPhone.create(phoneFinds);
  const controller = new AbortController();
  phone.store.subscribe(() => controller.abort());

  const result = phone.restoreZip(zip, { signal: controller.signal });

  await expect(result).rejects.toMatchObject({ reason: 'cancelled' });
  expect(phone.getFinds()).toHaveLength(251);
  expectWholeCollection(phone);
});
