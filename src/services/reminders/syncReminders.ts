import type { FavouriteLocation } from '../../models/FavouriteLocation';
import type { TideSource } from '../tides/TideSource';
import { isReminderOf, planReminders, type ReminderContext } from './planReminders';
import type { Reminder, ReminderScheduler } from './ReminderScheduler';

/** iOS keeps no more pending notifications than this. */
const MAX_REMINDER_COUNT = 64;

/**
 * Makes the scheduled reminders those of `favourites`, soonest first. A favourite whose tides fail
 * keeps the reminders that it has, and the call rejects after it has synchronised the others.
 */
export async function syncReminders(
  {
    reminderScheduler,
    tideSource,
  }: { reminderScheduler: ReminderScheduler; tideSource: TideSource },
  favourites: FavouriteLocation[],
  context: ReminderContext,
): Promise<void> {
  const scheduledIds = await reminderScheduler.listScheduledIds();
  const plannedReminders: Reminder[] = [];
  const keptIds: string[] = [];
  const errors: unknown[] = [];
  for (const favourite of favourites) {
    try {
      plannedReminders.push(...(await planReminders(tideSource, favourite, context)));
    } catch (error) {
      errors.push(error);
      keptIds.push(...scheduledIds.filter(id => isReminderOf(id, favourite.id)));
    }
  }

  const reminders = plannedReminders
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_REMINDER_COUNT - keptIds.length);
  const currentIds = new Set([...keptIds, ...reminders.map(reminder => reminder.id)]);
  const staleIds = scheduledIds.filter(id => !currentIds.has(id));
  await Promise.all(staleIds.map(id => reminderScheduler.cancelReminder(id)));
  // Unchanged reminders are scheduled again too: iOS stores wall-clock times, which shift when the
  // phone changes time zone, and Android drops its alarms when the app is force-stopped.
  await Promise.all(reminders.map(reminder => reminderScheduler.scheduleReminder(reminder)));

  if (errors.length > 0) {
    throw errors[0];
  }
}
