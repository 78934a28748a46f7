import { createBundledGeocoder } from '../../services/geocoding/createBundledGeocoder';
import type { PlaceServices } from '../../services/places/PlaceServices';
import { NativeMapView } from './NativeMapView';

export function createNativePlaceServices(): PlaceServices {
  return { geocoder: createBundledGeocoder(), MapView: NativeMapView };
}
