import type { Forecast } from '../../services/tides/buildForecast';
import type { TideFormatter } from '../../services/tides/createTideFormatter';
import { formatRelativeTime, formatTimeLeft } from '../../services/tides/formatTides';
import { findBestWindow, findNextWindow } from '../../services/tides/huntWindows';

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
      headline: 'No upcoming window',
    };
  }
  const { startMs, endMs } = window;
  const weekday =
    startMs < days[0].endMs ? '' : `${format.formatDate(startMs, { weekday: 'short' })} `;
  return {
    hasWindow: true,
    caption:
      startMs <= nowMs
        ? `Hunting window open · ${formatTimeLeft(endMs, nowMs)}`
        : `Next hunting window · ${formatRelativeTime(startMs, nowMs)}`,
    headline: weekday + format.formatTimeSpan(window),
  };
}

/** "Best this week: Fri, low of −0.3 m", or null if no window remains. */
export function describeBestWindow(
  format: TideFormatter,
  { windows, days }: Forecast,
  nowMs: number,
): string | null {
  const window = findBestWindow(windows, nowMs);
  if (window === null) {
    return null;
  }
  const { lowTimeMs, lowHeightM } = window;
  const day =
    lowTimeMs < days[0].endMs ? 'today' : format.formatDate(lowTimeMs, { weekday: 'short' });
  return `Best this week: ${day}, low of ${format.formatHeight(lowHeightM)}`;
}
