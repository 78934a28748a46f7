import type { Units } from '../../models/Settings';
import type { TimeSpan } from '../../models/TimeSpan';
import type { Formatter } from '../formatting/createFormatter';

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

/** "11:24 AM – 3:24 PM". */
export function formatTimeSpan(formatter: Formatter, span: TimeSpan, timeZone: string): string {
  const start = formatter.formatTime(span.startMs, timeZone);
  return `${start} – ${formatter.formatTime(span.endMs, timeZone)}`;
}
