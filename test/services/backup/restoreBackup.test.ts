import { type Find, listMediaPaths, MAX_MEDIA_COUNT } from '../../../src/models/Find';
import { DEFAULT_SETTINGS } from '../../../src/models/Settings';
import { restoreBackup } from '../../../src/store/backup/restoreThunks';
import { selectEditableFavourites } from '../../../src/store/favourites/favouritesSlice';
import { findsLoadFailed } from '../../../src/store/finds/findsSlice';
import { saveFind } from '../../../src/store/finds/findsThunks';
import { BackupPhone, createTaskOptions } from '../../helpers/BackupPhone';
import { buildFavourite, readFixture, removeZipFiles } from '../../helpers/backupZips';
import { buildFind } from '../../helpers/storedFinds';
import type { StoredSlices } from '../../helpers/storedSlices';

const older = buildFind({ id: 'a', note: 'older', updatedAt: '2027-01-03T00:00:00.000Z' });
const newer = buildFind({ id: 'a', note: 'newer', updatedAt: '2027-01-04T00:00:00.000Z' });

async function createZip(finds: Find[], slices?: StoredSlices) {
  return (await BackupPhone.create(finds, slices)).createZip();
}

function listDocuments(phone: BackupPhone) {
  return [...phone.services.files.documents.keys()];
}

describe('finds', () => {
  test('a find that only the phone has is kept', async () => {
    const phoneFind = buildFind({ id: 'b' });
    const phone = await BackupPhone.create([phoneFind]);

    await phone.restoreZip(await createZip([older]));

    expect(phone.getFinds()).toEqual([older, phoneFind]);
  });

  test('a newer version on the phone is kept with its media', async () => {
    const phone = await BackupPhone.create([newer]);

    await phone.restoreZip(await createZip([older]));

    expect(phone.getFinds()).toEqual([newer]);
    expect(listDocuments(phone)).toEqual(listMediaPaths(newer.media));
  });

  test("a newer version in the backup is restored, with the phone's media after its own", async () => {
    const phone = await BackupPhone.create([older]);

    await phone.restoreZip(await createZip([newer]));

    const media = [newer.media[0], { ...older.media[0], order: 1 }];
    expect(phone.getFinds()).toEqual([{ ...newer, media }]);
    expect(listDocuments(phone).sort()).toEqual(listMediaPaths(media).sort());
  });

  test('updatedAt is compared as an instant, not as text', async () => {
    const phone = await BackupPhone.create([newer]);
    const olderInstant = { ...older, updatedAt: '2027-01-04T05:00:00.000+09:00' };

    await phone.restoreZip(await createZip([olderInstant]));

    expect(phone.getFinds()).toEqual([newer]);
  });

  test('an edit that is made after the preview is kept', async () => {
    const phone = await BackupPhone.create([older]);
    jest.spyOn(phone.services.clock, 'getNowMs').mockReturnValue(Date.parse('2027-02-01'));
    const { backup } = await phone.openZip(await createZip([newer]));
    await phone.store.dispatch(saveFind({ ...older, note: 'edited' }));

    await phone.store.dispatch(
      restoreBackup(backup, { ...createTaskOptions(), shouldApplySettings: false }),
    );

    expect(phone.getFinds()).toMatchObject([{ note: 'edited' }]);
  });

  test('a collection that has not loaded refuses the restore', async () => {
    const phone = await BackupPhone.create([newer]);
    phone.store.dispatch(findsLoadFailed());

    await expect(phone.restoreZip(await createZip([older]))).rejects.toThrow('expected "ready"');
  });

  test('restoring twice changes nothing', async () => {
    const phone = await BackupPhone.create();
    await phone.restoreZip(readFixture());
    const snapshot = phone.takeSnapshot();

    const plan = await phone.restoreZip(readFixture());

    expect(plan).toMatchObject({ findChanges: [], newFavourites: [] });
    expect(phone.takeSnapshot()).toEqual(snapshot);
  });

  test('a restore leaves no temporary file', async () => {
    const phone = await BackupPhone.create();

    await phone.restoreZip(readFixture());

    expect(phone.listTemporaryFiles()).toEqual([]);
  });
});

describe('repairs', () => {
  test('a damaged record is replaced', async () => {
    const { services } = await BackupPhone.create([older]);
    services.storage.values.set('find:a', '{"version":1,"fi');
    const phone = await BackupPhone.launch(services);

    const plan = await phone.restoreZip(await createZip([older]));

    expect(plan.findChanges).toMatchObject([{ kind: 'repair' }]);
    expect(phone.store.getState().finds).toMatchObject({ finds: [older], unreadableIds: [] });
  });

  test('a lost file returns to a find that was edited after the backup', async () => {
    const phone = await BackupPhone.create([{ ...newer, media: older.media }]);
    const expected = phone.takeSnapshot();
    phone.services.files.documents.delete(older.media[0].localUri);

    await phone.restoreZip(await createZip([older]));

    expect(phone.takeSnapshot()).toEqual(expected);
  });
});

