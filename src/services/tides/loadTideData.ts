import type { TideData } from './TideData';

/** The first call evaluates the packed data, so that launch does not pay for it. */
export async function loadTideData(): Promise<TideData> {
  const [stations, openCoast] = await Promise.all([
    import('../../../assets/tides/stations.json'),
    import('../../../assets/tides/open-coast.json'),
  ]);
  // TypeScript infers arrays, not tuples, from JSON.
  return { ...stations.default, openCoast: openCoast.default } as TideData;
}
