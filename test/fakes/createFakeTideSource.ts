import type { TideCurve } from '../../src/models/TideCurve';
import type { TideExtreme } from '../../src/models/TideExtreme';
import type { TideSource, TideStation } from '../../src/services/tides/TideSource';
import { floorToStep } from '../../src/services/tides/timeSpans';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';

export const FAKE_STATION: TideStation = {
  id: 'st1',
  name: 'Harbour Gauge 7',
  datum: 'MLLW',
  isApproximate: false,
};

/** The same every day. In US Eastern Standard Time: 7:30 PM, 12:54 AM, 7:06 AM and 1:24 PM. */
const DAILY_EXTREMES = [
  { utcMinutes: 30, heightM: 1.5, type: 'high' },
  { utcMinutes: 5 * 60 + 54, heightM: 0.1, type: 'low' },
  { utcMinutes: 12 * 60 + 6, heightM: 1.8, type: 'high' },
  { utcMinutes: 18 * 60 + 24, heightM: -0.2, type: 'low' },
] as const;

const CURVE_STEP_MS = 60 * MINUTE_MS;

function listFixedExtremes(days: number, startMs: number) {
  const firstDayMs = floorToStep(startMs, DAY_MS);
  return Array.from({ length: days + 1 }, (_, dayIndex) => firstDayMs + dayIndex * DAY_MS)
    .flatMap(dayMs =>
      DAILY_EXTREMES.map(({ utcMinutes, ...extreme }) => ({
        ...extreme,
        timeMs: dayMs + utcMinutes * MINUTE_MS,
      })),
    )
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < startMs + days * DAY_MS);
}

function createFixedCurve(days: number, startMs: number): TideCurve {
  const extremes = listFixedExtremes(days + 2, startMs - DAY_MS);
  const heightsM = Array.from({ length: (days * DAY_MS) / CURVE_STEP_MS + 1 }, (_, index) => {
    const timeMs = startMs + index * CURVE_STEP_MS;
    const nextIndex = extremes.findIndex(extreme => extreme.timeMs > timeMs);
    const [previous, next] = extremes.slice(nextIndex - 1);
    const angle = (Math.PI * (timeMs - previous.timeMs)) / (next.timeMs - previous.timeMs);
    return previous.heightM + ((next.heightM - previous.heightM) * (1 - Math.cos(angle))) / 2;
  });
  return { startMs, stepMs: CURVE_STEP_MS, heightsM };
}

/** Serves FAKE_STATION and the same fixed extremes everywhere. */
export function createFakeTideSource() {
  return {
    findStation: jest.fn(
      async (_lat: number, _lng: number): Promise<TideStation | null> => FAKE_STATION,
    ),
    getExtremes: jest.fn(
      async (_lat: number, _lng: number, days: number, startMs: number = Date.now()) =>
        listFixedExtremes(days, startMs).map(({ timeMs, ...extreme }): TideExtreme => ({
          ...extreme,
          stationId: FAKE_STATION.id,
          time: new Date(timeMs).toISOString(),
          fetchedAt: new Date().toISOString(),
        })),
    ),
    getCurve: jest.fn(
      async (_lat: number, _lng: number, days: number, startMs: number = Date.now()) =>
        createFixedCurve(days, startMs),
    ),
  } satisfies TideSource;
}
