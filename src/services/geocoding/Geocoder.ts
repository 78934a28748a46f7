import type { Coordinates } from '../../models/Coordinates';

export interface AddressMatch extends Coordinates {
  address: string;
}

export interface Geocoder {
  /** Matches for `text`, best first. */
  search(text: string): Promise<AddressMatch[]>;
  /** The name of the beach or town at the coordinates, never a street, or null if none is near. */
  reverse(lat: number, lng: number): Promise<string | null>;
}
