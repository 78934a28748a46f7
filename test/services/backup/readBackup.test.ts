import { unzipSync, zipSync } from 'fflate';
import { MAX_JSON_BYTES } from '../../../src/services/backup/backupFormat';
import { BackupPhone } from '../../helpers/BackupPhone';
import {
  addZipFiles,
  buildFavourite,
  changeManifest,
  encodeText,
  prefixZipPaths,
  readFixture,
  readZipJson,
  removeZipFiles,
  replaceZipJson,
} from '../../helpers/backupZips';
import { buildFind } from '../../helpers/storedFinds';

const fixture = readFixture();
const [firstFind, secondFind] = readZipJson(fixture, 'finds-1.json');

async function restoreOnNewPhone(zip: Uint8Array) {
  const phone = await BackupPhone.create();
  await phone.restoreZip(zip, { shouldApplySettings: true });
  return phone;
}

test('the version 1 fixture restores', async () => {
  const phone = await restoreOnNewPhone(fixture);

  const { media, favourites, settings } = phone.takeSnapshot();
  expect(phone.getFinds()).toEqual([firstFind, secondFind]);
  expect(phone.getFinds()[0].note).toBe('Below the pier, in the "shell line" 🦈');
  expect(Object.keys(media)).toHaveLength(5);
  expect(favourites.items).toMatchObject([{ label: 'Folly pier' }]);
  expect(settings).toMatchObject({ units: 'imperial', soundOn: false, sensitivity: 0.7 });
});

describe('a backup that was zipped again', () => {
  const addByteOrderMark = (name: string) => ({
    [name]: Uint8Array.from([0xef, 0xbb, 0xbf, ...unzipSync(fixture)[name]]),
  });
  const finderFiles = {
    'Backup/': new Uint8Array(),
    'Backup/.DS_Store': encodeText('Bud1'),
    '__MACOSX/Backup/._toothline-backup.json': encodeText('resource fork'),
  };

  test.each([
    ['in a wrapping directory', prefixZipPaths(fixture, 'Sauvegarde été (1)/')],
    ['in two wrapping directories', prefixZipPaths(fixture, 'Downloads/Backup/')],
    ['with backslashes', prefixZipPaths(fixture, 'Backup\\')],
    ['with __MACOSX', addZipFiles(prefixZipPaths(fixture, 'Backup/'), finderFiles)],
    ['with a "./" entry', addZipFiles(prefixZipPaths(fixture, './'), { './': new Uint8Array() })],
    ['with a "/" entry', addZipFiles(fixture, { '/': new Uint8Array() })],
    ['with Thumbs.db', addZipFiles(fixture, { 'Thumbs.db': encodeText('cache') })],
    [
      'with byte-order marks',
      addZipFiles(fixture, {
        ...addByteOrderMark('toothline-backup.json'),
        ...addByteOrderMark('finds-1.json'),
      }),
    ],
  ])('%s restores the same collection', async (_name, zip) => {
    const expected = (await restoreOnNewPhone(fixture)).takeSnapshot();

    expect((await restoreOnNewPhone(zip)).takeSnapshot()).toEqual(expected);
  });
});

