import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { type FavouriteLocation, favouriteLocationSchema } from '../../models/FavouriteLocation';
import { selectFavouriteLimit } from '../entitlement/entitlementSlice';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const schema = v.object({ items: v.array(favouriteLocationSchema) });

type FavouritesState = v.InferOutput<typeof schema>;

const initialState: FavouritesState = { items: [] };

const slice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    /** Adds the favourite, or replaces the one with the same id. */
    upsertFavourite(state, { payload }: PayloadAction<FavouriteLocation>) {
      state.items = [...state.items.filter(item => item.id !== payload.id), payload].sort(
        (first, second) => first.order - second.order,
      );
    },
    deleteFavourite(state, { payload: favouriteId }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== favouriteId);
    },
  },
});

export const { deleteFavourite, upsertFavourite } = slice.actions;

export const favouritesSlice: PersistedSlice<FavouritesState> = { reducer: slice.reducer, schema };

/** In display order. */
export const selectFavourites = (state: RootState): FavouriteLocation[] => state.favourites.items;

/** The favourites within the limit. After a subscription lapses, the others are read-only. */
export const selectEditableFavourites = createSelector(
  [selectFavourites, selectFavouriteLimit],
  (favourites, limit) => favourites.slice(0, limit),
);

export const selectCanAddFavourite = (state: RootState): boolean =>
  selectFavourites(state).length < selectFavouriteLimit(state);
