import type { HuntWindow } from '../../models/HuntWindow';
import type { TideExtreme } from '../../models/TideExtreme';
import type { Formatter } from '../formatting/createFormatter';
import type { ForecastDay } from './buildForecast';
import type { TideFormatter } from './createTideFormatter';
import { formatRelativeTime, formatTimeLeft } from './formatTides';
import { getDurationMs } from './timeSpans';

const DATUM_NAMES: Record<string, string | undefined> = {
  LAT: 'lowest astronomical tide',
  LLWLT: 'lower low water, large tide',
  MLLW: 'mean lower low water',
  MLWS: 'mean low water springs',
  MSL: 'mean sea level',
  NLLW: 'nearly lowest low water',
  TLT: 'theoretical lowest tide',
};

export function describeDatum(datum: string): string {
  const name = DATUM_NAMES[datum];
  return name ? `Heights above ${name} (${datum})` : 'Heights above local chart datum';
}

/** In the phone's time zone, with the date unless it is today. */
export function describeLastUpdate(formatter: Formatter, fetchedAt: string, nowMs: number): string {
  const formatDay = (timeMs: number): string =>
    formatter.formatDate(timeMs, { month: 'short', day: 'numeric' });
  const fetchedMs = Date.parse(fetchedAt);
  const day = formatDay(fetchedMs) === formatDay(nowMs) ? '' : `${formatDay(fetchedMs)}, `;
  return `Last updated ${day}${formatter.formatTime(fetchedMs)}`;
}

export function describeCountdown({ startMs, endMs }: HuntWindow, nowMs: number): string {
  if (nowMs >= endMs) {
    return 'Ended';
  }
  return nowMs >= startMs
    ? `Open now · ${formatTimeLeft(endMs, nowMs)}`
    : `Opens ${formatRelativeTime(startMs, nowMs)}`;
}

export function findNextExtreme(
  extremes: readonly TideExtreme[],
  timeMs: number,
): TideExtreme | null {
  return extremes.find(extreme => Date.parse(extreme.time) > timeMs) ?? null;
}

export function describeExtremes(format: TideFormatter, day: ForecastDay): string {
  return day.extremes.map(format.describeExtreme).join(', ') || 'No high or low tide';
}

export function describeDaylight(format: TideFormatter, day: ForecastDay): string {
  if (day.daylight.length === 0) {
    return 'The sun stays down all day';
  }
  if (getDurationMs(day.daylight[0]) === getDurationMs(day)) {
    return 'The sun stays up all day';
  }
  return `Daylight ${day.daylight.map(format.formatTimeSpan).join(' and ')}`;
}

/** Why `day` has no window. */
export function explainMissingWindow(day: ForecastDay): string {
  if (day.daylight.length === 0) {
    return 'There is no daylight on this day.';
  }
  return day.extremes.some(extreme => extreme.type === 'low')
    ? 'The tide is only low after dark.'
    : 'There is no low tide on this day.';
}

/** The text alternative of a day's curve. */
export function describeCurve(format: TideFormatter, day: ForecastDay): string {
  const date = format.formatDate(day.startMs, { weekday: 'long', month: 'long', day: 'numeric' });
  const windows = day.windows.map(window => `Hunting window ${format.formatTimeSpan(window)}`);
  return [`Tide curve for ${date}`, describeExtremes(format, day), ...windows].join('. ');
}
