import { openStore } from '../../src/store/openStore';
import { persistedSlices, type PersistedState } from '../../src/store/slices';
import { createFakeServices } from '../fakes/createFakeServices';
import versionOne from '../fixtures/slices/version-1.json';

const SLICE_NAMES = Object.keys(persistedSlices) as (keyof PersistedState)[];

function parseSlice(serialized: string) {
  const fields = Object.entries<string>(JSON.parse(serialized));
  return Object.fromEntries(fields.map(([name, value]) => [name, JSON.parse(value)]));
}

test.each(SLICE_NAMES)('the %s slice loads from format version 1 intact', async name => {
  const services = createFakeServices();
  await services.storage.setMany(versionOne);

  const store = await openStore(services, { shouldQuarantine: false, onWriteError: jest.fn() });

  expect(store.getState()[name]).toEqual(parseSlice(versionOne[`persist:${name}`]));
});
