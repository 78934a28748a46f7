import { MemoryReminderScheduler } from '../../dev/reminders/MemoryReminderScheduler';

export function createFakeReminderServices() {
  return { reminderScheduler: new MemoryReminderScheduler() };
}
