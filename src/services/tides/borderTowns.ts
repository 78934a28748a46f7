import rows from '../../../assets/places/border-towns.json';
import type { Coordinates } from '../../models/Coordinates';
import { computeDistanceKm } from '../../utils/geo';

export const BORDER_TOWN_RADIUS_KM = 10;

/** `timeZone` is null for a town that only keeps its neighbour's zone from crossing the border. */
export type BorderTownRow = [lat: number, lng: number, timeZone: string | null];

/** The zone at `coordinates` if they lie where the coarse borders of tz-lookup are wrong, else null. */
export function findBorderTownZone(coordinates: Coordinates): string | null {
  const [nearest] = (rows as BorderTownRow[])
    .map(([lat, lng, timeZone]) => ({
      timeZone,
      distanceKm: computeDistanceKm(coordinates, { lat, lng }),
    }))
    .filter(({ distanceKm }) => distanceKm <= BORDER_TOWN_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest?.timeZone ?? null;
}
