import type { Coordinates } from '../../models/Coordinates';

export interface AddressMatch extends Coordinates {
  /** The typed street, if any, then the beach or town: "4100 Harbor Dr, Venice, FL 34285". */
  address: string;
  /** The beach or town alone: "Venice". */
  placeName: string;
  kind: 'street' | 'beach' | 'town';
}

export interface Geocoder {
  /** Matches for `text`, best first. */
  search(text: string): Promise<AddressMatch[]>;
  /** The name of the beach or town at the coordinates, never a street, or null if none is near. */
  reverse(lat: number, lng: number): Promise<string | null>;
}
