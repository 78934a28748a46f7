/** Packs towns, ZIP codes and fossil beaches into assets/places/. Usage: npm run build:places */
import { writeFileSync } from 'node:fs';
import { listBorderTowns } from './places/listBorderTowns';
import { packPlaces } from './places/packPlaces';
import { readFossilBeaches, readRegionNames, readTowns, readZipCodes } from './places/readSources';
import { selectPlaces } from './places/selectPlaces';

const OUTPUT_PATH = 'assets/places/places.json';
const BORDER_TOWNS_PATH = 'assets/places/border-towns.json';
const MAX_SIZE_BYTES = 3_800_000;

const regionNames = readRegionNames();
const towns = readTowns();
const selection = selectPlaces(towns, readZipCodes(), readFossilBeaches(), regionNames);
const json = JSON.stringify(packPlaces(selection, regionNames));
const sizeBytes = Buffer.byteLength(json);
if (sizeBytes > MAX_SIZE_BYTES) {
  throw new Error(`The packed data has ${sizeBytes} bytes; the limit is ${MAX_SIZE_BYTES}`);
}
writeFileSync(OUTPUT_PATH, json);
writeFileSync(BORDER_TOWNS_PATH, JSON.stringify(listBorderTowns(towns)));

const beachCount = selection.places.filter(place => place.kind === 'beach').length;
console.log(
  `${OUTPUT_PATH}: ${selection.places.length - beachCount} towns, ${beachCount} fossil beaches, ` +
    `${selection.zipCodes.length} ZIP codes, ${sizeBytes} bytes`,
);
