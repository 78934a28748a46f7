import { KEY_PREFIX } from 'redux-persist';
import type { FavouriteLocation } from '../../src/models/FavouriteLocation';
import type { FakeServices } from '../fakes/createFakeServices';
import { fillField, finishTransitions, openTab, pressButton, renderApp } from './renderApp';

export const SEARCH_FIELD = 'Beach, town or address';

export async function renderAddFavourite(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await openTab('Tides');
  await pressButton('Add Favourite');
  await finishTransitions();
  return services;
}

/** Searches for `address` and chooses the match with that address. */
export async function chooseAddress(address: string) {
  await fillField(SEARCH_FIELD, address);
  await pressButton(address);
}

export async function pressSave() {
  await pressButton(/^Save (favourite|changes)$/);
  await finishTransitions();
}

export async function openEditFavourite(label: string) {
  await openTab('Tides');
  await pressButton(`Options for ${label}`);
  await pressButton('Edit');
  await finishTransitions();
}

export function readStoredFavourites({ storage }: FakeServices): FavouriteLocation[] {
  const slice = storage.values.get(`${KEY_PREFIX}favourites`);
  return slice === undefined ? [] : JSON.parse(JSON.parse(slice).items);
}
