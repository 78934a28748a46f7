import { useState } from 'react';
import type { TimeSpan } from '../../models/TimeSpan';
import { interpolateLinearly } from '../../services/tides/tideCurves';
import { containsTime, roundToStep } from '../../services/tides/timeSpans';
import { MINUTE_MS } from '../../utils/time';

const READING_STEP_MS = 5 * MINUTE_MS;

export interface ChartSelection {
  dayIndex: number;
  /** The time that the user touched on the selected day, or null while the present is shown. */
  readingMs: number | null;
  /** While true, a drag moves the reading and scrolls nothing. */
  isScrubbing: boolean;
  selectDay(dayIndex: number): void;
  /** `fraction` is 0 at the start of the selected day and 1 at its end. */
  readAtFraction(fraction: number): void;
  setIsScrubbing(isScrubbing: boolean): void;
}

/** Holds times, not indexes, so that the selection stays on its date when midnight passes. */
export function useChartSelection(days: readonly TimeSpan[]): ChartSelection {
  const [dayStartMs, setDayStartMs] = useState(days[0].startMs);
  const [touchedMs, setTouchedMs] = useState<number | null>(null);
  const [isScrubbing, setIsScrubbing] = useState(false);

  const day = days.find(({ startMs }) => startMs === dayStartMs) ?? days[0];

  return {
    dayIndex: days.indexOf(day),
    readingMs: touchedMs !== null && containsTime(day, touchedMs) ? touchedMs : null,
    isScrubbing,
    setIsScrubbing,
    selectDay(dayIndex) {
      setDayStartMs(days[dayIndex].startMs);
      setTouchedMs(null);
    },
    readAtFraction(fraction) {
      const timeMs = roundToStep(
        interpolateLinearly(day.startMs, day.endMs, fraction),
        READING_STEP_MS,
      );
      setTouchedMs(Math.min(timeMs, day.endMs - READING_STEP_MS));
    },
  };
}
