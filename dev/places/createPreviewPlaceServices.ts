import type { PlaceServices } from '../../src/services/places/PlaceServices';

export function createPreviewPlaceServices(): PlaceServices {
  return {};
}
