import { createBundledGeocoder } from '../../../src/services/geocoding/createBundledGeocoder';

const geocoder = createBundledGeocoder();

test.each([
  ['a listed beach', 27.0573, -82.4429, 'Caspersen Beach, FL'],
  ['a beach town', 32.6542, -79.9391, 'Folly Beach, SC'],
  ['a British town', 51.372, 1.125, 'Herne Bay, Kent, UK'],
  ['an inland city', 39.7392, -104.9903, 'Denver, CO'],
  ['a shore far from any town', 32.9, -79.55, 'Near Awendaw, SC'],
])('names %s', async (_, lat, lng, expectedName) => {
  expect(await geocoder.reverse(lat, lng)).toBe(expectedName);
});

test.each([
  ['the open sea', 0, -30],
  ['the pole', 90, 0],
])('gives null for %s', async (_, lat, lng) => {
  expect(await geocoder.reverse(lat, lng)).toBeNull();
});
