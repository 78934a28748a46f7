import type { ReminderServices } from '../../src/services/reminders/ReminderServices';
import { defineAction, logEvent } from '../controls/previewControls';
import { MemoryReminderScheduler } from './MemoryReminderScheduler';
import { showNotificationBanner } from './showNotificationBanner';

export function createPreviewReminderServices(): ReminderServices {
  const reminderScheduler = new MemoryReminderScheduler();

  defineAction({
    id: 'showNextReminder',
    group: 'Tides',
    label: 'Show the next reminder now',
    run() {
      const reminders = reminderScheduler.listReminders();
      const [next] = reminders;
      if (next === undefined) {
        logEvent('No reminder is scheduled');
        return;
      }
      logEvent(`Reminder 1 of ${reminders.length}, due ${new Date(next.timeMs).toLocaleString()}`);
      showNotificationBanner(next, () => reminderScheduler.pressReminder(next.favouriteId));
    },
  });

  return { reminderScheduler };
}
