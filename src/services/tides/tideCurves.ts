import type { TideCurve } from '../../models/TideCurve';
import type { TimeSpan } from '../../models/TimeSpan';

export function getCurveSpan({ startMs, stepMs, heightsM }: TideCurve): TimeSpan {
  return { startMs, endMs: startMs + stepMs * (heightsM.length - 1) };
}

/** The value at `fraction` of the way from `start` to `end`. It never leaves that range. */
export function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * Math.min(1, Math.max(0, fraction));
}

/** The height at `timeMs`. Outside the curve, it is the height at the nearer end. */
export function getHeightM({ startMs, stepMs, heightsM }: TideCurve, timeMs: number): number {
  const position = (timeMs - startMs) / stepMs;
  const index = Math.min(heightsM.length - 2, Math.max(0, Math.floor(position)));
  return interpolateLinearly(heightsM[index], heightsM[index + 1], position - index);
}
