import type { CachedTides } from '../../models/CachedTides';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import type { HuntWindow } from '../../models/HuntWindow';
import type { TideExtreme } from '../../models/TideExtreme';
import type { TimeSpan } from '../../models/TimeSpan';
import { listDaylight } from './daylight';
import { FORECAST_DAY_COUNT } from './fetchTides';
import { findHuntWindows } from './huntWindows';
import { getCurveSpan } from './tideCurves';
import { clipSpans, containsTime } from './timeSpans';
import { listDays } from './timeZones';

/** One calendar day at the beach. */
export interface ForecastDay extends TimeSpan {
  extremes: TideExtreme[];
  windows: HuntWindow[];
  daylight: TimeSpan[];
}

export interface Forecast extends CachedTides {
  timeZone: string;
  /** Today, then up to six more days. */
  days: ForecastDay[];
  windows: HuntWindow[];
}

/** The days that `tides` fully cover, from the one that contains `timeMs`. Null if it is not one. */
export function buildForecast(
  favourite: FavouriteLocation,
  tides: CachedTides,
  timeZone: string,
  timeMs: number,
): Forecast | null {
  const coverage = getCurveSpan(tides.curve);
  const days = listDays(timeZone, timeMs, FORECAST_DAY_COUNT).filter(
    day => day.endMs <= coverage.endMs,
  );
  if (days.length === 0 || days[0].startMs < coverage.startMs) {
    return null;
  }
  const windows = findHuntWindows(favourite, tides.extremes, days);
  const daylight = listDaylight(favourite, coverage);
  return {
    ...tides,
    timeZone,
    windows,
    days: days.map(day => ({
      ...day,
      extremes: tides.extremes.filter(extreme => containsTime(day, Date.parse(extreme.time))),
      windows: windows.filter(window => containsTime(day, window.lowTimeMs)),
      daylight: clipSpans(daylight, day),
    })),
  };
}
