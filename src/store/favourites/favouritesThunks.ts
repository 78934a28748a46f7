import type { FavouriteLocation } from '../../models/FavouriteLocation';
import type { AppThunk } from '../types';
import {
  selectCanAddFavourite,
  selectEditableFavourites,
  selectFavourites,
  upsertFavourite,
} from './favouritesSlice';

type FavouriteDraft = Pick<FavouriteLocation, 'id' | 'label' | 'address' | 'lat' | 'lng'>;

type SaveOutcome = 'saved' | 'noStation' | 'overLimit';

/** Adds the favourite, or updates the one with its id. Rejects when the station lookup fails. */
export function saveFavourite(draft: FavouriteDraft): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { clock, tideSource }) => {
    const station = await tideSource.findStation(draft.lat, draft.lng);
    if (station === null) {
      return 'noStation';
    }
    const state = getState();
    const favourites = selectFavourites(state);
    const existing = favourites.find(({ id }) => id === draft.id);
    const isAllowed = existing
      ? selectEditableFavourites(state).includes(existing)
      : selectCanAddFavourite(state);
    if (!isAllowed) {
      return 'overLimit';
    }
    dispatch(
      upsertFavourite({
        ...draft,
        stationId: station.id,
        stationName: station.name,
        createdAt: existing?.createdAt ?? new Date(clock.getNowMs()).toISOString(),
        order: existing?.order ?? (favourites.at(-1)?.order ?? -1) + 1,
      }),
    );
    return 'saved';
  };
}
