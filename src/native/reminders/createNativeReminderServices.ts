import type { ReminderServices } from '../../services/reminders/ReminderServices';
import { createNativeReminderScheduler } from './createNativeReminderScheduler';

export function createNativeReminderServices(): ReminderServices {
  return { reminderScheduler: createNativeReminderScheduler() };
}
