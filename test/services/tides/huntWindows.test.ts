import type { TideExtreme } from '../../../src/models/TideExtreme';
import {
  findBestWindow,
  findHuntWindows,
  findNextWindow,
} from '../../../src/services/tides/huntWindows';
import { listDays } from '../../../src/services/tides/timeZones';
import { CASPERSEN, createExtreme, LONGYEARBYEN, parseSpan } from '../../helpers/tides';

/** On 10 January the sun is up at CASPERSEN from 07:21 to 17:54. */
const toJanuaryTime = (clockTime: string, day = 10) => `2027-01-${day}T${clockTime}-05:00`;
const createLow = (clockTime: string, heightM = 0, day = 10) =>
  createExtreme('low', toJanuaryTime(clockTime, day), heightM);
const parseClockSpan = (start: string, end: string) =>
  parseSpan(toJanuaryTime(start), toJanuaryTime(end));

function findWindows(extremes: TideExtreme[], beach = CASPERSEN, timeZone = 'America/New_York') {
  return findHuntWindows(beach, extremes, listDays(timeZone, Date.parse(extremes[0].time), 7));
}

describe('findHuntWindows', () => {
  test('runs from two hours before a low to two hours after it', () => {
    expect(findWindows([createLow('12:30', -0.2)])).toEqual([
      {
        ...parseClockSpan('10:30', '14:30'),
        favouriteId: CASPERSEN.id,
        lowTimeMs: Date.parse(toJanuaryTime('12:30')),
        lowHeightM: -0.2,
        daylight: true,
      },
    ]);
  });

  test('ends at sunset', () => {
    expect(findWindows([createLow('17:00')])).toMatchObject([parseClockSpan('15:00', '17:54')]);
  });

  test('keeps the daylight part of a low before sunrise', () => {
    expect(findWindows([createLow('06:30')])).toMatchObject([
      { ...parseClockSpan('07:21', '08:30'), daylight: false },
    ]);
  });

  test('gives none for lows at night', () => {
    expect(findWindows([createLow('03:00'), createLow('22:00')])).toEqual([]);
  });

  test('gives none for a day whose only extreme is a high', () => {
    expect(findWindows([createExtreme('high', toJanuaryTime('12:00'), 1)])).toEqual([]);
  });

  test('flags the two lowest of three daylight lows, in time order', () => {
    const lows = [createLow('07:00', 0.2), createLow('12:00', 0.3), createLow('17:00', 0.1)];

    expect(findWindows(lows).map(window => window.lowHeightM)).toEqual([0.2, 0.1]);
  });

  test("does not spend one of the day's two flags on a lower low at night", () => {
    const lows = [createLow('01:00', -1), createLow('09:00', 0.3), createLow('17:00', 0.1)];

    expect(findWindows(lows).map(window => window.lowHeightM)).toEqual([0.3, 0.1]);
  });

  test("counts flags by the beach's day, not by the UTC day", () => {
    const lows = [createLow('07:00', 0.1), createLow('12:00', 0.2), createLow('19:30', 0.3)];

    expect(findWindows(lows).map(window => window.lowHeightM)).toEqual([0.1, 0.2]);
  });

  test('lasts four hours on the day that the clocks go forward', () => {
    const low = createExtreme('low', '2027-03-14T12:00-04:00', 0);

    expect(findWindows([low])).toMatchObject([
      parseSpan('2027-03-14T10:00-04:00', '2027-03-14T14:00-04:00'),
    ]);
  });

  test('runs through midnight in polar day', () => {
    const low = createExtreme('low', '2027-06-21T00:30+02:00', 0);

    expect(findWindows([low], LONGYEARBYEN, 'Europe/Oslo')).toMatchObject([
      parseSpan('2027-06-20T22:30+02:00', '2027-06-21T02:30+02:00'),
    ]);
  });

  test('gives none in polar night', () => {
    const low = createExtreme('low', '2027-01-01T12:00+01:00', 0);

    expect(findWindows([low], LONGYEARBYEN, 'Europe/Oslo')).toEqual([]);
  });
});

describe('in a week of windows', () => {
  const windows = findWindows([
    createLow('10:00', -0.5, 10),
    createLow('11:00', 0.2, 11),
    createLow('12:00', -0.1, 12),
  ]);

  test('the next window is the one that is open', () => {
    expect(findNextWindow(windows, Date.parse(toJanuaryTime('11:59')))).toBe(windows[0]);
  });

  test('the next window skips one that has ended', () => {
    expect(findNextWindow(windows, Date.parse(toJanuaryTime('12:00')))).toBe(windows[1]);
  });

  test('the best window is the lowest that has not ended', () => {
    expect(findBestWindow(windows, Date.parse(toJanuaryTime('12:00')))).toBe(windows[2]);
  });
});
