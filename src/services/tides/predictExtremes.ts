import { createTidePredictor, type TidePrediction } from '@neaps/tide-predictor';
import type { TideExtreme } from '../../models/TideExtreme';
import type { TimeSpan } from '../../models/TimeSpan';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import type { HarmonicStation } from './harmonicStations';
import { containsTime, floorToStep, roundToStep } from './timeSpans';

/** A high and a low that differ by less than this are a ripple, not a tide. */
const MIN_RANGE_M = 0.01;
/** Offsets move extremes across a span's edges, and ripples are judged by their neighbours. */
const PADDING_MS = DAY_MS;

export interface TidePoint {
  timeMs: number;
  heightM: number;
}

export interface TurningPoint extends TidePoint {
  type: TideExtreme['type'];
  /** The same extreme at the reference station. */
  reference: TidePoint;
}

export function createReferencePredictor(station: HarmonicStation): TidePrediction {
  return createTidePredictor(station.constituents, {
    offset: station.meanLevelM,
    // NOAA derives its constants with Schureman's corrections.
    nodeCorrections: station.id.startsWith('noaa/') ? 'schureman' : 'iho',
    // The library's filter removes single extremes, which leaves two highs or two lows in a row.
    prominenceThreshold: 0,
  });
}

/** Starts at midnight UTC, so that every span of one day predicts the same times. */
export function padSpan({ startMs, endMs }: TimeSpan): { start: Date; end: Date } {
  return {
    start: new Date(floorToStep(startMs, DAY_MS) - PADDING_MS),
    end: new Date(endMs + PADDING_MS),
  };
}

/** Removes adjacent pairs, smallest first, until `measurePair` is at least `minimum` for all. */
function removePairsBelow(
  points: readonly TurningPoint[],
  minimum: number,
  measurePair: (first: TurningPoint, second: TurningPoint) => number,
): TurningPoint[] {
  const remaining = [...points];
  while (remaining.length >= 2) {
    const measures = remaining.slice(1).map((point, index) => measurePair(remaining[index], point));
    const smallest = Math.min(...measures);
    if (smallest >= minimum) {
      return remaining;
    }
    remaining.splice(measures.indexOf(smallest), 2);
  }
  // A single extreme has no range.
  return [];
}

function applyOffsets(station: HarmonicStation, point: TurningPoint): TurningPoint {
  if (station.offsets === null) {
    return point;
  }
  const { delayMinutes, heightRatio, addedHeightM } = station.offsets[point.type];
  return {
    ...point,
    timeMs: point.timeMs + delayMinutes * MINUTE_MS,
    heightM: point.heightM * heightRatio + addedHeightM,
  };
}

/** The alternating highs and lows of `span` and of about a day on each side. */
export function listTurningPoints(station: HarmonicStation, span: TimeSpan): TurningPoint[] {
  const referencePoints = createReferencePredictor(station)
    .getExtremesPrediction(padSpan(span))
    // The library can find an extreme twice when it falls on its daily change of node corrections.
    .filter((extreme, index, extremes) => extreme.high !== extremes[index - 1]?.high)
    .map(({ time, level, high }): TurningPoint => {
      const reference = { timeMs: roundToStep(time.getTime(), MINUTE_MS), heightM: level };
      return { ...reference, type: high ? 'high' : 'low', reference };
    });
  const stationPoints = removePairsBelow(referencePoints, MIN_RANGE_M, (first, second) =>
    Math.abs(second.heightM - first.heightM),
  ).map(point => applyOffsets(station, point));
  // Unequal delays can swap a high with a low that was close to it in time.
  return removePairsBelow(
    stationPoints,
    MINUTE_MS,
    (first, second) => second.timeMs - first.timeMs,
  );
}

export function roundToMillimetre(heightM: number): number {
  return Math.round(heightM * 1000) / 1000;
}

/** The station's highs and lows in `span`, to the minute and the millimetre. */
export function predictExtremes(
  station: HarmonicStation,
  span: TimeSpan,
  nowMs: number,
): TideExtreme[] {
  const fetchedAt = new Date(nowMs).toISOString();
  return listTurningPoints(station, span)
    .filter(({ timeMs }) => containsTime(span, timeMs))
    .map(({ timeMs, heightM, type }) => ({
      stationId: station.id,
      time: new Date(timeMs).toISOString(),
      heightM: roundToMillimetre(heightM),
      type,
      fetchedAt,
    }));
}
