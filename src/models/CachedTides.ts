import * as v from 'valibot';
import { tideCurveSchema } from './TideCurve';
import { tideExtremeSchema } from './TideExtreme';
import { timestampSchema } from './timestamp';

/** One station's predictions. The extremes cover the same span as the curve. */
export const cachedTidesSchema = v.object({
  fetchedAt: timestampSchema,
  datum: v.string(),
  isApproximate: v.boolean(),
  extremes: v.array(tideExtremeSchema),
  curve: tideCurveSchema,
});

export type CachedTides = v.InferOutput<typeof cachedTidesSchema>;
