import { statSync } from 'node:fs';
import { readFossilBeaches } from '../../../scripts/data/places/readSources';
import { createBundledGeocoder } from '../../../src/services/geocoding/createBundledGeocoder';

const geocoder = createBundledGeocoder();

test('the data takes at most 3.8 MB', () => {
  expect(statSync('assets/places/places.json').size).toBeLessThanOrEqual(3_800_000);
});

test('the list has at least 60 fossil beaches', () => {
  expect(readFossilBeaches().length).toBeGreaterThanOrEqual(60);
});

test('every listed beach is found by its name, at its position', async () => {
  for (const { name, lat, lng } of readFossilBeaches()) {
    expect(await geocoder.search(name)).toContainEqual(
      expect.objectContaining({ placeName: name, kind: 'beach', lat, lng }),
    );
  }
});
