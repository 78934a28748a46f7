import type { ReminderServices } from '../../src/services/reminders/ReminderServices';

export function createPreviewReminderServices(): ReminderServices {
  return {};
}
