import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDialogs } from '../../components/modals';
import { useIsForeground } from '../../hooks/useIsForeground';
import { type PermissionExplanation, usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useServices } from '../../hooks/useServices';
import type { Coordinates } from '../../models/Coordinates';
import type { FindSort } from '../../services/finds/sortFinds';

export const SORT_TITLES = { date: 'Date', size: 'Size', location: 'Location' };

const SORT_OPTIONS = [
  {
    value: 'date',
    title: SORT_TITLES.date,
    detail: 'Newest first',
    icon: 'calendar-blank-outline',
  },
  { value: 'size', title: SORT_TITLES.size, detail: 'Largest first', icon: 'ruler' },
  {
    value: 'location',
    title: SORT_TITLES.location,
    detail: 'Nearest first, or A–Z when location is off',
    icon: 'map-marker-outline',
  },
] as const;

const EXPLANATION: PermissionExplanation = {
  icon: 'map-marker-distance',
  title: 'Sort by distance?',
  message:
    'Toothline uses your location to put the nearest finds first. Without it, they go by place name.',
};

type Origin = Coordinates | 'locating' | 'off' | 'failed';

const NAME_ORDER_HINTS = {
  locating: 'Places A–Z while Toothline finds your position…',
  off: 'Places A–Z, because location is off',
  failed: 'Places A–Z, because there is no GPS signal',
};

export interface FindSortState {
  sort: FindSort;
  origin: Coordinates | null;
  /** Says which of its two orders the location sort has. */
  hint: string | null;
  chooseSort(): void;
}

export function useFindSort(): FindSortState {
  const { location, permissions } = useServices();
  const { chooseOption } = useDialogs();
  const requestPermission = usePermissionRequest();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  // An object, so that choosing Location again repeats the request for a position.
  const [choice, setChoice] = useState<{ sort: FindSort }>({ sort: 'date' });
  const [origin, setOrigin] = useState<Origin>('locating');

  useEffect(() => {
    if (choice.sort !== 'location' || !isFocused || !isForeground) {
      return undefined;
    }
    let isCurrent = true;
    permissions
      .checkPermission('location')
      .then<Origin>(status => (status === 'granted' ? location.getCurrentPosition() : 'off'))
      .catch((): Origin => 'failed')
      .then(result => isCurrent && setOrigin(result));
    return () => {
      isCurrent = false;
    };
  }, [choice, isFocused, isForeground, location, permissions]);

  async function chooseSort(): Promise<void> {
    const menu = { title: 'Sort by', options: SORT_OPTIONS, selectedValue: choice.sort };
    const sort = await chooseOption<FindSort>(menu);
    if (sort === 'location') {
      await requestPermission('location', EXPLANATION);
      setOrigin('locating');
    }
    if (sort !== null) {
      setChoice({ sort });
    }
  }

  const hint = typeof origin === 'string' ? NAME_ORDER_HINTS[origin] : 'Nearest to you first';
  return {
    sort: choice.sort,
    origin: typeof origin === 'string' ? null : origin,
    hint: choice.sort === 'location' ? hint : null,
    chooseSort,
  };
}
