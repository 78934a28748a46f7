import type { Geocoder } from './Geocoder';
import { nameNearestPlace } from './nameNearestPlace';
import { PlaceIndex } from './PlaceIndex';
import { searchPlaces } from './searchPlaces';

export async function loadPlaceIndex(): Promise<PlaceIndex> {
  const { default: data } = await import('../../../assets/places/places.json');
  return new PlaceIndex(data);
}

/** Works offline. It loads the data on its first call, so that launch does not pay for it. */
export function createBundledGeocoder(): Geocoder {
  let index: PlaceIndex | undefined;
  const getIndex = async (): Promise<PlaceIndex> => (index ??= await loadPlaceIndex());

  return {
    search: async text => searchPlaces(await getIndex(), text),
    reverse: async (lat, lng) => nameNearestPlace(await getIndex(), { lat, lng }),
  };
}
