import type { FavouriteLocation } from '../../models/FavouriteLocation';
import type { HuntWindow } from '../../models/HuntWindow';
import type { Units } from '../../models/Settings';
import { HOUR_MS } from '../../utils/time';
import type { Formatter } from '../formatting/createFormatter';
import { createTideFormatter, type TideFormatter } from '../tides/createTideFormatter';
import { findHuntWindows } from '../tides/huntWindows';
import type { TideSource } from '../tides/TideSource';
import { findTimeZone, listDays } from '../tides/timeZones';
import type { Reminder } from './ReminderScheduler';

const LEAD_TIME_MS = HOUR_MS;
/** Today and the 14 days after it. */
const PLANNED_DAY_COUNT = 15;

export interface ReminderContext {
  nowMs: number;
  units: Units;
  formatter: Formatter;
  phoneTimeZone: string;
}

export function isReminderOf(reminderId: string, favouriteId: string): boolean {
  return reminderId.startsWith(`${favouriteId}:`);
}

function describeWindow(window: HuntWindow, formatter: TideFormatter): string {
  const zoneName = formatter.differsFromPhone(window.startMs)
    ? ` ${formatter.formatZoneName(window.startMs)}`
    : '';
  const height = formatter.formatHeight(window.lowHeightM);
  return `Hunting window ${formatter.formatTimeSpan(window)}${zoneName} · low of ${height}`;
}

/** One reminder before each coming flagged window of `favourite`. Rejects when the source does. */
export async function planReminders(
  tideSource: TideSource,
  favourite: FavouriteLocation,
  context: ReminderContext,
): Promise<Reminder[]> {
  const timeZone = findTimeZone(favourite, context.phoneTimeZone);
  const formatter = createTideFormatter(context.formatter, context.units, timeZone);
  const days = listDays(timeZone, context.nowMs, PLANNED_DAY_COUNT);
  // The extra day covers a 25-hour day.
  const dayCount = PLANNED_DAY_COUNT + 1;
  const { id, lat, lng, label } = favourite;
  const extremes = await tideSource.getExtremes(lat, lng, dayCount, days[0].startMs);
  return findHuntWindows(favourite, extremes, days)
    .map(window => ({
      id: `${id}:${window.lowTimeMs}`,
      favouriteId: id,
      timeMs: window.startMs - LEAD_TIME_MS,
      title: label,
      body: describeWindow(window, formatter),
    }))
    .filter(reminder => reminder.timeMs > context.nowMs);
}
