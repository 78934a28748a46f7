import type { PlaceServices } from '../../src/services/places/PlaceServices';
import { fakeGeocoder } from '../geocoder/fakeGeocoder';
import { PreviewMapView } from '../map/PreviewMapView';

export function createPreviewPlaceServices(): PlaceServices {
  return { geocoder: fakeGeocoder, MapView: PreviewMapView };
}