describe('a refused file', () => {
  const addEntry = (path: string) => addZipFiles(fixture, { [path]: encodeText('x') });

  async function expectRefusal(phone: BackupPhone, zip: Uint8Array, reason: string) {
    const snapshot = phone.takeSnapshot();
    await expect(phone.openZip(zip)).rejects.toMatchObject({ reason });
    expect(phone.takeSnapshot()).toEqual(snapshot);
    expect(phone.listTemporaryFiles()).toEqual([]);
  }

  test.each([
    ['a truncated zip', 'damaged', fixture.slice(0, fixture.length / 2)],
    ['an empty file', 'damaged', new Uint8Array()],
    ['a file that is no zip', 'damaged', encodeText('id,date,latitude,longitude,place,size_mm')],
    ['a manifest that is no JSON', 'damaged', addEntry('toothline-backup.json')],
    ['a missing part', 'damaged', removeZipFiles(fixture, /finds-1/)],
    ['a part with too few finds', 'damaged', replaceZipJson(fixture, 'finds-1.json', [firstFind])],
    ['invalid settings', 'damaged', changeManifest(fixture, { settings: { units: 'cubits' } })],
    ["another app's zip", 'notBackup', zipSync({ 'word/document.xml': encodeText('<w/>') })],
    ['a zip with no entries', 'notBackup', zipSync({})],
    ['another format name', 'notBackup', changeManifest(fixture, { format: 'other' })],
    ['a newer format', 'newerFormat', changeManifest(fixture, { version: 2, findCount: null })],
    ['a parent path', 'unsafePath', addEntry('../escape.txt')],
    ['a nested parent path', 'unsafePath', addEntry('media/../../escape.txt')],
    ['a Windows parent path', 'unsafePath', addEntry('..\\escape.txt')],
    ['an absolute path', 'unsafePath', addEntry('/escape.txt')],
    ['a drive letter', 'unsafePath', addEntry('C:\\escape.txt')],
    ['100,001 finds', 'tooManyFinds', changeManifest(fixture, { findCount: 100_001 })],
  ])('%s gives the reason "%s" and changes nothing', async (_name, reason, zip) => {
    await expectRefusal(await BackupPhone.create([buildFind()]), zip, reason);
  });

  test('more data than the free space gives the reason "noSpace"', async () => {
    const phone = await BackupPhone.create();
    jest.spyOn(phone.services.backupWorkspace, 'getFreeBytes').mockResolvedValue(101e6);
    const zip = addZipFiles(fixture, { 'large.mp4': new Uint8Array(2e6) });

    await expectRefusal(phone, zip, 'noSpace');
  });

  test('a zip that is too large to copy is not imported', async () => {
    const phone = await BackupPhone.create();
    jest.spyOn(phone.services.backupWorkspace, 'getFreeBytes').mockResolvedValue(0);
    const importFile = jest.spyOn(phone.services.backupWorkspace, 'importFile');

    await expectRefusal(phone, fixture, 'noSpace');
    expect(importFile).not.toHaveBeenCalled();
  });

  test.each([
    ['an oversized JSON file', 'damaged', { uncompressedBytes: MAX_JSON_BYTES + 1 }],
    ['an encrypted zip', 'encrypted', { isEncrypted: true }],
  ])('%s gives the reason "%s" without extraction', async (_name, reason, fields) => {
    const phone = await BackupPhone.create();
    const entry = { path: 'toothline-backup.json', uncompressedBytes: 1, isEncrypted: false };
    jest
      .spyOn(phone.services.zipArchiver, 'listEntries')
      .mockResolvedValue([{ ...entry, ...fields }]);
    const extractZip = jest.spyOn(phone.services.zipArchiver, 'extractZip');

    await expectRefusal(phone, fixture, reason);
    expect(extractZip).not.toHaveBeenCalled();
  });
});

describe('an untrusted record', () => {
  const changeMediaPath = (localUri: string) => ({ media: [{ ...secondFind.media[0], localUri }] });

  test.each([
    ['an id with a path', { id: '../persist:entitlement' }],
    ['a media path outside the media directory', changeMediaPath('media/../async-storage/db.jpg')],
    ['a media path of another find', changeMediaPath(firstFind.media[0].localUri)],
    ['a date that cannot be parsed', { updatedAt: '2027-01-03T14:31:00+01' }],
  ])('with %s is counted and skipped', async (_name, fields) => {
    const phone = await BackupPhone.create();
    const zip = replaceZipJson(fixture, 'finds-1.json', [firstFind, { ...secondFind, ...fields }]);

    const { backup } = await phone.openZip(zip);

    expect(backup).toMatchObject({ finds: [firstFind], damagedRecordCount: 1 });
  });

  test.each([
    ['an invalid id', { id: '__proto__' }],
    ['an oversized address', { address: 'x'.repeat(5000) }],
  ])('of a favourite with %s is counted and skipped', async (_name, fields) => {
    const phone = await BackupPhone.create();
    const favourites = [{ ...buildFavourite('a', 0), ...fields }];

    const { backup } = await phone.openZip(changeManifest(fixture, { favourites }));

    expect(backup).toMatchObject({ favourites: [], damagedRecordCount: 1 });
  });

  test('that is listed twice is restored once', async () => {
    const zip = replaceZipJson(fixture, 'finds-1.json', [firstFind, firstFind]);

    expect((await restoreOnNewPhone(zip)).getFinds()).toEqual([firstFind]);
  });
});
