import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { deleteFavourite, selectEditableFavourites } from '../favourites/favouritesSlice';
import type { PersistedSlice } from '../persistence/PersistedSlice';
import type { RootState } from '../types';

const schema = v.object({ favouriteIds: v.array(v.string()) });

type RemindersState = v.InferOutput<typeof schema>;

const initialState: RemindersState = { favouriteIds: [] };

function removeFavouriteId(state: RemindersState, action: PayloadAction<string>): void {
  state.favouriteIds = state.favouriteIds.filter(id => id !== action.payload);
}

const slice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    enableReminders(state, { payload: favouriteId }: PayloadAction<string>) {
      state.favouriteIds = [...new Set([...state.favouriteIds, favouriteId])];
    },
    disableReminders: removeFavouriteId,
  },
  extraReducers: builder => builder.addCase(deleteFavourite, removeFavouriteId),
});

export const { disableReminders, enableReminders } = slice.actions;

export const remindersSlice: PersistedSlice<RemindersState> = { reducer: slice.reducer, schema };

/** A read-only favourite keeps its switch, so its reminders return with the subscription. */
export const selectRemindedFavourites = createSelector(
  [selectEditableFavourites, (state: RootState) => state.reminders.favouriteIds],
  (favourites, favouriteIds) => favourites.filter(({ id }) => favouriteIds.includes(id)),
);
