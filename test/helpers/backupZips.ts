import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import type { FavouriteLocation } from '../../src/models/FavouriteLocation';
import { MANIFEST_NAME } from '../../src/services/backup/backupFormat';

type ZipFiles = Record<string, Uint8Array>;

const FIXTURE_PATH = join(__dirname, '../fixtures/backups/version-1.zip');

/** 2 finds with 2 photos and a video, the favourite "Folly pier", and imperial units. */
export const readFixture = () => new Uint8Array(readFileSync(FIXTURE_PATH));

export const encodeText = (text: string) => new TextEncoder().encode(text);

export function readZipJson(zip: Uint8Array, name: string) {
  return JSON.parse(new TextDecoder().decode(unzipSync(zip)[name]));
}

/** A copy of `zip` with `files` added or replaced. */
export function addZipFiles(zip: Uint8Array, files: ZipFiles) {
  return zipSync({ ...unzipSync(zip), ...files });
}

export function removeZipFiles(zip: Uint8Array, namePattern: RegExp) {
  return zipSync(unzipSync(zip, { filter: ({ name }) => !namePattern.test(name) }));
}

export function replaceZipJson(zip: Uint8Array, name: string, json: unknown) {
  return addZipFiles(zip, { [name]: encodeText(JSON.stringify(json)) });
}

export function changeManifest(zip: Uint8Array, fields: object) {
  return replaceZipJson(zip, MANIFEST_NAME, { ...readZipJson(zip, MANIFEST_NAME), ...fields });
}

/** A compressed copy of `zip` whose paths all start with `prefix`. */
export function prefixZipPaths(zip: Uint8Array, prefix: string) {
  const entries = Object.entries(unzipSync(zip)).map(([name, bytes]) => [prefix + name, bytes]);
  return zipSync(Object.fromEntries(entries));
}

export function buildFavourite(id: string, order: number): FavouriteLocation {
  return {
    id,
    label: `Beach ${id}`,
    address: '4100 Harbor Dr, Venice, FL',
    lat: 27.058,
    lng: -82.443,
    stationId: 'st1',
    stationName: 'Venice Inlet',
    createdAt: '2027-01-02T12:00:00.000Z',
    order,
  };
}
