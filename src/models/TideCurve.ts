import * as v from 'valibot';

/** Heights above chart datum. `heightsM[index]` is at `startMs + index * stepMs`. */
export const tideCurveSchema = v.object({
  startMs: v.number(),
  stepMs: v.number(),
  heightsM: v.array(v.number()),
});

export type TideCurve = v.InferOutput<typeof tideCurveSchema>;
