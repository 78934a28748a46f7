import { useEffect } from 'react';
import { selectFavourites } from '../store/favourites/favouritesSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshStaleTides } from '../store/tideCache/tideCacheThunks';
import { MINUTE_MS } from '../utils/time';
import { useIsForeground } from './useIsForeground';

/**
 * Keeps the tide cache current: on mount, on foreground, when the favourites change and every
 * minute. The tide screens call it, so that launch does not load the station data.
 */
export function useTideRefresh(): void {
  const dispatch = useAppDispatch();
  const favourites = useAppSelector(selectFavourites);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    dispatch(refreshStaleTides());
    const timer = setInterval(() => dispatch(refreshStaleTides()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [dispatch, favourites, isForeground]);
}
