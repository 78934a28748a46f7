import type { ReminderServices } from '../../services/reminders/ReminderServices';

export function createNativeReminderServices(): ReminderServices {
  return {};
}
