import { createHarmonicTideSource } from '../../../src/services/tides/createHarmonicTideSource';
import { DAY_MS } from '../../../src/utils/time';

const NOW_MS = Date.parse('2027-01-10T14:41:00Z');
const source = createHarmonicTideSource({ getNowMs: () => NOW_MS });

describe('findStation', () => {
  test.each([
    ['Manasota Beach', 27.0104, -82.413, 'Venice Municipal Airport'],
    ["Mickler's Landing", 30.1612, -81.3558, 'Jacksonville Beach'],
    ['Myrtle Beach', 33.6891, -78.8787, 'Springmaid Pier'],
  ])('passes over the nearer lagoon station at %s', async (_, lat, lng, expectedName) => {
    expect((await source.findStation(lat, lng))?.name).toContain(expectedName);
  });

  test('does not mistake a station that is seven hours late for an early one', async () => {
    expect((await source.findStation(24.546, -81.785))?.name).toBe('Key West');
  });

  test('passes over a bay station whose early highs offset its late lows', async () => {
    expect((await source.findStation(38.345, -75.076))?.name).toBe('Ocean City (Fishing Pier)');
  });

  test("passes over a station whose phases are hours ahead of all its neighbours'", async () => {
    expect((await source.findStation(29.661, -84.863))?.name).toBe('St. George Island');
  });

  test('takes the nearest station inside a bay', async () => {
    expect((await source.findStation(38.983, -76.48))?.name).toContain('Annapolis');
  });

  test('finds none far inland', async () => {
    expect(await source.findStation(39.74, -104.99)).toBeNull();
  });

  test('does not use Sheerness, whose licence forbids commercial use', async () => {
    expect((await source.findStation(51.4456, 0.7434))?.name ?? '').not.toContain('Sheerness');
  });

  test('names the datum of a US station, which is not approximate', async () => {
    expect(await source.findStation(32.654, -79.939)).toMatchObject({
      datum: 'MLLW',
      isApproximate: false,
    });
  });

  test('marks a station outside the US as approximate', async () => {
    expect(await source.findStation(51.865, 1.29)).toMatchObject({ isApproximate: true });
  });
});

describe('getExtremes', () => {
  test('covers the given number of days from now', async () => {
    const extremes = await source.getExtremes(32.654, -79.939, 7);
    const dayIndexes = extremes.map(({ time }) => Math.floor((Date.parse(time) - NOW_MS) / DAY_MS));

    expect([...new Set(dayIndexes)]).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  test('rejects where there is no station', async () => {
    await expect(source.getExtremes(39.74, -104.99, 7)).rejects.toThrow('No tide station');
  });
});
