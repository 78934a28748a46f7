import type { FavouriteLocation } from '../../src/models/FavouriteLocation';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { openTab, renderApp } from './renderApp';
import type { StoredSlices } from './storedSlices';
import { FOLLY_PIER } from './tides';

interface RenderTidesOptions {
  services?: FakeServices;
  favourites?: FavouriteLocation[];
  stored?: StoredSlices;
}

/** Renders the app on the Tides tab, by default with one favourite. */
export async function renderTides({
  services = createFakeServices(),
  favourites = [FOLLY_PIER],
  stored,
}: RenderTidesOptions = {}) {
  await renderApp({ services, stored: { favourites: { items: favourites }, ...stored } });
  await openTab('Tides');
  return services;
}

export function failTideSource(services: FakeServices) {
  services.tideSource.getExtremes.mockRejectedValue(new Error('Source unavailable'));
}
