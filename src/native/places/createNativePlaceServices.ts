import type { PlaceServices } from '../../services/places/PlaceServices';

export function createNativePlaceServices(): PlaceServices {
  return {};
}
