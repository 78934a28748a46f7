import type { Units } from '../../models/Settings';
import type { TideExtreme } from '../../models/TideExtreme';
import type { TimeSpan } from '../../models/TimeSpan';
import type { Formatter } from '../formatting/createFormatter';
import { formatHeight, formatHeightParts, preventLineBreaks } from './formatTides';

export const EXTREME_NAMES = { high: 'High', low: 'Low' } as const;

/** Formats in one beach's time zone and in the user's units. */
export interface TideFormatter {
  formatDate(timeMs: number, options: Intl.DateTimeFormatOptions): string;
  formatTime(timeMs: number): string;
  /** It can wrap at the dash, but not inside a time. */
  formatTimeSpan(span: TimeSpan): string;
  formatHeight(heightM: number): string;
  formatHeightParts(heightM: number): { value: string; symbol: string };
  /** "Low −0.2 m at 1:24 PM". */
  describeExtreme(extreme: TideExtreme): string;
  /** "EST" or "GMT+10". */
  formatZoneName(timeMs: number): string;
  /** Whether the beach's clock and the phone's read differently at `timeMs`. */
  differsFromPhone(timeMs: number): boolean;
}

export function createTideFormatter(
  formatter: Formatter,
  units: Units,
  timeZone: string,
): TideFormatter {
  const formatTime = (timeMs: number): string => formatter.formatTime(timeMs, timeZone);
  const formatDate: TideFormatter['formatDate'] = (timeMs, options) =>
    formatter.formatDate(timeMs, { ...options, timeZone });
  const clockOptions = { weekday: 'short', hour: 'numeric', minute: '2-digit' } as const;

  return {
    formatDate,
    formatTime,
    formatTimeSpan: ({ startMs, endMs }) =>
      [startMs, endMs].map(formatTime).map(preventLineBreaks).join(' – '),
    formatHeight: heightM => formatHeight(formatter, heightM, units),
    formatHeightParts: heightM => formatHeightParts(formatter, heightM, units),
    describeExtreme({ type, heightM, time }) {
      const height = formatHeight(formatter, heightM, units);
      return `${EXTREME_NAMES[type]} ${height} at ${formatTime(Date.parse(time))}`;
    },
    formatZoneName(timeMs) {
      // Intl cannot format the name alone, and `formatToParts` is unreliable on Hermes.
      const text = formatDate(timeMs, { day: 'numeric', timeZoneName: 'short' });
      return text.match(/[A-Z]{2,}(?:[+−-][\d:]+)?/)?.[0] ?? timeZone;
    },
    differsFromPhone: timeMs =>
      formatDate(timeMs, clockOptions) !== formatter.formatDate(timeMs, clockOptions),
  };
}
