import fc from 'fast-check';
import { getDurationMs } from '../../../src/services/tides/timeSpans';
import { findDayStartMs, findTimeZone, listDays } from '../../../src/services/tides/timeZones';
import { HOUR_MS } from '../../../src/utils/time';
import { CASPERSEN } from '../../helpers/tides';

afterEach(() => jest.restoreAllMocks());

describe('findTimeZone', () => {
  test("gives the beach's zone, not the phone's", () => {
    expect(findTimeZone(CASPERSEN, 'America/Los_Angeles')).toBe('America/New_York');
  });

  test.each([
    ['Eastport, Maine', 44.906, -66.985, 'America/New_York'],
    ['Wrangell, Alaska', 56.487, -132.398, 'America/Sitka'],
    ['Kirra Beach, Queensland', -28.166, 153.531, 'Australia/Brisbane'],
    ['Fingal Head, New South Wales', -28.2, 153.567, 'Australia/Sydney'],
  ])('gives the zone on the correct side of a border at %s', (_, lat, lng, expectedZone) => {
    expect(findTimeZone({ lat, lng }, 'UTC')).toBe(expectedZone);
  });

  test("gives the phone's zone when the OS does not know the beach's", () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Invalid timezone name');
    });

    expect(findTimeZone({ lat: 64.18, lng: -51.72 }, 'Europe/London')).toBe('Europe/London');
  });
});

describe('listDays', () => {
  test.each([
    ['America/New_York', '2027-03-13T17:00Z', [24, 23, 24]],
    ['America/New_York', '2027-11-06T17:00Z', [24, 25, 24]],
    ['Australia/Lord_Howe', '2027-10-02T02:00Z', [24, 23.5, 24]],
    // Its clocks change at midnight, so 00:00 does not exist on 14 March.
    ['America/Havana', '2027-03-13T17:00Z', [24, 23, 24]],
  ])('in %s from %s gives days of %j hours', (timeZone, time, expectedHours) => {
    const days = listDays(timeZone, Date.parse(time), 3);

    expect(days.map(day => getDurationMs(day) / HOUR_MS)).toEqual(expectedHours);
  });
});

test('findDayStartMs gives the first instant that has the same date', () => {
  const timeZones = ['America/St_Johns', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Chatham'];
  const times = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2036-01-01') });

  fc.assert(
    fc.property(fc.constantFrom(...timeZones), times, (timeZone, timeMs) => {
      const { format } = new Intl.DateTimeFormat('en-CA', { timeZone });

      const startMs = findDayStartMs(timeZone, timeMs);

      expect(format(startMs)).toBe(format(timeMs));
      expect(format(startMs - 1)).not.toBe(format(timeMs));
    }),
  );
});
