import * as v from 'valibot';
import { timestampSchema } from './timestamp';

const adUnlockLogSchema = v.object({
  id: v.string(),
  /** YYYY-MM-DD in the phone's time zone. */
  localDate: v.pipe(v.string(), v.isoDate()),
  watchedAt: timestampSchema,
});

export const entitlementSchema = v.object({
  subscriptionActive: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  adUnlockUntil: v.nullable(timestampSchema),
  /** The latest time that the running ad unlock is known to have reached. */
  adUnlockCheckedAt: v.nullable(timestampSchema),
  adUnlockLog: v.array(adUnlockLogSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  subscriptionActive: false,
  productId: null,
  expiresAt: null,
  adUnlockUntil: null,
  adUnlockCheckedAt: null,
  adUnlockLog: [],
};

/** An active subscription, as the store reports it. */
export interface Subscription {
  productId: string;
  /** Null on Google Play, which reports no expiry. */
  expiresAt: string | null;
}
