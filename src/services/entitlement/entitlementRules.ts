import type { Entitlement, Subscription } from '../../models/Entitlement';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';

export const AD_UNLOCK_MINUTES = 10;
export const AD_UNLOCKS_PER_DAY = 2;
export const FAVOURITE_LIMITS = { free: 1, subscriber: 3 } as const;

/** Network time corrections move the clock back by less than this. */
const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;
const MAX_LOG_LENGTH = 100;

export interface LocalTime {
  nowMs: number;
  /** IANA name of the phone's time zone. */
  timeZone: string;
}

const formatTimestamp = (timeMs: number): string => new Date(timeMs).toISOString();

function formatLocalDate({ nowMs, timeZone }: LocalTime): string {
  const [month, day, year] = new Date(nowMs)
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

export function countAdUnlocksLeft(entitlement: Entitlement, time: LocalTime): number {
  const localDate = formatLocalDate(time);
  const usedCount = entitlement.adUnlockLog.filter(row => row.localDate === localDate).length;
  return Math.max(0, AD_UNLOCKS_PER_DAY - usedCount);
}

/** Restarts the 10 minutes. Returns `entitlement` unchanged when the day's unlocks are used. */
export function grantAdUnlock(entitlement: Entitlement, time: LocalTime, id: string): Entitlement {
  if (countAdUnlocksLeft(entitlement, time) === 0) {
    return entitlement;
  }
  const watchedAt = formatTimestamp(time.nowMs);
  const row = { id, localDate: formatLocalDate(time), watchedAt };
  return {
    ...entitlement,
    adUnlockUntil: formatTimestamp(time.nowMs + AD_UNLOCK_MINUTES * MINUTE_MS),
    adUnlockCheckedAt: watchedAt,
    adUnlockLog: [...entitlement.adUnlockLog, row].slice(-MAX_LOG_LENGTH),
  };
}

/**
 * Records how far the ad unlock has run, and ends it when it is over or the clock has been set
 * back. `minElapsedMs` is the real time known to have passed since the last call, from a timer.
 */
export function advanceAdUnlock(
  entitlement: Entitlement,
  nowMs: number,
  minElapsedMs: number,
): Entitlement {
  const { adUnlockUntil, adUnlockCheckedAt } = entitlement;
  if (adUnlockUntil === null) {
    return entitlement;
  }
  const reachedMs =
    adUnlockCheckedAt === null
      ? nowMs
      : Math.max(nowMs, Date.parse(adUnlockCheckedAt) + minElapsedMs);
  const wasClockSetBack = reachedMs - nowMs > CLOCK_TOLERANCE_MS;
  return wasClockSetBack || reachedMs >= Date.parse(adUnlockUntil)
    ? { ...entitlement, adUnlockUntil: null, adUnlockCheckedAt: null }
    : { ...entitlement, adUnlockCheckedAt: formatTimestamp(reachedMs) };
}

/** Returns when the ad unlock ends, or null if none is running at `nowMs`. */
export function getAdUnlockEndMs(entitlement: Entitlement, nowMs: number): number | null {
  const { adUnlockUntil } = advanceAdUnlock(entitlement, nowMs, 0);
  return adUnlockUntil === null ? null : Date.parse(adUnlockUntil);
}

/** Applies the store's answer, which is null when the user has no active subscription. */
export function applySubscription(
  entitlement: Entitlement,
  subscription: Subscription | null,
): Entitlement {
  return {
    ...entitlement,
    subscriptionActive: subscription !== null,
    productId: subscription?.productId ?? null,
    expiresAt: subscription?.expiresAt ?? null,
  };
}

/** For an unreachable store: the cached subscription stands until its `expiresAt`, if it has one. */
export function expireCachedSubscription(entitlement: Entitlement, nowMs: number): Entitlement {
  const hasExpired = entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= nowMs;
  return hasExpired ? applySubscription(entitlement, null) : entitlement;
}
