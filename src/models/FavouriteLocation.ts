import * as v from 'valibot';
import { latitudeSchema, longitudeSchema } from './Coordinates';
import { timestampSchema } from './timestamp';

export const MAX_LABEL_LENGTH = 40;

export const favouriteLocationSchema = v.object({
  id: v.string(),
  label: v.pipe(v.string(), v.maxLength(MAX_LABEL_LENGTH)),
  /** The address that the user chose. */
  address: v.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  stationId: v.string(),
  /** Internal. No screen shows it. */
  stationName: v.string(),
  createdAt: timestampSchema,
  order: v.pipe(v.number(), v.integer()),
});

export type FavouriteLocation = v.InferOutput<typeof favouriteLocationSchema>;
