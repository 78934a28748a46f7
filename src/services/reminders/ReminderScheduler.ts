import type { Unsubscribe } from '../platform/Lifecycle';

/** A local notification. */
export interface Reminder {
  id: string;
  favouriteId: string;
  timeMs: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /** The reminders that have not been shown yet. */
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled reminder with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /** Also reports a press from before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (favouriteId: string) => void): Unsubscribe;
}
