import type { CachedTides } from '../../models/CachedTides';
import type { Coordinates } from '../../models/Coordinates';
import { HOUR_MS } from '../../utils/time';
import type { TideSource } from './TideSource';

export const FORECAST_DAY_COUNT = 7;

const MAX_AGE_MS = 12 * HOUR_MS;
/** The beach's day began up to 25 hours ago. */
const LOOKBACK_MS = 25 * HOUR_MS;
/** The extra days hold the lookback, and the day that joins the forecast before the next refresh. */
const FETCHED_DAY_COUNT = FORECAST_DAY_COUNT + 2;

/** Resolves null when no station is near `coordinates`. */
export async function fetchTides(
  source: TideSource,
  { lat, lng }: Coordinates,
  nowMs: number,
): Promise<CachedTides | null> {
  const station = await source.findStation(lat, lng);
  if (station === null) {
    return null;
  }
  const startMs = nowMs - LOOKBACK_MS;
  return {
    fetchedAt: new Date(nowMs).toISOString(),
    datum: station.datum,
    isApproximate: station.isApproximate,
    extremes: await source.getExtremes(lat, lng, FETCHED_DAY_COUNT, startMs),
    curve: await source.getCurve(lat, lng, FETCHED_DAY_COUNT, startMs),
  };
}

/** A negative age means that the user has moved the clock back. */
export function isStale(tides: CachedTides, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(tides.fetchedAt);
  return ageMs > MAX_AGE_MS || ageMs < 0;
}
