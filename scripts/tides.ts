/** Prints predicted highs and lows with the app's own code. */
import { parseArgs } from 'node:util';
import { isValid, parseISO } from 'date-fns';
import * as v from 'valibot';
import { latitudeSchema, longitudeSchema } from '../src/models/Coordinates';
import type { TideExtreme } from '../src/models/TideExtreme';
import { findStationById, type HarmonicStation } from '../src/services/tides/harmonicStations';
import { loadTideData } from '../src/services/tides/loadTideData';
import { predictExtremes } from '../src/services/tides/predictExtremes';
import { MAX_STATION_DISTANCE_KM, selectStation } from '../src/services/tides/selectStation';
import { DAY_MS } from '../src/utils/time';
import { reportError } from './support/reportError';

const USAGE =
  'Usage: npm run tides -- (--lat=N --lng=N | --station=ID) [--from=ISO] [--days=N] [--json]';
const MAX_DAY_COUNT = 3660;

const numberTextSchema = v.pipe(v.string(), v.trim(), v.decimal(), v.toNumber());
const DAYS_MESSAGE = `--days must be a whole number from 1 to ${MAX_DAY_COUNT}`;
const FROM_MESSAGE = '--from must be an ISO 8601 date or time, such as 2027-01-10T05:00Z';

const optionsSchema = v.object({
  lat: v.optional(
    v.message(v.pipe(numberTextSchema, latitudeSchema), '--lat must be a number from -90 to 90'),
  ),
  lng: v.optional(
    v.message(v.pipe(numberTextSchema, longitudeSchema), '--lng must be a number from -180 to 180'),
  ),
  station: v.optional(v.string()),
  from: v.optional(
    v.message(
      v.pipe(
        v.string(),
        v.regex(/^\d{4}-\d\d-\d\d/),
        // `Date` alone would read 31 February as 3 March.
        v.check(text => isValid(parseISO(text))),
        v.toDate(),
      ),
      FROM_MESSAGE,
    ),
  ),
  days: v.optional(
    v.message(
      v.pipe(numberTextSchema, v.integer(), v.minValue(1), v.maxValue(MAX_DAY_COUNT)),
      DAYS_MESSAGE,
    ),
    '7',
  ),
  json: v.optional(v.boolean()),
});

type Options = v.InferOutput<typeof optionsSchema>;

function parseOptions(): Options {
  const textOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      lat: textOption,
      lng: textOption,
      station: textOption,
      from: textOption,
      days: textOption,
      json: { type: 'boolean' },
    },
  });
  return v.parse(optionsSchema, values);
}

async function resolveStation({ lat, lng, station: stationId }: Options): Promise<HarmonicStation> {
  const data = await loadTideData();
  if (stationId !== undefined && lat === undefined && lng === undefined) {
    const station = findStationById(data, stationId);
    if (station === null) {
      throw new Error(`No station has id "${stationId}". Ids look like noaa/8725858.`);
    }
    return station;
  }
  if (stationId === undefined && lat !== undefined && lng !== undefined) {
    const station = selectStation(data, { lat, lng });
    if (station === null) {
      throw new Error(`No station within ${MAX_STATION_DISTANCE_KM} km of lat ${lat}, lng ${lng}.`);
    }
    return station;
  }
  throw new Error(USAGE);
}

function printTable(station: HarmonicStation, extremes: TideExtreme[]): void {
  const accuracy = station.isApproximate ? 'Approximate. ' : '';
  console.log(`${station.name} (${station.id})`);
  console.log(`Times in UTC, heights above ${station.datum}. ${accuracy}Not for navigation.\n`);
  for (const { time, type, heightM } of extremes) {
    const dateTime = time.slice(0, 16).replace('T', ' ');
    const height = heightM.toFixed(2).replace('-0.00', '0.00');
    console.log(`${dateTime}  ${type.padEnd(4)} ${height.padStart(6)} m`);
  }
}

async function printTides(): Promise<void> {
  const options = parseOptions();
  const station = await resolveStation(options);
  const nowMs = Date.now();
  const startMs = options.from?.getTime() ?? nowMs;
  const span = { startMs, endMs: startMs + options.days * DAY_MS };
  const extremes = predictExtremes(station, span, nowMs);
  if (options.json) {
    console.log(JSON.stringify(extremes));
  } else {
    printTable(station, extremes);
  }
}

printTides().catch(reportError);
