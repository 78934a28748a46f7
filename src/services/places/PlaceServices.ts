import type { ComponentType } from 'react';
import type { Geocoder } from '../geocoding/Geocoder';
import type { MapViewProps } from '../map/MapView';

export interface PlaceServices {
  geocoder: Geocoder;
  /** Fills its parent, which sets the size. */
  MapView: ComponentType<MapViewProps>;
}
