/**
 * Writes assets/tides/ from the packages in scripts/data/tides/package.json.
 * Usage: npm run build:tides
 */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Credit } from '../../src/models/Credit';
import { buildOpenCoastMask } from './tides/buildOpenCoastMask';
import { findMistimedStations } from './tides/findMistimedStations';
import { isEligible, packStations } from './tides/packStations';
import { readSeaRings, readSourceStations, type SourceStation } from './tides/readSources';

const OUTPUT_DIRECTORY = 'assets/tides';

const COASTLINE_CREDIT: Credit = {
  title: 'Coastline',
  text: '© OpenStreetMap contributors, through geo-maps. The coastline and the open-coast map derived from it are licensed ODbL 1.0 (https://opendatacommons.org/licenses/odbl/1-0/).',
};

function listStationCredits(stations: SourceStation[]): Credit[] {
  const creditsBySource = new Map(
    stations.map(({ source, attribution, license }) => {
      const text = license.type === 'public domain' ? `Public domain. ${attribution}` : attribution;
      return [source.name, { title: `Tides: ${source.name}`, text }];
    }),
  );
  return [...creditsBySource.values()];
}

function writeJson(fileName: string, value: unknown): void {
  const json = `${JSON.stringify(value)}\n`;
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
}

async function buildTideData(): Promise<void> {
  const stations = (await readSourceStations()).filter(isEligible);
  const mistimedIds = findMistimedStations(stations);
  console.log(`${stations.length} stations. Mistimed: ${mistimedIds.join(', ')}`);
  writeJson('stations.json', { ...packStations(stations), mistimedIds });
  writeJson('open-coast.json', buildOpenCoastMask(readSeaRings()));
  writeJson('credits.json', [...listStationCredits(stations), COASTLINE_CREDIT]);
}

buildTideData();
