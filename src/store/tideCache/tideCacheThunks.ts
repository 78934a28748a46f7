import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { fetchTides, isStale } from '../../services/tides/fetchTides';
import { selectFavourites } from '../favourites/favouritesSlice';
import type { AppThunk } from '../types';
import {
  retainStations,
  selectCachedTides,
  selectTideFailure,
  storeFailure,
  storeTides,
} from './tideCacheSlice';

/** Resolves whether the source answered. A failure keeps the cached tides. */
export function refreshTides(favourite: FavouriteLocation): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock, crashReporter, tideSource }) => {
    const { stationId } = favourite;
    try {
      const tides = await fetchTides(tideSource, favourite, clock.getNowMs());
      dispatch(
        tides
          ? storeTides({ stationId, tides })
          : storeFailure({ stationId, failure: 'noStation' }),
      );
      return true;
    } catch (error) {
      // A failing source is retried every minute, and one report is enough.
      if (selectTideFailure(getState(), stationId) !== 'unavailable') {
        crashReporter.recordError(error);
      }
      dispatch(storeFailure({ stationId, failure: 'unavailable' }));
      return false;
    }
  };
}

/** Fetches what the favourites lack or have had for too long, and drops what none of them uses. */
export function refreshStaleTides(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const favouritesByStation = new Map(
      selectFavourites(getState()).map(favourite => [favourite.stationId, favourite]),
    );
    dispatch(retainStations([...favouritesByStation.keys()]));
    favouritesByStation.forEach((favourite, stationId) => {
      const tides = selectCachedTides(getState(), stationId);
      if (tides === undefined || isStale(tides, clock.getNowMs())) {
        dispatch(refreshTides(favourite));
      }
    });
  };
}
