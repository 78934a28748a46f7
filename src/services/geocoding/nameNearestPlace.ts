import type { Coordinates } from '../../models/Coordinates';
import { computeDistanceKm } from '../../utils/geo';
import { formatAddress } from './formatAddress';
import type { Place } from './placeData';
import type { PlaceIndex } from './PlaceIndex';

const KM_PER_DEGREE = 111;
/** The narrow search is tried first, because it decodes far fewer places on a crowded coast. */
const SEARCH_RADII_KM = [10, 40];
/** Further than this outside a place, its name gets the prefix "Near". */
const MAX_INSIDE_DISTANCE_KM = 4;
const BEACH_RADIUS_KM = 1.5;
const MAX_TOWN_RADIUS_KM = 5;
const PEOPLE_PER_SQUARE_KM = 12_000;

/** The distance to the place's estimated edge, so that a city is not named after a next village. */
function computeEdgeDistanceKm(place: Place, position: Coordinates): number {
  const townRadiusKm = Math.sqrt(place.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  const radiusKm =
    place.kind === 'beach' ? BEACH_RADIUS_KM : Math.min(MAX_TOWN_RADIUS_KM, townRadiusKm);
  return computeDistanceKm(place, position) - radiusKm;
}

function findPlacesWithin(index: PlaceIndex, { lat, lng }: Coordinates, radiusKm: number): Place[] {
  const latDelta = radiusKm / KM_PER_DEGREE;
  const lngDelta = Math.min(180, latDelta / Math.cos((lat * Math.PI) / 180));
  return index
    .findInBounds(
      { lat: lat - latDelta, lng: lng - lngDelta },
      { lat: lat + latDelta, lng: lng + lngDelta },
    )
    .filter(place => computeDistanceKm(place, { lat, lng }) <= radiusKm);
}

/** "Folly Beach, SC" or "Near Awendaw, SC", or null when no place is within 40 km. */
export function nameNearestPlace(index: PlaceIndex, position: Coordinates): string | null {
  for (const radiusKm of SEARCH_RADII_KM) {
    const nearest = findPlacesWithin(index, position, radiusKm)
      .map(place => ({ place, distanceKm: computeEdgeDistanceKm(place, position) }))
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .at(0);
    if (nearest) {
      const name = formatAddress(nearest.place);
      return nearest.distanceKm <= MAX_INSIDE_DISTANCE_KM ? name : `Near ${name}`;
    }
  }
  return null;
}
