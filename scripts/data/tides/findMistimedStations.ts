import { computeDistanceKm } from '../../../src/utils/geo';
import type { SourceStation } from './readSources';

const MAX_NEIGHBOUR_DISTANCE_KM = 40;
const MIN_NEIGHBOUR_COUNT = 3;
const MAX_LEAD_HOURS = 3;
/** The diurnal constituents, whose long periods leave a lead of several hours unambiguous. */
const PERIOD_HOURS = { K1: 23.93, O1: 25.82 };

function getPhaseDegrees(station: SourceStation, name: string): number {
  return station.harmonic_constituents.find(item => item.name === name)?.phase ?? NaN;
}

function isFarAhead(station: SourceStation, neighbour: SourceStation): boolean {
  return Object.entries(PERIOD_HOURS).every(([name, periodHours]) => {
    const cycles = (getPhaseDegrees(neighbour, name) - getPhaseDegrees(station, name)) / 360;
    return (cycles - Math.round(cycles)) * periodHours > MAX_LEAD_HOURS;
  });
}

function isNeighbour(first: SourceStation, second: SourceStation): boolean {
  const distanceKm = computeDistanceKm(
    { lat: first.latitude, lng: first.longitude },
    { lat: second.latitude, lng: second.longitude },
  );
  return first !== second && distanceKm <= MAX_NEIGHBOUR_DISTANCE_KM;
}

/**
 * The ids of reference stations whose tide is hours ahead of all their neighbours', as when phases
 * are recorded in local time. The station rule favours early tides, so it would seek them out.
 */
export function findMistimedStations(stations: SourceStation[]): string[] {
  const references = stations.filter(station => station.offsets === undefined);
  return references
    .filter(station => {
      const neighbours = references.filter(other => isNeighbour(station, other));
      return (
        neighbours.length >= MIN_NEIGHBOUR_COUNT &&
        neighbours.every(neighbour => isFarAhead(station, neighbour))
      );
    })
    .map(station => station.id);
}
