import fc from 'fast-check';
import * as v from 'valibot';
import {
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
} from '../../../src/models/Entitlement';
import {
  advanceAdUnlock,
  applySubscription,
  countAdUnlocksLeft,
  expireCachedSubscription,
  getAdUnlockEndMs,
  grantAdUnlock,
} from '../../../src/services/entitlement/entitlementRules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time';

const UNLOCK_MS = 10 * MINUTE_MS;
const YEAR_START_MS = Date.UTC(2027, 0, 1);

const anyTimeMs = fc.integer({ min: YEAR_START_MS, max: YEAR_START_MS + 365 * DAY_MS });
const anyTimeZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const anyUnlockOffsetMs = fc.integer({ min: 0, max: UNLOCK_MS - 1 });

function watchAds(timesMs: number[], timeZone = 'UTC'): Entitlement {
  return timesMs.reduce(
    (entitlement, nowMs, index) => grantAdUnlock(entitlement, { nowMs, timeZone }, `${index}`),
    FREE_ENTITLEMENT,
  );
}

const simulateRestart = (entitlement: Entitlement) =>
  v.parse(entitlementSchema, JSON.parse(JSON.stringify(entitlement)));

describe('the daily limit', () => {
  test('grants the first two ads of each local date, in any order of dates', () => {
    const anyTimesMs = fc.array(
      fc.integer({ min: YEAR_START_MS, max: YEAR_START_MS + 3 * DAY_MS }),
      { maxLength: 12, size: 'max' },
    );
    fc.assert(
      fc.property(anyTimesMs, anyTimeZone, (timesMs, timeZone) => {
        const dates = timesMs.map(new Intl.DateTimeFormat('sv-SE', { timeZone }).format);
        const expectedDates = dates.filter(
          (date, index) => dates.slice(0, index).filter(earlier => earlier === date).length < 2,
        );

        const { adUnlockLog } = watchAds(timesMs, timeZone);

        expect(adUnlockLog.map(row => row.localDate)).toEqual(expectedDates);
      }),
    );
  });

  test('a third ad changes nothing', () => {
    const timesMs = [YEAR_START_MS, YEAR_START_MS + HOUR_MS];

    expect(watchAds([...timesMs, YEAR_START_MS + 2 * HOUR_MS])).toEqual(watchAds(timesMs));
  });

  test('resets at local midnight, in every time zone', () => {
    fc.assert(
      fc.property(anyTimeMs, anyTimeZone, (timeMs, timeZone) => {
        const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
        // Every zone's midnight falls on a quarter of an hour.
        let midnightMs = timeMs - (timeMs % (15 * MINUTE_MS));
        while (format(midnightMs) === format(midnightMs - 1)) {
          midnightMs += 15 * MINUTE_MS;
        }

        const entitlement = watchAds([midnightMs - 2, midnightMs - 1], timeZone);

        expect(countAdUnlocksLeft(entitlement, { nowMs: midnightMs - 1, timeZone })).toBe(0);
        expect(countAdUnlocksLeft(entitlement, { nowMs: midnightMs, timeZone })).toBe(2);
      }),
    );
  });

  test('the log stays bounded', () => {
    const timesMs = Array.from({ length: 150 }, (_, day) => YEAR_START_MS + day * DAY_MS);

    expect(watchAds(timesMs).adUnlockLog).toHaveLength(100);
  });
});

