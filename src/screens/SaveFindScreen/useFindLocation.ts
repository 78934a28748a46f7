import { useEffect, useRef, useState } from 'react';
import { type PermissionExplanation, usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useServices } from '../../hooks/useServices';
import type { Coordinates } from '../../models/Coordinates';
import { type Find, hasLocation } from '../../models/Find';
import { lookUpLocation, type NamedPosition } from '../../services/finds/lookUpLocation';
import type { PermissionStatus } from '../../services/platform/Permissions';
import { selectFinds } from '../../store/finds/findsSlice';
import { useAppSelector } from '../../store/hooks';

const EXPLANATION: PermissionExplanation = {
  icon: 'map-marker-radius-outline',
  title: 'Remember where you found it?',
  message: 'Toothline uses your location to name the beach and put the find on your map.',
};
const DENIED_MESSAGE =
  'Location is off for Toothline. Allow it in Settings to put finds on the map.';

export type LocationState =
  | { status: 'none' | 'locating' | 'denied' | 'failed' }
  | { status: 'found'; coordinates: Coordinates; accuracyM?: number; placeName?: string | null };

export interface FindLocation {
  state: LocationState;
  /** The user or the phone has replaced the stored location. */
  isChanged: boolean;
  addLocation(): void;
  removeLocation(): void;
  /** The lookup whose position or place name is still to come. */
  getPendingLookup(): Promise<NamedPosition | null> | null;
}

function getStoredState(find: Find | undefined): LocationState {
  return find && hasLocation(find) ? { status: 'found', coordinates: find } : { status: 'none' };
}

/**
 * The position of the find in the form. Only a fresh capture (`isAutomatic`) gets one unasked: an
 * edit or an old photo usually happens at home.
 */
export function useFindLocation(find: Find | undefined, isAutomatic: boolean): FindLocation {
  const services = useServices();
  const requestPermission = usePermissionRequest();
  const finds = useAppSelector(selectFinds);
  const [newState, setNewState] = useState<LocationState | null>(
    isAutomatic ? { status: 'locating' } : null,
  );
  const pendingLookup = useRef<Promise<NamedPosition | null> | null>(null);

  function startLookup(permission: PermissionStatus): void {
    if (permission !== 'granted') {
      setNewState({ status: permission === 'denied' ? 'denied' : 'none' });
      return;
    }
    setNewState({ status: 'locating' });
    const showResult = (result: NamedPosition | null): void => {
      // Removing the location abandons its lookup.
      if (pendingLookup.current === lookup) {
        setNewState(
          result === null
            ? { status: 'failed' }
            : {
                status: 'found',
                coordinates: result.position,
                accuracyM: result.position.accuracyM,
                placeName: result.placeName,
              },
        );
      }
    };
    const lookup = lookUpLocation(services, position => showResult({ position, placeName: null }));
    pendingLookup.current = lookup;
    lookup.then(showResult);
  }

  useEffect(() => {
    if (isAutomatic) {
      // Someone who has been saving finds without a location is not asked again at each capture.
      const hasDeclined = finds.length > 0 && !finds.some(hasLocation);
      const permission = hasDeclined
        ? services.permissions.checkPermission('location')
        : requestPermission('location', EXPLANATION);
      permission.then(startLookup);
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once, when the form opens
  }, []);

  const state = newState ?? getStoredState(find);
  const isComplete = state.status === 'found' && !!state.placeName;
  return {
    state,
    isChanged: newState !== null && (state.status === 'found' || (!!find && hasLocation(find))),
    addLocation: () =>
      requestPermission('location', { ...EXPLANATION, deniedMessage: DENIED_MESSAGE }).then(
        startLookup,
      ),
    removeLocation() {
      pendingLookup.current = null;
      setNewState({ status: 'none' });
    },
    getPendingLookup: () => (isComplete ? null : pendingLookup.current),
  };
}
