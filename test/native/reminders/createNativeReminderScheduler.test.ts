import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidStyle,
  type Event,
  EventType,
  type TimestampTrigger,
} from 'react-native-notify-kit';
import { createNativeReminderScheduler } from '../../../src/native/reminders/createNativeReminderScheduler';
import type { Reminder } from '../../../src/services/reminders/ReminderScheduler';
import { HOUR_MS } from '../../../src/utils/time';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const REMINDER: Reminder = {
  id: 'folly:1',
  favouriteId: 'folly',
  timeMs: Date.now() + HOUR_MS,
  title: 'Folly pier',
  body: 'Hunting window',
};
const NOTIFICATION = { data: { favouriteId: 'folly' } };
const PRESS_EVENT: Event = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

const flushPromises = () => new Promise(resolve => setTimeout(resolve));
const emitEvent = (kind: 'onForegroundEvent' | 'onBackgroundEvent', event: Event) =>
  jest.mocked(notifee[kind]).mock.lastCall![0](event);

async function scheduleReminder(fields: Partial<Reminder> = {}) {
  await createNativeReminderScheduler().scheduleReminder({ ...REMINDER, ...fields });
  const [notification, trigger] = jest.mocked(notifee.createTriggerNotification).mock.lastCall!;
  return { notification, trigger: trigger as TimestampTrigger };
}

function subscribeToPresses(scheduler = createNativeReminderScheduler()) {
  const listener = jest.fn();
  scheduler.subscribeToPresses(listener);
  return listener;
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test('a reminder carries its id, texts and favourite', async () => {
  const { notification } = await scheduleReminder();

  expect(notification).toMatchObject({ id: 'folly:1', title: 'Folly pier', ...NOTIFICATION });
});

test('a reminder uses an alarm that needs no exact-alarm permission', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({
    timestamp: REMINDER.timeMs,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a reminder is posted to the channel that was created for it', async () => {
  const { notification } = await scheduleReminder();

  const [channel] = jest.mocked(notifee.createChannel).mock.lastCall!;
  expect(notification.android?.channelId).toBe(channel.id);
});

test('on Android the whole body can be read', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.android?.style).toEqual({ type: AndroidStyle.BIGTEXT, text: REMINDER.body });
});

test('a time that has just passed is moved into the future, as the library requires', async () => {
  const startMs = Date.now();

  const { trigger } = await scheduleReminder({ timeMs: startMs - 1 });

  expect(trigger.timestamp).toBeGreaterThan(startMs);
});

test('on Android a label is not read as HTML', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  const { notification } = await scheduleReminder({ title: 'Pier <north> & dunes' });

  platform.restore();
  expect(notification.title).toBe('Pier &lt;north> &amp; dunes');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a press from %s is reported',
  kind => {
    const listener = subscribeToPresses();

    emitEvent(kind, PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['folly']]);
  },
);

test('a delivery is not a press', () => {
  const listener = subscribeToPresses();

  emitEvent('onForegroundEvent', { ...PRESS_EVENT, type: EventType.DELIVERED });

  expect(listener).not.toHaveBeenCalled();
});

test('a press before the app has mounted is reported on subscription', () => {
  const scheduler = createNativeReminderScheduler();
  emitEvent('onBackgroundEvent', PRESS_EVENT);

  expect(subscribeToPresses(scheduler).mock.calls).toEqual([['folly']]);
});

describe('the notification that launched the app', () => {
  beforeEach(() => {
    const initial = { notification: NOTIFICATION, pressAction: { id: 'default' } };
    jest.mocked(notifee.getInitialNotification).mockResolvedValue(initial);
  });

  test('is reported', async () => {
    const listener = subscribeToPresses();

    await flushPromises();

    expect(listener.mock.calls).toEqual([['folly']]);
  });

  test('is not reported again to a later subscriber', async () => {
    const scheduler = createNativeReminderScheduler();
    subscribeToPresses(scheduler);
    await flushPromises();

    const laterListener = subscribeToPresses(scheduler);
    await flushPromises();

    expect(laterListener).not.toHaveBeenCalled();
  });
});
