import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { type Find, listMediaPaths } from '../../models/Find';
import type { StoredFinds } from '../finds/findRecords';
import { getBaseName } from './backupFormat';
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
}

function planFinds(
  backup: Backup,
  phone: PhoneContents,
): Pick<RestorePlan, 'findChanges' | 'missingMediaCount'> {
  const phoneFinds = new Map(phone.finds.map(find => [find.id, find]));
  const damagedIds = new Set(phone.unreadableIds);
  const phonePaths = new Set(phone.mediaPaths);
  const isInBackup = (path: string): boolean => backup.archive.hasFile(getBaseName(path));

  const findChanges: FindChange[] = [];
  let missingMediaCount = 0;
  for (const backupFind of backup.finds) {
    const phoneFind = phoneFinds.get(backupFind.id);
    const isPhoneCurrent =
      phoneFind !== undefined &&
      Date.parse(phoneFind.updatedAt) >= Date.parse(backupFind.updatedAt);
    const find = isPhoneCurrent ? phoneFind : backupFind;
    // A path is never reused for other content, so a file that the phone has is left alone.
    const restoredPaths = [...new Set(listMediaPaths(find.media))].filter(
      path => !phonePaths.has(path) && isInBackup(path),
    );
    missingMediaCount += find.media.filter(
      ({ localUri }) => !phonePaths.has(localUri) && !isInBackup(localUri),
    ).length;

    if (phoneFind === undefined) {
      findChanges.push({ kind: damagedIds.has(find.id) ? 'repair' : 'add', find, restoredPaths });
    } else if (!isPhoneCurrent) {
      findChanges.push({ kind: 'update', find, restoredPaths });
    } else if (restoredPaths.length > 0) {
      findChanges.push({ kind: 'repair', find, restoredPaths });
    }
  }
  return { findChanges, missingMediaCount };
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
