import type { FavouriteLocation } from '../../models/FavouriteLocation';
import type { HuntWindow } from '../../models/HuntWindow';
import type { TideExtreme } from '../../models/TideExtreme';
import type { TimeSpan } from '../../models/TimeSpan';
import { HOUR_MS } from '../../utils/time';
import { listDaylight } from './daylight';
import { clipSpans, containsTime, getDurationMs } from './timeSpans';

const HALF_WINDOW_MS = 2 * HOUR_MS;
const MAX_WINDOWS_PER_DAY = 2;

type Beach = Pick<FavouriteLocation, 'id' | 'lat' | 'lng'>;

const compareByLowHeight = (first: HuntWindow, second: HuntWindow): number =>
  first.lowHeightM - second.lowHeightM || first.startMs - second.startMs;

const widenSpan = ({ startMs, endMs }: TimeSpan): TimeSpan => ({
  startMs: startMs - HALF_WINDOW_MS,
  endMs: endMs + HALF_WINDOW_MS,
});

function createWindow(beach: Beach, low: TideExtreme, daylight: TimeSpan[]): HuntWindow | null {
  const lowTimeMs = Date.parse(low.time);
  const parts = clipSpans(daylight, widenSpan({ startMs: lowTimeMs, endMs: lowTimeMs }));
  if (parts.length === 0) {
    return null;
  }
  // A subpolar night of under four hours can split the window in two.
  const [longestPart] = parts.sort((first, second) => getDurationMs(second) - getDurationMs(first));
  return {
    ...longestPart,
    favouriteId: beach.id,
    lowTimeMs,
    lowHeightM: low.heightM,
    daylight: containsTime(longestPart, lowTimeMs),
  };
}

/**
 * The flagged windows of `days`, in time order: for each day, the two lowest lows that have daylight
 * within two hours. `days` come from `listDays` in the beach's zone, and `extremes` cover them.
 */
export function findHuntWindows(
  beach: Beach,
  extremes: readonly TideExtreme[],
  days: readonly TimeSpan[],
): HuntWindow[] {
  if (days.length === 0) {
    return [];
  }
  const span = { startMs: days[0].startMs, endMs: days[days.length - 1].endMs };
  const daylight = listDaylight(beach, widenSpan(span));
  const candidates = extremes
    .filter(extreme => extreme.type === 'low')
    .flatMap(low => createWindow(beach, low, daylight) ?? []);
  return days.flatMap(day =>
    candidates
      .filter(window => containsTime(day, window.lowTimeMs))
      .sort(compareByLowHeight)
      .slice(0, MAX_WINDOWS_PER_DAY)
      .sort((first, second) => first.startMs - second.startMs),
  );
}

/** The window that is open at `nowMs`, or else the next to open. */
export function findNextWindow(windows: readonly HuntWindow[], nowMs: number): HuntWindow | null {
  return windows.find(window => window.endMs > nowMs) ?? null;
}

/** Of the windows that have not ended at `nowMs`, the one with the lowest low. */
export function findBestWindow(windows: readonly HuntWindow[], nowMs: number): HuntWindow | null {
  return windows.filter(window => window.endMs > nowMs).sort(compareByLowHeight)[0] ?? null;
}
