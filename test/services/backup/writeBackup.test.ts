import { unzipSync } from 'fflate';
import { listMediaPaths } from '../../../src/models/Find';
import { DEFAULT_SETTINGS } from '../../../src/models/Settings';
import { getBaseName } from '../../../src/services/backup/backupFormat';
import { buildFindsCsv } from '../../../src/services/export/buildFindsCsv';
import { createBackup } from '../../../src/store/backup/backupThunks';
import { findsLoaded } from '../../../src/store/finds/findsSlice';
import { deleteFind } from '../../../src/store/finds/findsThunks';
import { BackupPhone, createTaskOptions } from '../../helpers/BackupPhone';
import { buildFavourite, encodeText, readZipJson } from '../../helpers/backupZips';
import { buildFind } from '../../helpers/storedFinds';

const find = buildFind({}, ['photo', 'video']);

test('the zip holds the manifest, the finds, the CSV and every media file', async () => {
  const phone = await BackupPhone.create([find]);

  const names = Object.keys(unzipSync(await phone.createZip()));

  const mediaNames = listMediaPaths(find.media).map(getBaseName);
  expect(names).toEqual(['toothline-backup.json', 'finds-1.json', 'finds.csv', ...mediaNames]);
});

test('the manifest holds favourites and settings, and no entitlement or ad log', async () => {
  const favourite = buildFavourite('a', 0);
  const phone = await BackupPhone.create([find], {
    entitlement: { subscriptionActive: true },
    favourites: { items: [favourite] },
  });

  expect(readZipJson(await phone.createZip(), 'toothline-backup.json')).toEqual({
    format: 'toothline-backup',
    version: 1,
    createdAt: expect.any(String),
    findCount: 1,
    damagedRecordCount: 0,
    favourites: [favourite],
    settings: DEFAULT_SETTINGS,
  });
});

test("the CSV is the Collection's export, in the chosen units", async () => {
  const phone = await BackupPhone.create([find], { settings: { units: 'imperial' } });

  const csv = unzipSync(await phone.createZip())['finds.csv'];

  expect([...csv]).toEqual([...encodeText(buildFindsCsv([find], 'imperial'))]);
});

test('finds are split into parts of 1,000', async () => {
  const phone = await BackupPhone.create(Array.from({ length: 1001 }, () => buildFind({}, [])));

  const zip = await phone.createZip();

  expect(readZipJson(zip, 'finds-1.json')).toHaveLength(1000);
  expect(readZipJson(zip, 'finds-2.json')).toHaveLength(1);
});

test('finds that the store has not loaded are included', async () => {
  const phone = await BackupPhone.create([find]);
  phone.store.dispatch(findsLoaded({ finds: [], unreadableIds: [] }));

  expect(readZipJson(await phone.createZip(), 'finds-1.json')).toEqual([find]);
});

test('a failed read of the collection fails the backup', async () => {
  const phone = await BackupPhone.create([find]);
  jest.spyOn(phone.services.storage, 'getMany').mockRejectedValue(new Error('read failed'));

  await expect(phone.createZip()).rejects.toThrow('read failed');
});

test("a damaged record's text and media are kept in the zip", async () => {
  const phone = await BackupPhone.create([find]);
  phone.services.storage.values.set(`find:${find.id}`, '{"version":1,"fi');

  const zip = await phone.createZip();

  expect(readZipJson(zip, 'damaged-records.json')).toEqual([
    { id: find.id, text: '{"version":1,"fi' },
  ]);
  expect(Object.keys(unzipSync(zip))).toContain(getBaseName(find.media[0].localUri));
});

test('media that the phone has lost are counted', async () => {
  const phone = await BackupPhone.create([find]);
  phone.services.files.documents.delete(find.media[1].localUri);

  const backup = await phone.store.dispatch(createBackup(createTaskOptions()));

  expect(backup.missingMediaCount).toBe(1);
});

test('a find that is deleted during zipping is complete in the zip', async () => {
  const phone = await BackupPhone.create([find]);
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => phone.store.dispatch(deleteFind(find.id)));

  const zip = await phone.createZip({ ...createTaskOptions(), onProgress });

  expect(Object.keys(unzipSync(zip))).toContain(getBaseName(find.media[1].localUri));
});

test('too little free space is reported with the shortfall, before any file is written', async () => {
  const phone = await BackupPhone.create([find]);
  const { backupWorkspace } = phone.services;
  jest.spyOn(backupWorkspace, 'getMediaBytes').mockResolvedValue(12e9);
  const writeText = jest.spyOn(backupWorkspace, 'writeText');

  await expect(phone.createZip()).rejects.toMatchObject({
    reason: 'noSpace',
    shortfallBytes: 2.1e9,
  });
  expect(writeText).not.toHaveBeenCalled();
});

test('cancelling leaves no temporary file', async () => {
  const phone = await BackupPhone.create([find]);
  const controller = new AbortController();

  const result = phone.createZip({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ reason: 'cancelled' });
  expect(phone.listTemporaryFiles()).toEqual([]);
});

test('a new backup deletes the previous zip', async () => {
  const phone = await BackupPhone.create([find]);

  await phone.createZip();
  await phone.createZip();

  expect(phone.listTemporaryFiles().filter(path => path.endsWith('.zip'))).toHaveLength(1);
});
