import type { FavouriteLocation } from '../../src/models/FavouriteLocation';
import type { TideExtreme } from '../../src/models/TideExtreme';
import type { TimeSpan } from '../../src/models/TimeSpan';
import { FAKE_STATION } from '../fakes/createFakeTideSource';

export const FOLLY_PIER: FavouriteLocation = {
  id: 'folly',
  label: 'Folly pier',
  address: '101 E Arctic Ave, Folly Beach, SC',
  lat: 32.654,
  lng: -79.939,
  stationId: FAKE_STATION.id,
  stationName: FAKE_STATION.name,
  createdAt: '2027-01-01T12:00:00.000Z',
  order: 0,
};

export const CASPERSEN: FavouriteLocation = {
  ...FOLLY_PIER,
  id: 'caspersen',
  label: 'Caspersen',
  address: '4100 Harbor Dr, Venice, FL',
  lat: 27.058,
  lng: -82.443,
  stationId: 'st2',
  order: 1,
};

/** It has polar night on 1 January and polar day on 21 June. */
export const LONGYEARBYEN: FavouriteLocation = {
  ...FOLLY_PIER,
  id: 'longyearbyen',
  label: 'Longyearbyen',
  address: 'Svalbard',
  lat: 78.22,
  lng: 15.63,
};

export function createExtreme(
  type: TideExtreme['type'],
  time: string | number,
  heightM: number,
): TideExtreme {
  const isoTime = new Date(time).toISOString();
  return { stationId: FAKE_STATION.id, type, time: isoTime, heightM, fetchedAt: isoTime };
}

export function parseSpan(start: string, end: string): TimeSpan {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}
