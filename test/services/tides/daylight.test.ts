import fc from 'fast-check';
import { getPosition } from 'suncalc';
import { listDaylight } from '../../../src/services/tides/daylight';
import { containsTime } from '../../../src/services/tides/timeSpans';
import { listDays } from '../../../src/services/tides/timeZones';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time';
import { CASPERSEN, LONGYEARBYEN, parseSpan } from '../../helpers/tides';

test('00:05 and 23:55 on one beach date give the same daylight', () => {
  const [early, late] = ['00:05', '23:55'].map(clockTime => {
    const [day] = listDays('America/New_York', Date.parse(`2027-01-10T${clockTime}-05:00`), 1);
    return listDaylight(CASPERSEN, day);
  });

  expect(early).toEqual([parseSpan('2027-01-10T07:21-05:00', '2027-01-10T17:54-05:00')]);
  expect(late).toEqual(early);
});

test('polar night has no daylight', () => {
  expect(listDaylight(LONGYEARBYEN, parseSpan('2027-01-01', '2027-01-08'))).toEqual([]);
});

test('polar day is one unbroken interval', () => {
  const week = parseSpan('2027-06-18', '2027-06-25');

  expect(listDaylight(LONGYEARBYEN, week)).toEqual([week]);
});

test("daylight agrees with the sun's altitude at any place and time", () => {
  const places = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });

  fc.assert(
    fc.property(places, times, (place, timeMs) => {
      const { altitude } = getPosition(new Date(timeMs), place.lat, place.lng);
      fc.pre(Math.abs(altitude) > 1.5);

      const daylight = listDaylight(place, { startMs: timeMs - HOUR_MS, endMs: timeMs + DAY_MS });

      expect(daylight.some(span => containsTime(span, timeMs))).toBe(altitude > 0);
    }),
    { numRuns: 500 },
  );
});
