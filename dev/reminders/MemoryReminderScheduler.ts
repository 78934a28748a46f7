import { createPressRelay } from '../../src/services/reminders/createPressRelay';
import type { Reminder, ReminderScheduler } from '../../src/services/reminders/ReminderScheduler';

/** Holds the schedule in memory, for the preview and for tests. */
export class MemoryReminderScheduler implements ReminderScheduler {
  private readonly reminders = new Map<string, Reminder>();
  private readonly relay = createPressRelay();

  subscribeToPresses = this.relay.subscribeToPresses;
  pressReminder = this.relay.reportPress;

  /** Soonest first. */
  listReminders(): Reminder[] {
    return [...this.reminders.values()].sort((first, second) => first.timeMs - second.timeMs);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.reminders.keys()];
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.reminders.set(reminder.id, reminder);
  }

  async cancelReminder(reminderId: string): Promise<void> {
    this.reminders.delete(reminderId);
  }
}
