import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationSource, Position } from '../../services/location/LocationSource';
import { SECOND_MS } from '../../utils/time';

/** Without a network, a receiver can take this long to find its satellites. */
const FIX_TIMEOUT_MS = 45 * SECOND_MS;
const MAX_FIX_AGE_MS = 10 * SECOND_MS;
const TARGET_ACCURACY_M = 30;
/** How long a less accurate fix waits for a better one. */
const REFINEMENT_TIMEOUT_MS = 4 * SECOND_MS;
const PERMISSION_DENIED_CODE = 1;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: SECOND_MS,
  maximumAge: MAX_FIX_AGE_MS,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
  // "auto" selects Android's GPS provider, which refuses the approximate permission.
  locationProvider: 'playServices',
});

/**
 * Watches until a fresh fix arrives. The library's `getCurrentPosition` cannot do this: on iOS it
 * returns Core Location's cached fix however old, and with Play services it never times out.
 */
function watchForFix(): Promise<Position> {
  return new Promise((resolve, reject) => {
    let bestPosition: Position | undefined;
    let firstTimestamp: number | undefined;
    let timer = setTimeout(stopWatching, FIX_TIMEOUT_MS);

    function stopWatching(): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      if (bestPosition) {
        resolve(bestPosition);
      } else {
        reject(new Error('No fresh fix before the timeout or the loss of the permission'));
      }
    }

    function handleFix({ coords, timestamp }: GeolocationResponse): void {
      firstTimestamp ??= timestamp;
      // Only the first fix can be cached. Later ones are live even if the phone's clock is wrong.
      const isFresh = Date.now() - timestamp <= MAX_FIX_AGE_MS || timestamp > firstTimestamp;
      if (!isFresh || coords.accuracy > (bestPosition?.accuracyM ?? Infinity)) {
        return;
      }
      if (bestPosition === undefined) {
        clearTimeout(timer);
        timer = setTimeout(stopWatching, REFINEMENT_TIMEOUT_MS);
      }
      bestPosition = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
      if (coords.accuracy <= TARGET_ACCURACY_M) {
        stopWatching();
      }
    }

    const watchId = Geolocation.watchPosition(
      handleFix,
      // Both platforms also report "unavailable" while they are still searching.
      error => error.code === PERMISSION_DENIED_CODE && stopWatching(),
      WATCH_OPTIONS,
    );
  });
}

let pendingFix: Promise<Position> | undefined;

export const nativeLocation: LocationSource = {
  // Callers share one watch, because the library reuses the ids of overlapping ones.
  getCurrentPosition() {
    pendingFix ??= watchForFix().finally(() => {
      pendingFix = undefined;
    });
    return pendingFix;
  },
};
