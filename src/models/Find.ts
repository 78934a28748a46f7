import * as v from 'valibot';
import { type Coordinates, latitudeSchema, longitudeSchema } from './Coordinates';
import { timestampSchema } from './timestamp';

export const MIN_SIZE_MM = 1;
export const MAX_SIZE_MM = 250;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PLACE_NAME_LENGTH = 120;
export const MAX_MEDIA_COUNT = 10;

export const MEDIA_DIRECTORY = 'media';

/** The start of the path of every file that belongs to the find `findId`. */
export function getMediaPathPrefix(findId: string): string {
  return `${MEDIA_DIRECTORY}/${findId}_`;
}

const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,64}$/));
/** Relative to the documents directory. The pattern cannot leave MEDIA_DIRECTORY. */
const mediaPathSchema = v.pipe(v.string(), v.regex(/^media\/[\w-]{1,160}\.\w{1,8}$/));
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const mediaSchema = v.object({
  id: idSchema,
  findId: v.string(),
  type: v.picklist(['photo', 'video']),
  localUri: mediaPathSchema,
  /** Null if the file could not be decoded when it was saved. */
  thumbnailUri: v.nullable(mediaPathSchema),
  durationSec: v.nullable(v.pipe(v.number(), v.minValue(0))),
  width: countSchema,
  height: countSchema,
  /** The index in `Find.media`. */
  order: countSchema,
});

export type Media = v.InferOutput<typeof mediaSchema>;

/** The paths of the originals and thumbnails of `media`. */
export function listMediaPaths(media: Media[]): string[] {
  return media.flatMap(({ localUri, thumbnailUri }) =>
    thumbnailUri === null ? [localUri] : [localUri, thumbnailUri],
  );
}

export const findSchema = v.pipe(
  v.object({
    id: idSchema,
    /** When the tooth was found. The user can edit it. */
    createdAt: timestampSchema,
    lat: v.nullable(latitudeSchema),
    lng: v.nullable(longitudeSchema),
    placeName: v.nullable(v.pipe(v.string(), v.maxLength(MAX_PLACE_NAME_LENGTH))),
    sizeMm: v.nullable(v.pipe(v.number(), v.minValue(MIN_SIZE_MM), v.maxValue(MAX_SIZE_MM))),
    note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
    detectionConfidence: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
    updatedAt: timestampSchema,
    media: v.pipe(v.array(mediaSchema), v.maxLength(MAX_MEDIA_COUNT)),
  }),
  // Otherwise deleting one find could delete a file of another.
  v.check(({ id, media }) => {
    const prefix = getMediaPathPrefix(id);
    return listMediaPaths(media).every(path => path.startsWith(prefix));
  }, 'A media path does not start with the prefix of its find'),
);

export type Find = v.InferOutput<typeof findSchema>;

export function hasLocation(find: Find): find is Find & Coordinates {
  return find.lat !== null && find.lng !== null;
}
