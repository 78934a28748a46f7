import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { createPressRelay } from '../../services/reminders/createPressRelay';
import type { Reminder, ReminderScheduler } from '../../services/reminders/ReminderScheduler';
import { colors } from '../../styles';
import { SECOND_MS } from '../../utils/time';

const CHANNEL = {
  id: 'hunting-windows',
  name: 'Hunting windows',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
/** The library rejects a time that has passed, which can happen while a sync is running. */
const MIN_DELAY_MS = 2 * SECOND_MS;

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function toNotification({ id, favouriteId, title, body }: Reminder): Notification {
  return {
    id,
    // The title is the user's label, and on Android the library parses it as HTML.
    title: Platform.OS === 'android' ? escapeHtml(title) : title,
    body,
    data: { favouriteId },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      // The default style cuts the body to one line, which can drop the low's height.
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Call it while the bundle loads: Android delivers background events before any component mounts. */
export function createNativeReminderScheduler(): ReminderScheduler {
  const relay = createPressRelay();
  let channelCreation: Promise<string> | undefined;
  let hasReadInitialNotification = false;

  function reportPress(notification: Notification | undefined): void {
    const favouriteId = notification?.data?.favouriteId;
    if (typeof favouriteId === 'string') {
      relay.reportPress(favouriteId);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  // On both platforms, a press that brings the app forward arrives as a background event.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelReminder: reminderId => notifee.cancelTriggerNotification(reminderId),

    async scheduleReminder(reminder) {
      await (channelCreation ??= notifee.createChannel(CHANNEL));
      await notifee.createTriggerNotification(toNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(reminder.timeMs, Date.now() + MIN_DELAY_MS),
        // The library's default is an exact alarm, which needs a permission of its own.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    subscribeToPresses(listener) {
      // Android keeps returning the launching notification for as long as the activity lives.
      if (!hasReadInitialNotification) {
        hasReadInitialNotification = true;
        notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      }
      return relay.subscribeToPresses(listener);
    },
  };
}
