import type { TideCurve } from '../../models/TideCurve';
import type { TimeSpan } from '../../models/TimeSpan';
import { getHeightM } from '../../services/tides/tideCurves';
import { containsTime, getDurationMs } from '../../services/tides/timeSpans';

/** A smaller tide is drawn nearly flat, not stretched to the full height. */
const MIN_HEIGHT_RANGE_M = 0.3;

interface PlotFrame {
  width: number;
  height: number;
  /** The space above the highest and below the lowest point of the curve. */
  topInset: number;
  bottomInset: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Maps a span of a tide curve onto a frame. */
export interface Plot extends PlotFrame {
  span: TimeSpan;
  getPoint(timeMs: number): Point;
  getTimeMs(x: number): number;
  /** The corners of the line from `startMs` to `endMs`, with both ends. */
  listPoints(part: TimeSpan): Point[];
}

function listCornerTimesMs(curve: TideCurve, span: TimeSpan): number[] {
  const sampleTimesMs = curve.heightsM.map((_, index) => curve.startMs + index * curve.stepMs);
  return [span.startMs, ...sampleTimesMs.filter(timeMs => containsTime(span, timeMs)), span.endMs];
}

/** The heights of `scaleSpan` fill the frame. Plots that share it join up side by side. */
export function createPlot(
  curve: TideCurve,
  span: TimeSpan,
  frame: PlotFrame,
  scaleSpan = span,
): Plot {
  const heightsM = listCornerTimesMs(curve, scaleSpan).map(timeMs => getHeightM(curve, timeMs));
  const [minM, maxM] = [Math.min(...heightsM), Math.max(...heightsM)];
  const innerHeight = frame.height - frame.topInset - frame.bottomInset;
  const pointsPerMetre = innerHeight / Math.max(MIN_HEIGHT_RANGE_M, maxM - minM);
  const middleY = frame.topInset + innerHeight / 2;
  const msPerPoint = getDurationMs(span) / frame.width;

  const getPoint = (timeMs: number): Point => ({
    x: (timeMs - span.startMs) / msPerPoint,
    y: middleY - (getHeightM(curve, timeMs) - (minM + maxM) / 2) * pointsPerMetre,
  });

  return {
    ...frame,
    span,
    getPoint,
    getTimeMs: x => span.startMs + x * msPerPoint,
    listPoints: part => listCornerTimesMs(curve, part).map(getPoint),
  };
}

export function createLinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

/** The area between the line through `points` and `bottomY`. */
export function createAreaPath(points: readonly Point[], bottomY: number): string {
  return `${createLinePath(points)}V${bottomY}H${points[0].x.toFixed(2)}Z`;
}
