import type { TideCurve } from '../../models/TideCurve';
import type { TimeSpan } from '../../models/TimeSpan';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import type { HarmonicStation } from './harmonicStations';
import {
  createReferencePredictor,
  listTurningPoints,
  padSpan,
  roundToMillimetre,
  type TurningPoint,
} from './predictExtremes';
import { getHeightM, interpolateLinearly } from './tideCurves';
import { floorToStep } from './timeSpans';

/** Straight lines between samples this close are within 0.4% of a twice-daily tide's amplitude. */
const STEP_MS = 20 * MINUTE_MS;

function predictReferenceCurve(station: HarmonicStation, span: TimeSpan): TideCurve {
  const timeline = createReferencePredictor(station).getTimelinePrediction({
    ...padSpan(span),
    timeFidelity: STEP_MS / SECOND_MS,
  });
  return {
    startMs: timeline[0].time.getTime(),
    stepMs: STEP_MS,
    heightsM: timeline.map(point => point.level),
  };
}

/** Stretches the reference curve, in time and height, to pass through the station's own extremes. */
function getStretchedHeightM(
  referenceCurve: TideCurve,
  points: readonly TurningPoint[],
  timeMs: number,
): number {
  const nextIndex = points.findIndex((point, index) => index > 0 && point.timeMs > timeMs);
  const pairIndex = (nextIndex === -1 ? points.length - 1 : nextIndex) - 1;
  const [from, to] = [points[pairIndex], points[pairIndex + 1]];
  const timeFraction = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  const referenceHeightM = getHeightM(
    referenceCurve,
    interpolateLinearly(from.reference.timeMs, to.reference.timeMs, timeFraction),
  );
  const heightFraction =
    (referenceHeightM - from.reference.heightM) / (to.reference.heightM - from.reference.heightM);
  return interpolateLinearly(from.heightM, to.heightM, heightFraction);
}

/** The station's water level over `span`, passing through the extremes of `predictExtremes`. */
export function predictCurve(station: HarmonicStation, span: TimeSpan): TideCurve {
  const referenceCurve = predictReferenceCurve(station, span);
  const points = station.offsets === null ? [] : listTurningPoints(station, span);
  const startMs = floorToStep(span.startMs, STEP_MS);
  const sampleCount = Math.ceil((span.endMs - startMs) / STEP_MS) + 1;
  const heightsM = Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = startMs + index * STEP_MS;
    return points.length === 0
      ? getHeightM(referenceCurve, timeMs)
      : getStretchedHeightM(referenceCurve, points, timeMs);
  });
  return { startMs, stepMs: STEP_MS, heightsM: heightsM.map(roundToMillimetre) };
}