describe('missing media', () => {
  const zipWithoutPhotos = removeZipFiles(readFixture(), /\.jpg$/);

  test('are counted, and their finds are restored', async () => {
    const phone = await BackupPhone.create();

    const plan = await phone.restoreZip(zipWithoutPhotos);

    expect(plan.missingMediaCount).toBe(2);
    expect(phone.getFinds()).toHaveLength(2);
  });

  test('are not counted when the phone has them', async () => {
    const phone = await BackupPhone.create();
    await phone.restoreZip(readFixture());

    expect((await phone.restoreZip(zipWithoutPhotos)).missingMediaCount).toBe(0);
  });
});

describe('a newer version whose media are not in the zip', () => {
  const createZipWithoutMedia = async (find: Find) =>
    removeZipFiles(await createZip([find]), /\.jpg$/);

  test("is restored with the phone's media first", async () => {
    const phone = await BackupPhone.create([older]);

    await phone.restoreZip(await createZipWithoutMedia(newer));

    const media = [older.media[0], { ...newer.media[0], order: 1 }];
    expect(phone.getFinds()).toEqual([{ ...newer, media }]);
    expect(listDocuments(phone)).toEqual(listMediaPaths(older.media));
  });

  test('keeps the files that both versions list', async () => {
    const phone = await BackupPhone.create([older]);

    await phone.restoreZip(await createZipWithoutMedia({ ...newer, media: older.media }));

    expect(listDocuments(phone)).toEqual(listMediaPaths(older.media));
  });

  test('drops the missing references when the media limit is reached', async () => {
    const { media } = buildFind({ id: 'a' }, Array(MAX_MEDIA_COUNT).fill('photo'));
    const phone = await BackupPhone.create([{ ...older, media }]);

    await phone.restoreZip(await createZipWithoutMedia(newer));

    expect(phone.getFinds()).toEqual([{ ...newer, media }]);
  });
});

describe("the plan counts the phone's media", () => {
  test('that exceed the limit of a merged find', async () => {
    const { media } = buildFind({ id: 'a' }, Array(MAX_MEDIA_COUNT).fill('photo'));
    const phone = await BackupPhone.create([{ ...older, media }, buildFind({ id: 'b' })]);

    const { plan } = await phone.openZip(await createZip([newer]));

    expect(plan.removedMediaCount).toBe(1);
  });

  test('that only a damaged record listed', async () => {
    const { services } = await BackupPhone.create([newer]);
    services.storage.values.set('find:a', '{');
    const phone = await BackupPhone.launch(services);

    const { plan } = await phone.openZip(await createZip([older]));

    expect(plan.removedMediaCount).toBe(1);
  });
});

describe('favourites', () => {
  const phoneFavourite = buildFavourite('mine', 5);
  const items = [buildFavourite('first', 0), buildFavourite('second', 1)];

  test('new ones follow the existing ones, in their own order', async () => {
    const phone = await BackupPhone.create([], { favourites: { items: [phoneFavourite] } });

    await phone.restoreZip(await createZip([], { favourites: { items } }));

    const ids = phone.store.getState().favourites.items.map(favourite => favourite.id);
    expect(ids).toEqual(['mine', 'first', 'second']);
  });

  test('one with a known id is left as it is', async () => {
    const phone = await BackupPhone.create([], { favourites: { items: [phoneFavourite] } });
    const renamed = { ...phoneFavourite, label: 'Old name' };

    await phone.restoreZip(await createZip([], { favourites: { items: [renamed] } }));

    expect(phone.store.getState().favourites.items).toEqual([phoneFavourite]);
  });

  test.each([
    ['a free user', false, 1],
    ['a subscriber', true, 3],
  ])('for %s, those beyond the limit are read-only', async (_name, subscriptionActive, limit) => {
    const phone = await BackupPhone.create([], {
      entitlement: { subscriptionActive },
      favourites: { items: [phoneFavourite] },
    });

    const plan = await phone.restoreZip(await createZip([], { favourites: { items } }));

    expect(selectEditableFavourites(phone.store.getState())).toHaveLength(limit);
    expect(plan.readOnlyFavouriteCount).toBe(3 - limit);
  });
});

test('settings are not applied by default', async () => {
  const phone = await BackupPhone.create();

  await phone.restoreZip(readFixture());

  expect(phone.store.getState().settings).toMatchObject(DEFAULT_SETTINGS);
});
