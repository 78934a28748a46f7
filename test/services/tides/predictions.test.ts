import fc from 'fast-check';
import type { TideExtreme } from '../../../src/models/TideExtreme';
import {
  findStationById,
  type HarmonicStation,
  unpackStation,
} from '../../../src/services/tides/harmonicStations';
import { loadTideData } from '../../../src/services/tides/loadTideData';
import { predictCurve } from '../../../src/services/tides/predictCurve';
import { predictExtremes } from '../../../src/services/tides/predictExtremes';
import { getHeightM } from '../../../src/services/tides/tideCurves';
import type { TideData } from '../../../src/services/tides/TideData';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time';
import { createExtreme, parseSpan } from '../../helpers/tides';

const HEIGHT_TOLERANCE_M = 0.025;
const TIME_TOLERANCE_MS = 10 * MINUTE_MS;
const WEEK = parseSpan('2027-01-10', '2027-01-17');

let data: TideData;

beforeAll(async () => {
  data = await loadTideData();
});

const getStation = (id: string) => findStationById(data, id)!;
const findRepeatedTypes = (extremes: TideExtreme[]) =>
  extremes.filter((extreme, index) => extreme.type === extremes[index - 1]?.type);

function checkAnyStationAndWeek(check: (station: HarmonicStation, span: typeof WEEK) => void) {
  const startTimes = fc.integer({ min: WEEK.startMs, max: WEEK.startMs + 3650 * DAY_MS });
  fc.assert(
    fc.property(fc.nat(data.stations.length - 1), startTimes, (stationIndex, startMs) => {
      const station = unpackStation(data, data.stations[stationIndex]);
      check(station, { startMs, endMs: startMs + 7 * DAY_MS });
    }),
  );
}

describe("NOAA's published predictions, in metres above MLLW", () => {
  test.each([
    {
      name: 'Charleston, a reference station',
      stationId: 'noaa/8665530',
      span: parseSpan('2027-01-21T02:00Z', '2027-01-22T02:00Z'),
      expected: [
        createExtreme('low', '2027-01-21T05:09Z', -0.338),
        createExtreme('high', '2027-01-21T11:37Z', 1.862),
        createExtreme('low', '2027-01-21T18:03Z', -0.216),
        createExtreme('high', '2027-01-22T00:01Z', 1.521),
      ],
    },
    {
      name: 'Venice Inlet, a subordinate station with one low a day',
      stationId: 'noaa/8725889',
      span: parseSpan('2027-01-02T05:00Z', '2027-01-04T05:00Z'),
      expected: [
        createExtreme('low', '2027-01-02T08:18Z', -0.076),
        createExtreme('high', '2027-01-03T00:18Z', 0.543),
        createExtreme('low', '2027-01-03T09:15Z', -0.125),
        createExtreme('high', '2027-01-04T01:03Z', 0.561),
      ],
    },
  ])('are matched within 10 minutes and 2.5 cm at $name', ({ stationId, span, expected }) => {
    const extremes = predictExtremes(getStation(stationId), span, 0);

    expect(extremes.map(({ type }) => type)).toEqual(expected.map(({ type }) => type));
    extremes.forEach(({ time, heightM }, index) => {
      const timeErrorMs = Date.parse(time) - Date.parse(expected[index].time);
      expect(Math.abs(timeErrorMs)).toBeLessThanOrEqual(TIME_TOLERANCE_MS);
      expect(Math.abs(heightM - expected[index].heightM)).toBeLessThanOrEqual(HEIGHT_TOLERANCE_M);
    });
  });
});

describe('predictExtremes', () => {
  test('lists nothing for a tide of a few millimetres', () => {
    const constituents = [{ name: 'M2', amplitude: 0.003, phase: 0 }];

    expect(predictExtremes({ ...getStation('noaa/8665530'), constituents }, WEEK, 0)).toEqual([]);
  });

  test('alternates highs and lows for a year of mixed tides', () => {
    const year = parseSpan('2027-01-01', '2028-01-01');

    expect(findRepeatedTypes(predictExtremes(getStation('noaa/8725889'), year, 0))).toEqual([]);
  });

  test('lists an extreme once when it falls on a change of node corrections', () => {
    const span = parseSpan('2027-01-10', '2027-01-25');

    expect(findRepeatedTypes(predictExtremes(getStation('noaa/8728360'), span, 0))).toEqual([]);
  });

  test('alternates highs and lows in time order at any station', () => {
    checkAnyStationAndWeek((station, span) => {
      const extremes = predictExtremes(station, span, 0);
      const times = extremes.map(({ time }) => time);

      expect(findRepeatedTypes(extremes)).toEqual([]);
      expect(times).toEqual([...times].sort());
    });
  });

  test('loses no extreme at the edge between two spans', () => {
    checkAnyStationAndWeek((station, span) => {
      const splitMs = span.startMs + 3 * DAY_MS;
      const before = predictExtremes(station, { ...span, endMs: splitMs }, 0);
      const after = predictExtremes(station, { ...span, startMs: splitMs }, 0);

      expect(before.length + after.length).toBe(predictExtremes(station, span, 0).length);
    });
  });
});

test('the curve passes through the extremes at any station', () => {
  checkAnyStationAndWeek((station, span) => {
    const curve = predictCurve(station, span);

    for (const { time, heightM } of predictExtremes(station, span, 0)) {
      expect(getHeightM(curve, Date.parse(time))).toBeCloseTo(heightM, 1);
    }
  });
});
