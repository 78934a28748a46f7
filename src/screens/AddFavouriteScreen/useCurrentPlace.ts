import { useCallback, useEffect, useRef, useState } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { type PermissionExplanation, usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useServices } from '../../hooks/useServices';
import type { PlaceChoice } from './favouriteForm';

const EXPLANATION: PermissionExplanation = {
  icon: 'crosshairs-gps',
  title: 'Use your location?',
  message: 'Toothline uses it to find the tides where you are. It stays on this phone.',
};

export interface CurrentPlace {
  status: 'idle' | 'locating' | 'denied' | 'failed';
  locatePhone(): void;
  openSettings(): void;
}

/** A fix that arrives after the calling component has unmounted is ignored. */
export function useCurrentPlace(onLocated: (choice: PlaceChoice) => void): CurrentPlace {
  const { geocoder, location, permissions } = useServices();
  const requestPermission = usePermissionRequest();
  const [status, setStatus] = useState<CurrentPlace['status']>('idle');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useForegroundEffect(
    useCallback(async () => {
      if ((await permissions.checkPermission('location')) === 'granted') {
        setStatus(previous => (previous === 'denied' ? 'idle' : previous));
      }
    }, [permissions]),
  );

  async function findPlace(): Promise<PlaceChoice> {
    const { lat, lng } = await location.getCurrentPosition();
    // Without a name the position still counts, and the user types the address.
    const address = (await geocoder.reverse(lat, lng).catch(() => null)) ?? '';
    return { lat, lng, address, placeName: address.split(',')[0], isCurrentLocation: true };
  }

  async function locatePhone(): Promise<void> {
    const permission = await requestPermission('location', EXPLANATION);
    if (permission !== 'granted') {
      setStatus(permission === 'denied' ? 'denied' : 'idle');
      return;
    }
    setStatus('locating');
    const choice = await findPlace().catch(() => null);
    setStatus(choice === null ? 'failed' : 'idle');
    if (choice !== null && isMountedRef.current) {
      onLocated(choice);
    }
  }

  return { status, locatePhone, openSettings: () => permissions.openSettings() };
}
