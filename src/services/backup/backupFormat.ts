import * as v from 'valibot';
import { favouriteLocationSchema } from '../../models/FavouriteLocation';
import { findSchema } from '../../models/Find';
import { settingsSchema } from '../../models/Settings';
import { timestampSchema } from '../../models/timestamp';

export const FORMAT_NAME = 'toothline-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_NAME = 'toothline-backup.json';
export const CSV_NAME = 'finds.csv';
export const DAMAGED_RECORDS_NAME = 'damaged-records.json';

export const MAX_FIND_COUNT = 100_000;
/** Bounds the text that JavaScript holds, and the time that it blocks, for one file. */
export const FINDS_PER_PART = 1000;
/** About three times the largest valid part. */
export const MAX_JSON_BYTES = 32_000_000;
/** Favourites share one stored value, which must stay far below Android's 2 MB limit. */
const MAX_FAVOURITE_COUNT = 100;
const MAX_FAVOURITE_JSON_LENGTH = 4000;

export function listPartNames(findCount: number): string[] {
  const partCount = Math.ceil(findCount / FINDS_PER_PART);
  return Array.from({ length: partCount }, (_, index) => `finds-${index + 1}.json`);
}

/** A media file's name in the zip. */
export function getBaseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export function parseMediaPath(path: string): { findId: string; isThumbnail: boolean } {
  return { findId: getBaseName(path).split('_')[0], isThumbnail: path.endsWith('_thumbnail.jpg') };
}

/** The ISO pattern also accepts forms that `Date` cannot parse, such as an offset of "+01". */
function isParsableTime(timestamp: string): boolean {
  return Number.isFinite(Date.parse(timestamp));
}

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The fields that every format version has. */
export const headerSchema = v.object({ format: v.literal(FORMAT_NAME), version: countSchema });

export const manifestSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.literal(FORMAT_VERSION),
  createdAt: v.pipe(timestampSchema, v.check(isParsableTime)),
  findCount: countSchema,
  damagedRecordCount: countSchema,
  /** Validated one by one, like finds, so that one bad record does not block the others. */
  favourites: v.pipe(v.array(v.unknown()), v.maxLength(MAX_FAVOURITE_COUNT)),
  settings: settingsSchema,
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export const partSchema = v.pipe(v.array(v.unknown()), v.maxLength(FINDS_PER_PART));

export const backupFindSchema = v.pipe(
  findSchema,
  v.check(find => isParsableTime(find.createdAt) && isParsableTime(find.updatedAt)),
);

export const backupFavouriteSchema = v.pipe(
  favouriteLocationSchema,
  v.check(({ id }) => /^[a-z0-9-]{1,64}$/.test(id)),
  v.check(favourite => JSON.stringify(favourite).length <= MAX_FAVOURITE_JSON_LENGTH),
);
