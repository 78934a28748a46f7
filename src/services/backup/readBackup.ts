import * as v from 'valibot';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import type { Find } from '../../models/Find';
import type { Settings } from '../../models/Settings';
import type { BackupArchive } from './BackupArchive';
import { assertNotAborted, BackupError } from './BackupError';
import {
  backupFavouriteSchema,
  backupFindSchema,
  FORMAT_VERSION,
  headerSchema,
  listPartNames,
  type Manifest,
  MANIFEST_NAME,
  manifestSchema,
  MAX_FIND_COUNT,
  partSchema,
} from './backupFormat';

/** The validated records of a backup. Ids are unique, and media are still in `archive`. */
export interface Backup {
  archive: BackupArchive;
  createdAt: string;
  finds: Find[];
  favourites: FavouriteLocation[];
  settings: Settings;
  /** Records that are invalid in the backup, or were already damaged when it was made. */
  damagedRecordCount: number;
}

function parseFile<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
  const { success, output } = v.safeParse(schema, json);
  if (!success) {
    throw new BackupError('damaged');
  }
  return output;
}

function parseValidRecords<Output>(
  schema: v.GenericSchema<unknown, Output>,
  records: unknown[],
): Output[] {
  return records.flatMap(record => {
    const { success, output } = v.safeParse(schema, record);
    return success ? [output] : [];
  });
}

/** Of the records that share an id, the last one stays. */
function removeDuplicateIds<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

async function readManifest(archive: BackupArchive, signal: AbortSignal): Promise<Manifest> {
  await archive.extractJsonFiles([MANIFEST_NAME], signal);
  const json = await archive.readJson(MANIFEST_NAME);
  if (!v.is(headerSchema, json)) {
    throw new BackupError('notBackup');
  }
  if (json.version > FORMAT_VERSION) {
    throw new BackupError('newerFormat');
  }
  const manifest = parseFile(manifestSchema, json);
  if (manifest.findCount > MAX_FIND_COUNT) {
    throw new BackupError('tooManyFinds');
  }
  return manifest;
}

async function readValidFinds(
  archive: BackupArchive,
  findCount: number,
  signal: AbortSignal,
): Promise<Find[]> {
  const partNames = listPartNames(findCount);
  await archive.extractJsonFiles(partNames, signal);
  const finds: Find[] = [];
  let recordCount = 0;
  for (const name of partNames) {
    const records = parseFile(partSchema, await archive.readJson(name));
    assertNotAborted(signal);
    recordCount += records.length;
    finds.push(...parseValidRecords(backupFindSchema, records));
  }
  if (recordCount !== findCount) {
    throw new BackupError('damaged');
  }
  return finds;
}

export async function readBackup(archive: BackupArchive, signal: AbortSignal): Promise<Backup> {
  const manifest = await readManifest(archive, signal);
  const finds = await readValidFinds(archive, manifest.findCount, signal);
  const favourites = parseValidRecords(backupFavouriteSchema, manifest.favourites);
  const invalidFindCount = manifest.findCount - finds.length;
  const invalidFavouriteCount = manifest.favourites.length - favourites.length;
  return {
    archive,
    createdAt: manifest.createdAt,
    finds: removeDuplicateIds(finds),
    favourites: removeDuplicateIds(favourites),
    settings: manifest.settings,
    damagedRecordCount: manifest.damagedRecordCount + invalidFindCount + invalidFavouriteCount,
  };
}
