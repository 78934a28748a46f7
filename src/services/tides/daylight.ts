import { getTimes } from 'suncalc';
import type { Coordinates } from '../../models/Coordinates';
import type { TimeSpan } from '../../models/TimeSpan';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import { clipSpans, floorToStep, roundToStep } from './timeSpans';

/** Solar days differ from 24 hours by seconds, so consecutive polar days do not meet exactly. */
const MERGE_TOLERANCE_MS = 2 * MINUTE_MS;

/** Sunrise to sunset of the solar day around `noonMs`, or null in polar night. */
function findSolarDaylight({ lat, lng }: Coordinates, noonMs: number): TimeSpan | null {
  const { sunrise, sunset, solarNoon, alwaysDown } = getTimes(new Date(noonMs), lat, lng);
  if (alwaysDown) {
    return null;
  }
  return {
    startMs: roundToStep(sunrise?.getTime() ?? solarNoon.getTime() - DAY_MS / 2, MINUTE_MS),
    endMs: roundToStep(sunset?.getTime() ?? solarNoon.getTime() + DAY_MS / 2, MINUTE_MS),
  };
}

/** The parts of `span` when the sun is up at `coordinates`, in time order. */
export function listDaylight(coordinates: Coordinates, span: TimeSpan): TimeSpan[] {
  const noonOffsetMs = DAY_MS / 2 - (coordinates.lng / 360) * DAY_MS;
  const firstNoonMs = floorToStep(span.startMs, DAY_MS) - DAY_MS + noonOffsetMs;
  const intervals: TimeSpan[] = [];
  for (let noonMs = firstNoonMs; noonMs < span.endMs + DAY_MS; noonMs += DAY_MS) {
    const daylight = findSolarDaylight(coordinates, noonMs);
    const previous = intervals[intervals.length - 1];
    if (daylight && previous && daylight.startMs - previous.endMs <= MERGE_TOLERANCE_MS) {
      previous.endMs = daylight.endMs;
    } else if (daylight) {
      intervals.push(daylight);
    }
  }
  return clipSpans(intervals, span);
}
