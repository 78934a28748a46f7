import type { ReminderScheduler } from './ReminderScheduler';

export interface ReminderServices {
  reminderScheduler: ReminderScheduler;
}
