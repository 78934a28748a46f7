import fc from 'fast-check';
import { buildForecast } from '../../../src/services/tides/buildForecast';
import { fetchTides } from '../../../src/services/tides/fetchTides';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time';
import { createFakeTideSource } from '../../fakes/createFakeTideSource';
import { FOLLY_PIER } from '../../helpers/tides';

const NOW_MS = Date.parse('2027-01-10T09:41-05:00');

async function buildAgedForecast(fetchedMs: number, ageMs: number) {
  const tides = await fetchTides(createFakeTideSource(), FOLLY_PIER, fetchedMs);
  return buildForecast(FOLLY_PIER, tides!, 'America/New_York', fetchedMs + ageMs);
}

test('tides that are not yet stale give seven whole days, also when the clocks go back', async () => {
  const fetchTimes = fc.integer({ min: Date.parse('2027-10-30'), max: Date.parse('2027-11-09') });

  await fc.assert(
    fc.asyncProperty(fetchTimes, fc.nat(12 * HOUR_MS), async (fetchedMs, ageMs) => {
      expect((await buildAgedForecast(fetchedMs, ageMs))?.days).toHaveLength(7);
    }),
  );
});

test('old tides give only the days that they still cover', async () => {
  expect((await buildAgedForecast(NOW_MS, 5 * DAY_MS))?.days).toHaveLength(3);
});

test('tides that end before today give no forecast', async () => {
  expect(await buildAgedForecast(NOW_MS, 30 * DAY_MS)).toBeNull();
});

test('tides that start after today give no forecast', async () => {
  expect(await buildAgedForecast(NOW_MS, -3 * DAY_MS)).toBeNull();
});
