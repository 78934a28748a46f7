import type { Coordinates } from '../../models/Coordinates';
import { computeDistanceKm } from '../../utils/geo';
import { type HarmonicStation, unpackStation } from './harmonicStations';
import type { OpenCoastMask, StationRow, TideData } from './TideData';

export const MAX_STATION_DISTANCE_KM = 50;

const MAX_CANDIDATE_DISTANCE_KM = 40;
const MAX_CANDIDATE_COUNT = 40;
/** A candidate with a much smaller tide than the nearest station is further from the ocean. */
const MIN_AMPLITUDE_RATIO = 0.75;
const MAX_EBB_DELAY_MINUTES = 90;
const DISTANCE_COST_MINUTES_PER_KM = 3;
const DIURNAL_FORM_FACTOR = 3;
/** M2 is the main lunar constituent. */
const M2_PERIOD_MINUTES = 745.2;
const MIN_KM_PER_LATITUDE_DEGREE = 110;

interface NearbyRow {
  row: StationRow;
  distanceKm: number;
}

/** Nearest first. */
function listNearbyRows(data: TideData, point: Coordinates): NearbyRow[] {
  const maxLatDifference = MAX_STATION_DISTANCE_KM / MIN_KM_PER_LATITUDE_DEGREE;
  return data.stations
    .filter(row => Math.abs(row[2] - point.lat) <= maxLatDifference)
    .filter(([id]) => !data.mistimedIds.includes(id))
    .map(row => ({ row, distanceKm: computeDistanceKm(point, { lat: row[2], lng: row[3] }) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_STATION_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

function isOnOpenCoast(mask: OpenCoastMask, { lat, lng }: Coordinates): boolean {
  const boundaries = mask.rows[Math.floor((lat - mask.southLat) / mask.cellDegrees)] ?? [];
  const column = Math.floor((lng - mask.westLng) / mask.cellDegrees);
  return boundaries.filter(boundary => boundary <= column).length % 2 === 1;
}

function getConstituent(
  station: HarmonicStation,
  name: string,
): { amplitude: number; phase: number } {
  return station.constituents.find(item => item.name === name) ?? { amplitude: 0, phase: 0 };
}

/** A diurnal station has one tide a day, so its M2 phase says little about when the tide arrives. */
function isDiurnal(station: HarmonicStation): boolean {
  const [k1, o1, m2, s2] = ['K1', 'O1', 'M2', 'S2'].map(
    name => getConstituent(station, name).amplitude,
  );
  return k1 + o1 >= DIURNAL_FORM_FACTOR * (m2 + s2);
}

function getM2AmplitudeM(station: HarmonicStation): number {
  return getConstituent(station, 'M2').amplitude * (station.offsets?.high.heightRatio ?? 1);
}

function getDelayMinutes({ offsets }: HarmonicStation): number {
  return offsets ? (offsets.high.delayMinutes + offsets.low.delayMinutes) / 2 : 0;
}

/** A shallow bay drains slowly, which delays its lows much more than its highs. */
function hasSlowEbb({ offsets }: HarmonicStation): boolean {
  return (
    offsets !== null && offsets.low.delayMinutes - offsets.high.delayMinutes > MAX_EBB_DELAY_MINUTES
  );
}

/**
 * How much later the tide reaches `station` than `baseline`. Only the phases are cyclic: wrapping
 * the delays too would make a station that is seven hours late seem five hours early.
 */
function computeLagMinutes(station: HarmonicStation, baseline: HarmonicStation): number {
  const cycles = (getConstituent(station, 'M2').phase - getConstituent(baseline, 'M2').phase) / 360;
  const phaseLagMinutes = (cycles - Math.round(cycles)) * M2_PERIOD_MINUTES;
  return phaseLagMinutes + getDelayMinutes(station) - getDelayMinutes(baseline);
}

/**
 * The station in the same body of water as `point`, or null if none is near. Behind an ocean beach
 * the nearest station is often in a lagoon, hours late. The tide reaches the open coast first, so
 * there the choice weighs an early tide against distance.
 */
export function selectStation(data: TideData, point: Coordinates): HarmonicStation | null {
  const nearbyRows = listNearbyRows(data, point);
  if (nearbyRows.length === 0) {
    return null;
  }
  const nearest = unpackStation(data, nearbyRows[0].row);
  if (!isOnOpenCoast(data.openCoast, point) || isDiurnal(nearest)) {
    return nearest;
  }
  const minAmplitudeM = MIN_AMPLITUDE_RATIO * getM2AmplitudeM(nearest);
  const candidates = nearbyRows
    .filter(({ distanceKm }) => distanceKm <= MAX_CANDIDATE_DISTANCE_KM)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ row, distanceKm }) => ({ station: unpackStation(data, row), distanceKm }))
    .filter(({ station }) => !isDiurnal(station) && !hasSlowEbb(station))
    .filter(({ station }) => getM2AmplitudeM(station) >= minAmplitudeM)
    .map(({ station, distanceKm }) => ({
      station,
      cost: computeLagMinutes(station, nearest) + DISTANCE_COST_MINUTES_PER_KM * distanceKm,
    }))
    .sort((first, second) => first.cost - second.cost);
  return candidates[0]?.station ?? nearest;
}
