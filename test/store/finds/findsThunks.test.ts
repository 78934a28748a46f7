import { type Find, listMediaPaths } from '../../../src/models/Find';
import { shareFindsCsv } from '../../../src/services/export/shareFindsCsv';
import { getFindKey, serializeFind } from '../../../src/services/finds/findRecords';
import { selectFinds, selectFindsStatus } from '../../../src/store/finds/findsSlice';
import {
  deleteAllFinds,
  importFinds,
  loadFinds,
  saveFind,
} from '../../../src/store/finds/findsThunks';
import { createFakeServices } from '../../fakes/createFakeServices';
import versionOne from '../../fixtures/finds/version-1.json';
import { openFindsStore } from '../../helpers/openFindsStore';
import { buildCapture, buildFind, storeFinds } from '../../helpers/storedFinds';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

function createServicesWith(finds: Find[]) {
  const services = createFakeServices();
  storeFinds(services, finds);
  return services;
}

const buildDraft = (fields?: Partial<Find>) => ({ ...buildFind(fields), media: [buildCapture()] });

describe('loadFinds', () => {
  test('loads format version 1 with every field and file intact', async () => {
    const services = createFakeServices();
    await services.storage.setMany(versionOne.records);
    versionOne.files.forEach(path => services.files.documents.set(path, 'bytes'));

    const store = await openFindsStore(services);

    const expectedFinds = Object.values(versionOne.records).map(record => JSON.parse(record).find);
    expect(selectFinds(store.getState())).toEqual(expectedFinds);
    expect([...services.files.documents.keys()]).toEqual(versionOne.files);
  });

  test('loads 5,000 finds with full notes from storage that rejects reads above 2 MB', async () => {
    const note = '歯'.repeat(500);
    const services = createServicesWith(Array.from({ length: 5000 }, () => buildFind({ note })));
    const readValues = services.storage.getMany.bind(services.storage);
    services.storage.getMany = async keys => {
      const values = await readValues(keys);
      if (Buffer.byteLength(Object.values(values).join()) > ANDROID_ROW_LIMIT_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return values;
    };

    const store = await openFindsStore(services);

    expect(selectFinds(store.getState())).toHaveLength(5000);
  });

  test.each(['getAllKeys', 'getMany'] as const)('changes nothing when %s rejects', async method => {
    const services = createServicesWith([buildFind()]);
    jest.spyOn(services.storage, method).mockRejectedValue(new Error('disk I/O error'));

    const store = await openFindsStore(services);

    expect(selectFindsStatus(store.getState())).toBe('failed');
    expect([services.storage.values.size, services.files.documents.size]).toEqual([1, 2]);
  });

  test.each([
    ['invalid JSON', (record: string) => record.slice(0, 40)],
    ['a newer format', (record: string) => record.replace('"version":1', '"version":2')],
    ['an invalid field', (record: string) => record.replace('"sizeMm":32', '"sizeMm":"32"')],
    ['a path outside media/', (record: string) => record.replace('media/', 'media/../')],
    ["another find's file", (record: string) => record.replace('media/', 'media/other')],
  ])('keeps a record with %s, and its media', async (_name, damageRecord) => {
    const [damaged, intact] = [buildFind(), buildFind()];
    const services = createServicesWith([damaged, intact]);
    const damagedRecord = damageRecord(serializeFind(damaged));
    services.storage.values.set(getFindKey(damaged.id), damagedRecord);

    const store = await openFindsStore(services);

    expect(store.getState().finds).toMatchObject({ finds: [intact], unreadableIds: [damaged.id] });
    expect(services.storage.values.get(getFindKey(damaged.id))).toBe(damagedRecord);
    expect(services.files.documents.size).toBe(4);
  });

  test('deletes files that no record lists', async () => {
    const find = buildFind();
    const services = createServicesWith([find]);
    services.files.documents.set(`media/${find.id}_removed.jpg`, 'bytes');
    services.files.documents.set('media/unsaved_photo.jpg', 'bytes');

    await openFindsStore(services);

    expect([...services.files.documents.keys()]).toEqual(listMediaPaths(find.media));
  });

  test('keeps the media of a lost database, also after a new find is saved', async () => {
    const services = createServicesWith([buildFind(), buildFind()]);
    services.storage.values.clear();
    const store = await openFindsStore(services);

    await store.dispatch(saveFind(buildDraft()));
    await store.dispatch(loadFinds());

    expect(services.files.documents.size).toBe(6);
  });

  test('keeps the records of finds whose media are gone', async () => {
    const find = buildFind();
    const services = createServicesWith([find]);
    services.files.documents.clear();

    const store = await openFindsStore(services);

    expect(selectFinds(store.getState())).toEqual([find]);
  });
});

describe('saveFind', () => {
  test('after a failed load leaves the other finds intact', async () => {
    const services = createServicesWith([buildFind()]);
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
    const store = await openFindsStore(services);

    await store.dispatch(saveFind(buildDraft()));
    await store.dispatch(loadFinds());

    expect(selectFinds(store.getState())).toHaveLength(2);
    expect(services.files.documents.size).toBe(4);
  });

  test('keeps a photo that cannot be decoded, without a thumbnail', async () => {
    const services = createFakeServices();
    services.stillEncoder.encodeStill.mockRejectedValue(new Error('decode failed'));
    const store = await openFindsStore(services);

    await store.dispatch(saveFind(buildDraft()));

    expect(selectFinds(store.getState())).toMatchObject([{ media: [{ thumbnailUri: null }] }]);
  });

  test('increases updatedAt even if the clock was moved back', async () => {
    const find = buildFind({ updatedAt: '2999-01-01T00:00:00.000Z' });
    const store = await openFindsStore(createServicesWith([find]));

    await store.dispatch(saveFind(find));

    expect(selectFinds(store.getState())[0].updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  test('rejects an invalid find without quoting its values', async () => {
    const store = await openFindsStore(createFakeServices());

    await expect(store.dispatch(saveFind(buildDraft({ lat: 132.6542 })))).rejects.toThrow(
      new Error('Find has an invalid field "lat"'),
    );
  });
});

describe('importFinds', () => {
  test('keeps its files when a load starts before its records are written', async () => {
    const find = buildFind();
    const services = createFakeServices();
    const store = await openFindsStore(services);
    let load = Promise.resolve();

    await store.dispatch(
      importFinds([find], async () => {
        listMediaPaths(find.media).forEach(path => services.files.documents.set(path, 'bytes'));
        load = store.dispatch(loadFinds());
        await new Promise(resolve => setImmediate(resolve));
      }),
    );
    await load;

    expect(services.files.documents.size).toBe(2);
  });

  test('leaves no files after an interruption and a restart', async () => {
    const finds = [buildFind(), buildFind()];
    const services = createFakeServices();
    const store = await openFindsStore(services);
    const paths = listMediaPaths(finds.flatMap(find => find.media));
    const interruptedImport = importFinds(finds, async () => {
      paths.forEach(path => services.files.documents.set(path, 'bytes'));
      throw new Error('interrupted');
    });
    await expect(store.dispatch(interruptedImport)).rejects.toThrow('interrupted');

    await openFindsStore(services);

    expect(services.files.documents.size).toBe(0);
  });

  test('deletes the files that a replaced find no longer lists', async () => {
    const find = buildFind({}, ['photo', 'video']);
    const services = createServicesWith([find]);
    const store = await openFindsStore(services);
    const media = find.media.slice(0, 1);

    await store.dispatch(importFinds([{ ...find, media }], async () => {}));

    expect([...services.files.documents.keys()]).toEqual(listMediaPaths(media));
  });
});

describe('deleteAllFinds', () => {
  test('deletes every record and file, and no other key', async () => {
    const services = createServicesWith([buildFind(), buildFind()]);
    await services.storage.setMany({ [getFindKey('damaged')]: '{', 'persist:settings': '{}' });
    const store = await openFindsStore(services);

    await store.dispatch(deleteAllFinds());

    expect(await services.storage.getAllKeys()).toEqual(['persist:settings']);
    expect(services.files.documents.size).toBe(0);
  });

  test('deletes an earlier export', async () => {
    const finds = [buildFind()];
    const services = createServicesWith(finds);
    const store = await openFindsStore(services);
    await shareFindsCsv(services, finds, 'metric');

    await store.dispatch(deleteAllFinds());

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  test('leaves no media after an interruption and a restart', async () => {
    const services = createServicesWith([buildFind(), buildFind()]);
    jest.spyOn(services.files, 'deletePath').mockReturnValueOnce(new Promise(() => {}));
    (await openFindsStore(services)).dispatch(deleteAllFinds());
    await new Promise(resolve => setImmediate(resolve));

    // A new storage object has its own lock, as a new process does.
    await openFindsStore({ ...services, storage: Object.create(services.storage) });

    expect(services.files.documents.size).toBe(0);
  });

  test('rejects and keeps the media when the records cannot be removed', async () => {
    const services = createServicesWith([buildFind()]);
    jest.spyOn(services.storage, 'removeMany').mockRejectedValue(new Error('disk I/O error'));
    const store = await openFindsStore(services);

    await expect(store.dispatch(deleteAllFinds())).rejects.toThrow('disk I/O error');

    expect(services.files.documents.size).toBe(2);
  });
});
