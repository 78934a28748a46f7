import type { CapturedMedia } from '../../models/CapturedMedia';
import { getMediaPathPrefix, listMediaPaths, type Media, MEDIA_DIRECTORY } from '../../models/Find';
import { createId } from '../../utils/createId';
import type { Services } from '../Services';
import { readBatchIds, type StoredFinds } from './findRecords';

export type FileServices = Pick<Services, 'files' | 'stillEncoder'>;

/** A video's thumbnail is also its poster and its shared picture, so it is larger. */
const THUMBNAIL_SIDES_PX = { photo: 360, video: 1080 };
const DEFAULT_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

/** Chooses new, unused paths for `source`. It creates no file. */
export function describeNewMedia(findId: string, source: CapturedMedia, order: number): Media {
  const id = createId();
  const stem = getMediaPathPrefix(findId) + id;
  // AVPlayer chooses its demuxer by extension, so the source's is kept.
  const extension = /\.(\w{2,4})$/.exec(source.uri)?.[1] ?? DEFAULT_EXTENSIONS[source.type];
  return {
    id,
    findId,
    type: source.type,
    localUri: `${stem}.${extension.toLowerCase()}`,
    thumbnailUri: `${stem}_thumbnail.jpg`,
    durationSec: source.durationSec,
    width: Math.round(source.width),
    height: Math.round(source.height),
    order,
  };
}

/** Copies `source` to the paths of `media`. A source that cannot be decoded gets no thumbnail. */
export async function writeMediaFiles(
  { files, stillEncoder }: FileServices,
  source: CapturedMedia,
  media: Media,
): Promise<Media> {
  await files.copyFile(source.uri, media.localUri);
  const options = { fileName: `${media.id}.jpg`, maxSidePx: THUMBNAIL_SIDES_PX[media.type] };
  const stillUri = await stillEncoder.encodeStill(source, options).catch(() => null);
  if (stillUri === null || media.thumbnailUri === null) {
    return { ...media, thumbnailUri: null };
  }
  try {
    await files.copyFile(stillUri, media.thumbnailUri);
  } finally {
    await files.deleteTemporaryFile(stillUri);
  }
  return media;
}

/** It never rejects: the next launch's `deleteOrphanFiles` removes a file that is left. */
export async function deleteFiles({ files }: FileServices, paths: string[]): Promise<void> {
  await Promise.all(paths.map(path => files.deletePath(path).catch(() => undefined)));
}

/** Deletes the files of `previous` that `current` no longer lists. */
export function deleteRemovedFiles(
  services: FileServices,
  previous: Media[],
  current: Media[],
): Promise<void> {
  const currentPaths = new Set(listMediaPaths(current));
  const removedPaths = listMediaPaths(previous).filter(path => !currentPaths.has(path));
  return deleteFiles(services, removedPaths);
}

function getFindId(mediaPath: string): string {
  return mediaPath.slice(MEDIA_DIRECTORY.length + 1, mediaPath.indexOf('_'));
}

/** Deletes files that an interrupted change left. `stored` must be a complete, current read. */
export async function deleteOrphanFiles(
  services: FileServices & Pick<Services, 'storage'>,
  { finds, unreadableIds }: StoredFinds,
): Promise<void> {
  const paths = await services.files.listFiles(MEDIA_DIRECTORY);
  const referencedPaths = new Set(listMediaPaths(finds.flatMap(find => find.media)));
  const orphanPaths = paths.filter(path => !referencedPaths.has(path));
  if (orphanPaths.length === 0) {
    return;
  }
  const batchIds = await readBatchIds(services.storage);
  const knownIds = new Set([...finds.map(find => find.id), ...unreadableIds, ...batchIds]);
  const unknownIds = [...new Set(orphanPaths.map(getFindId))].filter(id => !knownIds.has(id));
  // An interrupted save or delete leaves the files of one find. With more, the records were lost
  // with the database, and the files are all that remains of them.
  const keptIds = new Set([...unreadableIds, ...(unknownIds.length > 1 ? unknownIds : [])]);
  const deletedPaths = orphanPaths.filter(path => !keptIds.has(getFindId(path)));
  await deleteFiles(services, deletedPaths);
}
