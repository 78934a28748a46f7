import type { AddressMatch, Geocoder } from '../../src/services/geocoding/Geocoder';
import { computeDistanceKm } from '../../src/utils/geo';

const MAX_REVERSE_DISTANCE_KM = 25;

const FIXED_ADDRESSES: AddressMatch[] = [
  {
    address: 'Folly Beach, SC',
    placeName: 'Folly Beach',
    kind: 'beach',
    lat: 32.6552,
    lng: -79.9404,
  },
  {
    address: 'Caspersen Beach, Venice, FL',
    placeName: 'Caspersen Beach',
    kind: 'beach',
    lat: 27.0573,
    lng: -82.4429,
  },
  {
    address: '4100 Harbor Dr, Venice, FL 34285',
    placeName: 'Venice',
    kind: 'street',
    lat: 27.0933,
    lng: -82.4498,
  },
  {
    address: 'Calvert Cliffs State Park, Lusby, MD',
    placeName: 'Calvert Cliffs State Park',
    kind: 'beach',
    lat: 38.4033,
    lng: -76.4083,
  },
  { address: 'Denver, CO', placeName: 'Denver', kind: 'town', lat: 39.7392, lng: -104.9847 },
];

/** Answers from a few fixed addresses. `search` matches any part of one, in any case. */
export const fakeGeocoder: Geocoder = {
  search: async text =>
    FIXED_ADDRESSES.filter(({ address }) =>
      address.toLowerCase().includes(text.trim().toLowerCase()),
    ),

  reverse: async (lat, lng) =>
    FIXED_ADDRESSES.find(match => computeDistanceKm(match, { lat, lng }) <= MAX_REVERSE_DISTANCE_KM)
      ?.address ?? null,
};
