import type { TimeSpan } from '../../models/TimeSpan';

export function containsTime({ startMs, endMs }: TimeSpan, timeMs: number): boolean {
  return startMs <= timeMs && timeMs < endMs;
}

export function getDurationMs({ startMs, endMs }: TimeSpan): number {
  return endMs - startMs;
}

/** The parts of `spans` that lie inside `bounds`. */
export function clipSpans(spans: readonly TimeSpan[], bounds: TimeSpan): TimeSpan[] {
  return spans
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(span => getDurationMs(span) > 0);
}

/** The parts of `bounds` that `spans` leave uncovered. `spans` are in time order and disjoint. */
export function invertSpans(spans: readonly TimeSpan[], bounds: TimeSpan): TimeSpan[] {
  const gapStartsMs = [bounds.startMs, ...spans.map(span => span.endMs)];
  const gapEndsMs = [...spans.map(span => span.startMs), bounds.endMs];
  return clipSpans(
    gapStartsMs.map((startMs, index) => ({ startMs, endMs: gapEndsMs[index] })),
    bounds,
  );
}

export function roundToStep(timeMs: number, stepMs: number): number {
  return Math.round(timeMs / stepMs) * stepMs;
}

export function floorToStep(timeMs: number, stepMs: number): number {
  return Math.floor(timeMs / stepMs) * stepMs;
}
