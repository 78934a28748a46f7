import { type Find, MEDIA_DIRECTORY } from '../../src/models/Find';
import { getFindKey, serializeFind } from '../../src/services/finds/findRecords';
import { defineAction } from '../controls/previewControls';
import { previewClock } from '../core/previewClock';
import { previewStorage } from '../core/previewStorage';
import { buildSampleFinds, SAMPLE_COUNT } from './buildSampleFinds';
import { previewFileStore, writeDocuments } from './previewFileStore';
import { getSampleMedia, SAMPLE_POSTER_URL } from './sampleMedia';

function listSampleFiles(find: Find, findIndex: number): [path: string, url: string][] {
  return find.media.flatMap(({ type, order, localUri, thumbnailUri }): [string, string][] => {
    const { uri } = getSampleMedia(type, findIndex + order);
    const original: [string, string] = [localUri, uri];
    const thumbnailUrl = type === 'photo' ? uri : SAMPLE_POSTER_URL;
    return thumbnailUri === null ? [original] : [original, [thumbnailUri, thumbnailUrl]];
  });
}

async function storeSampleFinds(count: number): Promise<void> {
  const finds = buildSampleFinds(count, previewClock.getNowMs());
  await writeDocuments(finds.flatMap(listSampleFiles));
  const records = finds.map(find => [getFindKey(find.id), serializeFind(find)]);
  await previewStorage.setMany(Object.fromEntries(records));
}

/** The app reads the collection at launch, so each action ends with a reload. */
function defineStorageAction(id: string, label: string, changeStorage: () => Promise<void>): void {
  defineAction({
    id,
    group: 'Collection',
    label,
    async run() {
      await changeStorage();
      // After this action has resolved for its caller.
      setTimeout(() => window.location.reload());
    },
  });
}

export function defineSampleActions(): void {
  defineStorageAction('addSampleFinds', `Add ${SAMPLE_COUNT} sample finds`, () =>
    storeSampleFinds(SAMPLE_COUNT),
  );
  defineStorageAction('addManyFinds', 'Add 5,000 sample finds', () => storeSampleFinds(5000));
  defineStorageAction('addDamagedFind', 'Add a damaged record', () =>
    previewStorage.setItem(getFindKey('damaged'), '{"version":1,"find":{"id":"dam'),
  );
  defineStorageAction('loseMedia', 'Lose all media files', () =>
    previewFileStore.deletePath(MEDIA_DIRECTORY),
  );
}
