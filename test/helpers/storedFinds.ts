import type { CapturedMedia } from '../../src/models/CapturedMedia';
import { type Find, listMediaPaths, type Media } from '../../src/models/Find';
import { describeNewMedia } from '../../src/services/finds/findFiles';
import { getFindKey, serializeFind } from '../../src/services/finds/findRecords';
import { createId } from '../../src/utils/createId';
import type { FakeFileStore } from '../fakes/FakeFileStore';
import type { FakeStorage } from '../fakes/FakeStorage';

export function buildCapture(type: Media['type'] = 'photo', durationSec = 12): CapturedMedia {
  const isPhoto = type === 'photo';
  return {
    type,
    uri: `file:///tmp/${createId()}.${isPhoto ? 'jpg' : 'mp4'}`,
    width: 3024,
    height: 4032,
    durationSec: isPhoto ? null : durationSec,
  };
}

/** A valid find at Folly Beach with one media item per entry of `mediaTypes`. */
export function buildFind(
  fields: Partial<Find> = {},
  mediaTypes: Media['type'][] = ['photo'],
): Find {
  const id = fields.id ?? createId();
  return {
    id,
    createdAt: '2027-01-03T14:30:00.000Z',
    lat: 32.6542,
    lng: -79.9391,
    placeName: 'Folly Beach, SC',
    sizeMm: 32,
    note: '',
    detectionConfidence: 0.91,
    updatedAt: '2027-01-03T14:31:00.000Z',
    media: mediaTypes.map((type, order) => describeNewMedia(id, buildCapture(type), order)),
    ...fields,
  };
}

/** Stores the records and files of `finds`, as an earlier launch would have. */
export function storeFinds(
  services: { storage: FakeStorage; files: FakeFileStore },
  finds: Find[],
) {
  for (const find of finds) {
    services.storage.values.set(getFindKey(find.id), serializeFind(find));
    for (const path of listMediaPaths(find.media)) {
      services.files.documents.set(path, `bytes of ${path}`);
    }
  }
}
