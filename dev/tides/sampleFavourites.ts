import { KEY_PREFIX } from 'redux-persist';
import type { FavouriteLocation } from '../../src/models/FavouriteLocation';
import type { TideSource } from '../../src/services/tides/TideSource';
import { SLICE_FORMAT_VERSION } from '../../src/store/persistence/readStoredSlice';
import { defineAction } from '../controls/previewControls';
import { previewClock } from '../core/previewClock';
import { previewStorage } from '../core/previewStorage';

type Sample = Pick<FavouriteLocation, 'label' | 'address' | 'lat' | 'lng'>;

const TYPICAL_SAMPLES: Sample[] = [
  { label: 'Folly pier', address: '101 E Arctic Ave, Folly Beach, SC', lat: 32.654, lng: -79.939 },
  { label: 'Caspersen', address: '4100 Harbor Dr, Venice, FL', lat: 27.058, lng: -82.443 },
  { label: 'Calvert Cliffs', address: 'Calvert Cliffs, Lusby, MD', lat: 38.405, lng: -76.409 },
];

/** The longest label in another time zone, a polar beach, and a place with no station. */
const UNUSUAL_SAMPLES: Sample[] = [
  {
    label: 'The Naze, below the tower past the steps',
    address: 'The Naze Tower Car Park, Old Hall Lane, Walton-on-the-Naze, Essex, United Kingdom',
    lat: 51.865,
    lng: 1.29,
  },
  { label: 'Telegrafbukta', address: 'Kvaløyvegen, Tromsø, Norway', lat: 69.631, lng: 18.908 },
  { label: 'Sharktooth Hill', address: 'Bakersfield, CA', lat: 35.445, lng: -118.905 },
];

async function createFavourite(
  source: TideSource,
  sample: Sample,
  order: number,
): Promise<FavouriteLocation> {
  const station = await source.findStation(sample.lat, sample.lng);
  return {
    ...sample,
    id: `sample-${order}`,
    stationId: station?.id ?? 'removed',
    stationName: station?.name ?? '',
    createdAt: new Date(previewClock.getNowMs()).toISOString(),
    order,
  };
}

/** Stand-ins cannot reach the store, so this writes redux-persist's format and relaunches. */
async function replaceFavourites(source: TideSource, samples: Sample[]): Promise<void> {
  const items = await Promise.all(
    samples.map((sample, order) => createFavourite(source, sample, order)),
  );
  const storedSlice = {
    items: JSON.stringify(items),
    _persist: JSON.stringify({ version: SLICE_FORMAT_VERSION, rehydrated: true }),
  };
  await previewStorage.setItem(`${KEY_PREFIX}favourites`, JSON.stringify(storedSlice));
  // After this action has resolved for its caller.
  setTimeout(() => window.location.reload());
}

export function defineSampleFavouriteActions(source: TideSource): void {
  const defineSampleAction = (id: string, label: string, samples: Sample[]): void =>
    defineAction({ id, group: 'Tides', label, run: () => replaceFavourites(source, samples) });

  defineSampleAction('loadSampleFavourite', 'Load 1 sample favourite', TYPICAL_SAMPLES.slice(0, 1));
  defineSampleAction('loadSampleFavourites', 'Load 3 sample favourites', TYPICAL_SAMPLES);
  defineSampleAction('loadUnusualFavourites', 'Load 3 unusual favourites', UNUSUAL_SAMPLES);
}
