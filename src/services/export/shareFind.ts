import { type Find, hasLocation } from '../../models/Find';
import type { Units } from '../../models/Settings';
import { formatCoordinates } from '../finds/findText';
import { formatSize } from '../finds/toothSize';
import type { Formatter } from '../formatting/createFormatter';
import type { FileStore } from '../media/FileStore';
import type { Services } from '../Services';
import { SHARED_FILE_PREFIXES } from './sharedFiles';

const SHARED_PHOTO_SIDE_PX = 2048;
/** Numbers that are spoken with a vowel first: eight, eleven, eighteen and the eighties. */
const VOWEL_NUMBER_PATTERN = /^(8\d?|11|18)(?!\d)/;

interface ShareOptions {
  shouldIncludeLocation: boolean;
  units: Units;
  formatter: Formatter;
}

/** "Found a 32 mm tooth at Sample Beach", with the coordinates only on request. */
export function buildShareMessage(find: Find, options: ShareOptions): string {
  const { shouldIncludeLocation, units, formatter } = options;
  const kind = find.sizeMm === null ? 'shark' : formatSize(find.sizeMm, units, formatter);
  const article = VOWEL_NUMBER_PATTERN.test(kind) ? 'an' : 'a';
  const place = find.placeName === null ? '' : ` at ${find.placeName}`;
  const coordinates =
    shouldIncludeLocation && hasLocation(find) ? ` (${formatCoordinates(find)})` : '';
  return `Found ${article} ${kind} tooth${place}${coordinates}`;
}

/** The first photo on disk, or else a thumbnail. Never a video, whose file can hold a location. */
async function findPicturePath(files: FileStore, { media }: Find): Promise<string | null> {
  const photoPaths = media.filter(item => item.type === 'photo').map(item => item.localUri);
  const thumbnailPaths = media.flatMap(item => item.thumbnailUri ?? []);
  for (const path of [...photoPaths, ...thumbnailPaths]) {
    if (await files.hasFile(path)) {
      return path;
    }
  }
  return null;
}

/** Shares a message and a re-encoded picture. The stored file, with its metadata, never leaves. */
export async function shareFind(
  { files, shareSheet, stillEncoder }: Pick<Services, 'files' | 'shareSheet' | 'stillEncoder'>,
  find: Find,
  options: ShareOptions,
): Promise<void> {
  const message = buildShareMessage(find, options);
  const path = await findPicturePath(files, find);
  if (path === null) {
    await shareSheet.shareContent({ message });
    return;
  }
  const uri = await stillEncoder.encodeStill(
    { type: 'photo', uri: files.getUri(path) },
    {
      fileName: `${SHARED_FILE_PREFIXES.photo}${find.id.slice(-6)}.jpg`,
      maxSidePx: SHARED_PHOTO_SIDE_PX,
    },
  );
  await shareSheet.shareContent({ message, file: { uri, mimeType: 'image/jpeg' } });
}
