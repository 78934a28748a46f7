import type { Coordinates } from '../../models/Coordinates';
import { type Find, hasLocation } from '../../models/Find';
import type { Units } from '../../models/Settings';
import { SECOND_MS } from '../../utils/time';
import type { Formatter } from '../formatting/createFormatter';
import { formatTimer } from '../formatting/formatDuration';
import { formatConfidence } from '../scan/scanText';
import { formatSize } from './toothSize';

const NO_BREAK_SPACE = '\u00A0';

/** Always with a decimal point, as map apps expect. Five places are about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatLikelihood(confidence: number): string {
  return `${formatConfidence(confidence)} likely`;
}

/** "Today, 12:47 PM", "Jan 3, 9:30 AM", or with the year if it is not the current one. */
export function formatFindTime(timeMs: number, nowMs: number, formatter: Formatter): string {
  const matchesNow = (options: Intl.DateTimeFormatOptions): boolean =>
    formatter.formatDate(timeMs, options) === formatter.formatDate(nowMs, options);
  const year = matchesNow({ year: 'numeric' }) ? undefined : 'numeric';
  const day = matchesNow({ year: 'numeric', month: 'numeric', day: 'numeric' })
    ? 'Today'
    : formatter.formatDate(timeMs, { year, month: 'short', day: 'numeric' });
  return `${day}, ${formatter.formatTime(timeMs)}`;
}

export function formatFindSize({ sizeMm }: Find, units: Units, formatter: Formatter): string {
  return sizeMm === null ? 'Not measured' : formatSize(sizeMm, units, formatter);
}

export function formatFindPlace(find: Find): string {
  return find.placeName ?? (hasLocation(find) ? 'Unnamed place' : 'No location');
}

/** "47 finds · largest 58 mm · 4 beaches", which wraps only between totals. */
export function formatTotals(finds: Find[], units: Units, formatter: Formatter): string {
  const largestMm = finds.reduce((largest, find) => Math.max(largest, find.sizeMm ?? 0), 0);
  const placeNames = new Set(finds.map(find => find.placeName?.toLowerCase()));
  placeNames.delete(undefined);
  return [
    formatter.formatCount(finds.length, 'find'),
    largestMm > 0 && `largest ${formatSize(largestMm, units, formatter)}`,
    placeNames.size > 0 && formatter.formatCount(placeNames.size, 'beach', 'beaches'),
  ]
    .filter(total => total !== false)
    .map(total => total.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

/** "0:12", or "Video" if the duration is unknown. */
export function formatVideoDuration(durationSec: number | null): string {
  return durationSec === null ? 'Video' : formatTimer(Math.round(durationSec) * SECOND_MS);
}
