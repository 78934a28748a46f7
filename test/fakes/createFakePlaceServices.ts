import { fakeGeocoder } from '../../dev/geocoder/fakeGeocoder';
import { FakeMapView } from './FakeMapView';

export function createFakePlaceServices() {
  return {
    geocoder: { search: jest.fn(fakeGeocoder.search), reverse: jest.fn(fakeGeocoder.reverse) },
    MapView: FakeMapView,
  };
}