describe('an ad unlock', () => {
  test('runs for exactly 10 minutes', () => {
    fc.assert(
      fc.property(anyTimeMs, anyUnlockOffsetMs, (startMs, offsetMs) => {
        const entitlement = watchAds([startMs]);

        expect(getAdUnlockEndMs(entitlement, startMs + offsetMs)).toBe(startMs + UNLOCK_MS);
        expect(getAdUnlockEndMs(entitlement, startMs + UNLOCK_MS + offsetMs)).toBeNull();
      }),
    );
  });

  test('runs on past midnight', () => {
    const startMs = YEAR_START_MS - MINUTE_MS;

    expect(getAdUnlockEndMs(watchAds([startMs]), YEAR_START_MS)).toBe(startMs + UNLOCK_MS);
  });

  test('does not stack on a running one', () => {
    fc.assert(
      fc.property(anyTimeMs, anyUnlockOffsetMs, (startMs, offsetMs) => {
        const nowMs = startMs + offsetMs;

        expect(getAdUnlockEndMs(watchAds([startMs, nowMs]), nowMs)).toBe(nowMs + UNLOCK_MS);
      }),
    );
  });

  test('keeps its end across a restart', () => {
    fc.assert(
      fc.property(anyTimeMs, anyUnlockOffsetMs, (startMs, offsetMs) => {
        const nowMs = startMs + offsetMs;
        const restored = simulateRestart(advanceAdUnlock(watchAds([startMs]), nowMs, 0));

        expect(getAdUnlockEndMs(restored, nowMs)).toBe(startMs + UNLOCK_MS);
      }),
    );
  });
});

describe('a clock moved backwards', () => {
  test('never extends an unlock past 10 minutes of real time', () => {
    const anyStep = fc.record({
      elapsedMs: fc.integer({ min: 1, max: 3 * MINUTE_MS }),
      setBackMs: fc.oneof(fc.constant(0), fc.nat(5000), fc.nat(DAY_MS)),
    });
    fc.assert(
      fc.property(anyTimeMs, fc.array(anyStep, { minLength: 10 }), (startMs, steps) => {
        let entitlement = watchAds([startMs]);
        let clockMs = startMs;
        let realElapsedMs = 0;
        for (const { elapsedMs, setBackMs } of steps) {
          realElapsedMs += elapsedMs;
          clockMs += elapsedMs - setBackMs;
          entitlement = advanceAdUnlock(entitlement, clockMs, elapsedMs);

          expect(realElapsedMs < UNLOCK_MS || entitlement.adUnlockUntil === null).toBe(true);
        }
      }),
    );
  });

  test('ends the unlock when it is found after a restart', () => {
    const anySetBackMs = fc.integer({ min: MINUTE_MS, max: 30 * DAY_MS });
    fc.assert(
      fc.property(anyTimeMs, anyUnlockOffsetMs, anySetBackMs, (startMs, offsetMs, setBackMs) => {
        const closedAtMs = startMs + offsetMs;
        const restored = simulateRestart(advanceAdUnlock(watchAds([startMs]), closedAtMs, 0));

        expect(getAdUnlockEndMs(restored, closedAtMs - setBackMs)).toBeNull();
      }),
    );
  });

  test('does not revive an ended unlock', () => {
    fc.assert(
      fc.property(anyTimeMs, anyUnlockOffsetMs, (startMs, offsetMs) => {
        const ended = advanceAdUnlock(watchAds([startMs]), startMs + UNLOCK_MS, 0);

        expect(getAdUnlockEndMs(ended, startMs + offsetMs)).toBeNull();
      }),
    );
  });

  test('by a two-second correction keeps the unlock', () => {
    expect(getAdUnlockEndMs(watchAds([YEAR_START_MS]), YEAR_START_MS - 2000)).not.toBeNull();
  });
});

describe('a cached subscription', () => {
  const subscribe = (expiresAt: string | null) =>
    applySubscription(FREE_ENTITLEMENT, { productId: 'monthly', expiresAt });

  test('stands until its expiry', () => {
    fc.assert(
      fc.property(anyTimeMs, anyTimeMs, (expiryMs, nowMs) => {
        const cached = subscribe(new Date(expiryMs).toISOString());

        expect(expireCachedSubscription(cached, nowMs).subscriptionActive).toBe(nowMs < expiryMs);
      }),
    );
  });

  test('without an expiry stands at any time', () => {
    const cached = subscribe(null);

    expect(expireCachedSubscription(cached, YEAR_START_MS + 999 * DAY_MS)).toEqual(cached);
  });
});
