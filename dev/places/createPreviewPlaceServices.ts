import type { PlaceServices } from '../../src/services/places/PlaceServices';
import { fakeGeocoder } from '../geocoder/fakeGeocoder';

export function createPreviewPlaceServices(): PlaceServices {
  return { geocoder: fakeGeocoder, MapView: () => null };
}
