import * as v from 'valibot';
import { timestampSchema } from './timestamp';

export const tideExtremeSchema = v.object({
  stationId: v.string(),
  time: timestampSchema,
  /** Above the station's chart datum, so a low can be negative. */
  heightM: v.number(),
  type: v.picklist(['high', 'low']),
  fetchedAt: timestampSchema,
});

export type TideExtreme = v.InferOutput<typeof tideExtremeSchema>;
