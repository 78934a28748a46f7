import { MemoryReminderScheduler } from '../../../dev/reminders/MemoryReminderScheduler';
import type { FavouriteLocation } from '../../../src/models/FavouriteLocation';
import { createFormatter } from '../../../src/services/formatting/createFormatter';
import type { ReminderContext } from '../../../src/services/reminders/planReminders';
import { syncReminders } from '../../../src/services/reminders/syncReminders';
import { createHarmonicTideSource } from '../../../src/services/tides/createHarmonicTideSource';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time';
import { TEST_LOCALE } from '../../fakes/createFakeCoreServices';
import { createFakeTideSource } from '../../fakes/createFakeTideSource';
import { CASPERSEN, FOLLY_PIER, LONGYEARBYEN } from '../../helpers/tides';

const NOW_MS = Date.parse('2027-01-10T09:41:00-05:00');
/** The fake source's only daylight low is at 1:24 PM each day, so its window opens at 11:24 AM. */
const FIRST_REMINDER_MS = Date.parse('2027-01-10T10:24:00-05:00');

function createContext(nowMs = NOW_MS, timeZone = TEST_LOCALE.timeZone): ReminderContext {
  const formatter = createFormatter({ ...TEST_LOCALE, timeZone });
  return { nowMs, units: 'metric', formatter, phoneTimeZone: timeZone };
}

const createServices = () => ({
  reminderScheduler: new MemoryReminderScheduler(),
  tideSource: createFakeTideSource(),
});

async function scheduleReminders(favourites: FavouriteLocation[], context = createContext()) {
  const services = createServices();
  await syncReminders(services, favourites, context);
  return services.reminderScheduler.listReminders();
}

test('there is one reminder an hour before each window, for 14 days ahead', async () => {
  const reminders = await scheduleReminders([FOLLY_PIER]);

  expect(reminders.map(reminder => reminder.timeMs)).toEqual(
    Array.from({ length: 15 }, (_, dayIndex) => FIRST_REMINDER_MS + dayIndex * DAY_MS),
  );
});

test('a reminder gives the label, the window and the height of the low', async () => {
  const [reminder] = await scheduleReminders([FOLLY_PIER]);

  expect(reminder.title).toBe('Folly pier');
  expect(reminder.body).toMatch(/^Hunting window 11:24\sAM – 3:24\sPM · low of −0\.2\sm$/);
});

test("a reminder names the beach's time zone when the phone is in another", async () => {
  const [reminder] = await scheduleReminders(
    [FOLLY_PIER],
    createContext(NOW_MS, 'America/Los_Angeles'),
  );

  expect(reminder.body).toMatch(/11:24\sAM – 3:24\sPM EST/);
});

test('a window that opens within the hour gets no reminder', async () => {
  const [reminder] = await scheduleReminders([FOLLY_PIER], createContext(FIRST_REMINDER_MS + 1));

  expect(reminder.timeMs).toBe(FIRST_REMINDER_MS + DAY_MS);
});

test('more than 64 windows are cut to the soonest 64', async () => {
  const polarDayMs = Date.parse('2027-06-10T00:00:00Z');
  const favourites = ['a', 'b', 'c'].map(id => ({ ...LONGYEARBYEN, id }));

  const reminders = await scheduleReminders(favourites, createContext(polarDayMs));

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1)!.timeMs).toBeLessThan(polarDayMs + 11 * DAY_MS);
});

test('with real tides, syncing again the next day duplicates no window', async () => {
  const reminderScheduler = new MemoryReminderScheduler();
  const services = {
    reminderScheduler,
    tideSource: createHarmonicTideSource({ getNowMs: () => NOW_MS }),
  };

  await syncReminders(services, [FOLLY_PIER], createContext());
  await syncReminders(services, [FOLLY_PIER], createContext(NOW_MS + DAY_MS));

  const timesMs = reminderScheduler.listReminders().map(reminder => reminder.timeMs);
  const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  expect(timesMs.length).toBeGreaterThanOrEqual(14);
  expect(Math.min(...gapsMs)).toBeGreaterThan(4 * HOUR_MS);
});

describe('when the tide source fails', () => {
  async function syncWithFailure() {
    const services = createServices();
    await syncReminders(services, [FOLLY_PIER, CASPERSEN], createContext());
    services.tideSource.getExtremes.mockRejectedValue(new Error('load failed'));
    await expect(syncReminders(services, [FOLLY_PIER], createContext())).rejects.toThrow(
      'load failed',
    );
    return services.reminderScheduler.listReminders().map(reminder => reminder.favouriteId);
  }

  test('a favourite keeps its reminders', async () => {
    expect(await syncWithFailure()).toContain(FOLLY_PIER.id);
  });

  test('a removed favourite still loses its reminders', async () => {
    expect(await syncWithFailure()).not.toContain(CASPERSEN.id);
  });
});
