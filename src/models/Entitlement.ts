import * as v from 'valibot';
import { timestampSchema } from './timestamp';

export const entitlementSchema = v.object({
  subscriptionActive: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  adUnlockUntil: v.nullable(timestampSchema),
});

export const adUnlockLogSchema = v.object({
  id: v.string(),
  /** YYYY-MM-DD in the phone's time zone. */
  localDate: v.pipe(v.string(), v.isoDate()),
  watchedAt: timestampSchema,
});
