import { MAX_PLACE_NAME_LENGTH } from '../../models/Find';
import { MINUTE_MS } from '../../utils/time';
import type { Position } from '../location/LocationSource';
import type { Services } from '../Services';

/** A request that was suspended with the app can be answered hours later and far away. */
const MAX_FIX_DELAY_MS = 2 * MINUTE_MS;

export interface NamedPosition {
  position: Position;
  placeName: string | null;
}

/**
 * Resolves the current position with its place name, or null if there is no fix. It never rejects.
 * `onPosition` receives the position before the geocoder answers.
 */
export async function lookUpLocation(
  { clock, geocoder, location }: Pick<Services, 'clock' | 'geocoder' | 'location'>,
  onPosition: (position: Position) => void,
): Promise<NamedPosition | null> {
  const startMs = clock.getNowMs();
  const position = await location.getCurrentPosition().catch(() => null);
  if (position === null || clock.getNowMs() - startMs > MAX_FIX_DELAY_MS) {
    return null;
  }
  onPosition(position);
  const placeName = await geocoder.reverse(position.lat, position.lng).catch(() => null);
  return { position, placeName: placeName?.slice(0, MAX_PLACE_NAME_LENGTH) ?? null };
}
