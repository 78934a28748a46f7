import type { Units } from '../../models/Settings';
import type { Formatter } from '../formatting/createFormatter';
import { formatDuration } from '../formatting/formatDuration';

const HEIGHT_UNITS = {
  metric: { symbol: 'm', metresPerUnit: 1 },
  imperial: { symbol: 'ft', metresPerUnit: 0.3048 },
} satisfies Record<Units, object>;

/** "−0.2" and "m", for text that styles them differently. */
export function formatHeightParts(
  formatter: Formatter,
  heightM: number,
  units: Units,
): { value: string; symbol: string } {
  const { symbol, metresPerUnit } = HEIGHT_UNITS[units];
  const digits = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return { value: formatter.formatNumber(heightM / metresPerUnit, digits), symbol };
}

/** "−0.2 m" or "−0.7 ft", with a no-break space. */
export function formatHeight(formatter: Formatter, heightM: number, units: Units): string {
  const { value, symbol } = formatHeightParts(formatter, heightM, units);
  return `${value}\u00A0${symbol}`;
}

export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}

/** "in 3 h 43 min" or "32 min ago", kept on one line. */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  const duration = formatDuration(Math.abs(timeMs - nowMs));
  return preventLineBreaks(timeMs > nowMs ? `in ${duration}` : `${duration} ago`);
}

/** "1 h 19 min left", kept on one line. */
export function formatTimeLeft(endMs: number, nowMs: number): string {
  return preventLineBreaks(`${formatDuration(endMs - nowMs)} left`);
}
