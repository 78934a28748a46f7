import type { CapturedMedia } from '../../models/CapturedMedia';
import { type Find, listMediaPaths, type Media } from '../../models/Find';
import type { Services } from '../Services';
import {
  deleteFiles,
  deleteRemovedFiles,
  describeNewMedia,
  type FileServices,
  writeMediaFiles,
} from './findFiles';
import { getFindKey, serializeFind } from './findRecords';

type WriteServices = FileServices & Pick<Services, 'storage' | 'clock'>;

/** Media that the find already has, or a capture to copy into it. */
export type DraftMedia = Media | CapturedMedia;

export interface FindDraft extends Omit<Find, 'updatedAt' | 'media'> {
  media: DraftMedia[];
}

export function isStoredMedia(media: DraftMedia): media is Media {
  return 'localUri' in media;
}

/** A write that rejected may still have been applied, so the stored record decides what stays. */
async function deleteUnrecordedFiles(
  services: WriteServices,
  findId: string,
  paths: string[],
): Promise<void> {
  const record = await services.storage.getItem(getFindKey(findId));
  const unrecordedPaths = paths.filter(path => !record?.includes(path));
  await deleteFiles(services, unrecordedPaths);
}

/** Restore keeps the newer `updatedAt`, so it must grow even if the user moved the clock back. */
function getUpdateTime(nowMs: number, previous: Find | undefined): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/**
 * Copies the new media, writes the record, and only then deletes the media that `previous` had and
 * `draft` lacks. Wherever it is interrupted, the stored record lists only files that exist.
 */
export async function writeFind(
  services: WriteServices,
  draft: FindDraft,
  previous: Find | undefined,
): Promise<Find> {
  const updatedAt = getUpdateTime(services.clock.getNowMs(), previous);
  const find: Find = { ...draft, updatedAt, media: [] };
  const newPaths: string[] = [];
  try {
    for (const [order, item] of draft.media.entries()) {
      if (isStoredMedia(item)) {
        find.media.push({ ...item, order });
      } else {
        const media = describeNewMedia(draft.id, item, order);
        newPaths.push(...listMediaPaths([media]));
        find.media.push(await writeMediaFiles(services, item, media));
      }
    }
    await services.storage.setItem(getFindKey(find.id), serializeFind(find));
  } catch (error) {
    await deleteUnrecordedFiles(services, draft.id, newPaths).catch(() => undefined);
    throw error;
  }
  await deleteRemovedFiles(services, previous?.media ?? [], find.media);
  return find;
}
