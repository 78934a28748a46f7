import Geolocation from '@react-native-community/geolocation';
import type { LocationSource } from '../../services/location/LocationSource';
import { SECOND_MS } from '../../utils/time';

const FIX_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_FIX_AGE_MS = 10 * SECOND_MS;

Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'auto' });

export const nativeLocation: LocationSource = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
        error => reject(new Error(`getCurrentPosition failed with code ${error.code}`)),
        { enableHighAccuracy: true, maximumAge: MAX_FIX_AGE_MS, timeout: FIX_TIMEOUT_MS },
      );
    }),
};
