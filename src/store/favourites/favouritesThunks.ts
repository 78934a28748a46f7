import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { createId } from '../../utils/createId';
import type { AppThunk } from '../types';
import {
  selectCanAddFavourite,
  selectEditableFavourites,
  selectFavourites,
  upsertFavourite,
} from './favouritesSlice';

type FavouriteDraft = Pick<FavouriteLocation, 'label' | 'address' | 'lat' | 'lng'>;

type SaveOutcome = 'saved' | 'noStation' | 'overLimit';

/** Adds a favourite, or updates `favouriteId`. Rejects when the station lookup fails. */
export function saveFavourite(
  draft: FavouriteDraft,
  favouriteId?: string,
): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { clock, tideSource }) => {
    const station = await tideSource.findStation(draft.lat, draft.lng);
    if (station === null) {
      return 'noStation';
    }
    const state = getState();
    const existing = selectEditableFavourites(state).find(({ id }) => id === favouriteId);
    const isAllowed = favouriteId === undefined ? selectCanAddFavourite(state) : !!existing;
    if (!isAllowed) {
      return 'overLimit';
    }
    const identity = existing ?? {
      id: createId(),
      createdAt: new Date(clock.getNowMs()).toISOString(),
      order: (selectFavourites(state).at(-1)?.order ?? -1) + 1,
    };
    dispatch(
      upsertFavourite({ ...identity, ...draft, stationId: station.id, stationName: station.name }),
    );
    return 'saved';
  };
}
