import { createBundledGeocoder } from '../../src/services/geocoding/createBundledGeocoder';
import type { Geocoder } from '../../src/services/geocoding/Geocoder';
import type { PlaceServices } from '../../src/services/places/PlaceServices';
import { defineControl } from '../controls/previewControls';
import { fakeGeocoder } from '../geocoder/fakeGeocoder';
import { PreviewMapView } from '../map/PreviewMapView';

const simulateFailure = (): Promise<never> =>
  Promise.reject(new Error('Simulated geocoder failure'));

const geocoders = {
  real: createBundledGeocoder(),
  fixed: fakeGeocoder,
  failing: { search: simulateFailure, reverse: simulateFailure },
} satisfies Record<string, Geocoder>;

const geocoderControl = defineControl({
  id: 'geocoder',
  group: 'Phone',
  label: 'Address search',
  options: ['real', 'fixed', 'failing'],
});

export function createPreviewPlaceServices(): PlaceServices {
  const getGeocoder = (): Geocoder => geocoders[geocoderControl.getValue()];
  return {
    geocoder: {
      search: text => getGeocoder().search(text),
      reverse: (lat, lng) => getGeocoder().reverse(lat, lng),
    },
    MapView: PreviewMapView,
  };
}
