import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '../../models/Coordinates';
import type { TimeSpan } from '../../models/TimeSpan';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time';
import { findBorderTownZone } from './borderTowns';
import { floorToStep } from './timeSpans';

/** Every UTC offset in use is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;
/** The steps of a binary search that reaches back over 31 hours. */
const SEARCH_STEPS_MS = [64, 32, 16, 8, 4, 2, 1].map(count => count * OFFSET_STEP_MS);
/** From the start of any day, this is inside the next day. */
const NEXT_DAY_OFFSET_MS = DAY_MS + 3 * HOUR_MS;

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * On Hermes, Intl is backed by the OS: constructors are slow, and hour cycles and `formatToParts`
 * vary. This module therefore only formats days of the month and compares them for equality.
 */
function getDayFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    dayFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, day: 'numeric' });
  dayFormats.set(timeZone, format);
  return format;
}

/** The IANA zone at `coordinates`, or `phoneTimeZone` if the OS is too old to know that zone. */
export function findTimeZone({ lat, lng }: Coordinates, phoneTimeZone: string): string {
  const timeZone = findBorderTownZone({ lat, lng }) ?? lookUpTimeZone(lat, lng);
  try {
    getDayFormat(timeZone);
    return timeZone;
  } catch {
    return phoneTimeZone;
  }
}

/** The first instant of the calendar day in `timeZone` that contains `timeMs`. */
export function findDayStartMs(timeZone: string, timeMs: number): number {
  const dayFormat = getDayFormat(timeZone);
  const day = dayFormat.format(timeMs);
  return SEARCH_STEPS_MS.reduce(
    (startMs, stepMs) => (dayFormat.format(startMs - stepMs) === day ? startMs - stepMs : startMs),
    floorToStep(timeMs, OFFSET_STEP_MS),
  );
}

/** `dayCount` calendar days from the one that contains `timeMs`. A day can last 23 to 25 hours. */
export function listDays(timeZone: string, timeMs: number, dayCount: number): TimeSpan[] {
  const days: TimeSpan[] = [];
  let startMs = findDayStartMs(timeZone, timeMs);
  while (days.length < dayCount) {
    const endMs = findDayStartMs(timeZone, startMs + NEXT_DAY_OFFSET_MS);
    days.push({ startMs, endMs });
    startMs = endMs;
  }
  return days;
}
