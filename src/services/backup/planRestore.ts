import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { type Find, listMediaPaths, MAX_MEDIA_COUNT, type Media } from '../../models/Find';
import type { StoredFinds } from '../finds/findRecords';
import { getBaseName, parseMediaPath } from './backupFormat';
import type { Backup } from './readBackup';

interface PhoneContents extends StoredFinds {
  mediaPaths: string[];
  favourites: FavouriteLocation[];
  favouriteLimit: number;
}

export interface FindChange {
  /** `repair` replaces a damaged record, or only returns lost files to a find. */
  kind: 'add' | 'update' | 'repair';
  find: Find;
  /** The find's files that the backup has and the phone lacks. */
  restoredPaths: string[];
}

export interface RestorePlan {
  findChanges: FindChange[];
  /** Ordered after the phone's own. */
  newFavourites: FavouriteLocation[];
  /** How many of `newFavourites` are beyond the limit. */
  readOnlyFavouriteCount: number;
  /** Photos and videos of the backup's finds that neither the backup nor the phone has. */
  missingMediaCount: number;
  /** The phone's photos and videos beyond a merged find's limit, or only in a damaged record. */
  removedMediaCount: number;
}

/**
 * Returns the newer version. If that is `backupFind`, it also keeps the media that only `phoneFind`
 * has, because the phone may hold their only copy.
 */
function mergeFind(
  backupFind: Find,
  phoneFind: Find,
  isAvailable: (media: Media) => boolean,
): Find {
  if (Date.parse(phoneFind.updatedAt) >= Date.parse(backupFind.updatedAt)) {
    return phoneFind;
  }
  const backupPaths = new Set(backupFind.media.map(media => media.localUri));
  const phoneOnlyMedia = phoneFind.media.filter(
    media => isAvailable(media) && !backupPaths.has(media.localUri),
  );
  if (phoneOnlyMedia.length === 0) {
    return backupFind;
  }
  const media = [
    ...backupFind.media.filter(isAvailable),
    ...phoneOnlyMedia,
    ...backupFind.media.filter(item => !isAvailable(item)),
  ];
  return {
    ...backupFind,
    media: media.slice(0, MAX_MEDIA_COUNT).map((item, order) => ({ ...item, order })),
  };
}

/** Counts files, because a damaged record has no list of its media. */
function countRemovedMedia(findChanges: FindChange[], phonePaths: string[]): number {
  const changedIds = new Set(findChanges.map(({ find }) => find.id));
  const keptPaths = new Set(findChanges.flatMap(({ find }) => listMediaPaths(find.media)));
  return phonePaths
    .filter(path => !keptPaths.has(path))
    .map(parseMediaPath)
    .filter(({ findId, isThumbnail }) => changedIds.has(findId) && !isThumbnail).length;
}

function planFinds(
  backup: Backup,
  phone: PhoneContents,
): Pick<RestorePlan, 'findChanges' | 'missingMediaCount' | 'removedMediaCount'> {
  const phoneFinds = new Map(phone.finds.map(find => [find.id, find]));
  const damagedIds = new Set(phone.unreadableIds);
  const phonePaths = new Set(phone.mediaPaths);
  const isInBackup = (path: string): boolean => backup.archive.hasFile(getBaseName(path));
  const isAvailable = ({ localUri }: Media): boolean =>
    phonePaths.has(localUri) || isInBackup(localUri);

  const findChanges: FindChange[] = [];
  let missingMediaCount = 0;
  for (const backupFind of backup.finds) {
    const phoneFind = phoneFinds.get(backupFind.id);
    const find = phoneFind ? mergeFind(backupFind, phoneFind, isAvailable) : backupFind;
    // A path is never reused for other content, so a file that the phone has is left alone.
    const restoredPaths = [...new Set(listMediaPaths(find.media))].filter(
      path => !phonePaths.has(path) && isInBackup(path),
    );
    missingMediaCount += find.media.filter(media => !isAvailable(media)).length;

    if (phoneFind === undefined) {
      findChanges.push({ kind: damagedIds.has(find.id) ? 'repair' : 'add', find, restoredPaths });
    } else if (find !== phoneFind) {
      findChanges.push({ kind: 'update', find, restoredPaths });
    } else if (restoredPaths.length > 0) {
      findChanges.push({ kind: 'repair', find, restoredPaths });
    }
  }
  const removedMediaCount = countRemovedMedia(findChanges, phone.mediaPaths);
  return { findChanges, missingMediaCount, removedMediaCount };
}

function planFavourites(
  backup: Backup,
  { favourites, favouriteLimit }: PhoneContents,
): Pick<RestorePlan, 'newFavourites' | 'readOnlyFavouriteCount'> {
  const phoneIds = new Set(favourites.map(favourite => favourite.id));
  const firstOrder = Math.max(-1, ...favourites.map(favourite => favourite.order)) + 1;
  const newFavourites = backup.favourites
    .filter(favourite => !phoneIds.has(favourite.id))
    .sort((first, second) => first.order - second.order)
    .map((favourite, index) => ({ ...favourite, order: firstOrder + index }));
  const freeSlotCount = Math.max(0, favouriteLimit - favourites.length);
  return {
    newFavourites,
    readOnlyFavouriteCount: Math.max(0, newFavourites.length - freeSlotCount),
  };
}

/** What merging `backup` into `phone` would change. It never removes a find or a favourite. */
export function planRestore(backup: Backup, phone: PhoneContents): RestorePlan {
  return { ...planFinds(backup, phone), ...planFavourites(backup, phone) };
}

export function needsMediaFiles(plan: RestorePlan): boolean {
  return plan.findChanges.some(change => change.restoredPaths.length > 0);
}
