import { formatDuration } from '../../services/formatting/formatDuration';
import type { Forecast } from '../../services/tides/buildForecast';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { findNextWindow } from '../../services/tides/huntWindows';

interface NextWindowText {
  hasWindow: boolean;
  caption: string;
  headline: string;
}

export function describeNextWindow(
  format: TideFormatter,
  { windows, days }: Forecast,
  nowMs: number,
): NextWindowText {
  const window = findNextWindow(windows, nowMs);
  if (window === null) {
    return {
      hasWindow: false,
      caption: 'No low tide in daylight',
      headline: 'No window this week',
    };
  }
  const { startMs, endMs } = window;
  const weekday =
    startMs < days[0].endMs ? '' : `${format.formatDate(startMs, { weekday: 'short' })} `;
  return {
    hasWindow: true,
    caption:
      startMs <= nowMs
        ? `Hunting window open · ${formatDuration(endMs - nowMs)} left`
        : `Next hunting window · in ${formatDuration(startMs - nowMs)}`,
    headline: weekday + format.formatTimeSpan(window),
  };
}
