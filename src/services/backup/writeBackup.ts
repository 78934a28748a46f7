import { format } from 'date-fns/format';
import * as v from 'valibot';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { type Find, MEDIA_DIRECTORY } from '../../models/Find';
import { type Settings, settingsSchema } from '../../models/Settings';
import { buildFindsCsv } from '../export/buildFindsCsv';
import { getFindKey, readAllRecords } from '../finds/findRecords';
import { withFindsLock } from '../finds/withFindsLock';
import type { Services } from '../Services';
import { assertNotAborted, BackupError } from './BackupError';
import {
  CSV_NAME,
  DAMAGED_RECORDS_NAME,
  FINDS_PER_PART,
  FORMAT_NAME,
  FORMAT_VERSION,
  listPartNames,
  type Manifest,
  MANIFEST_NAME,
  MAX_FIND_COUNT,
} from './backupFormat';
import { assertFreeSpace, withWorkDirectory } from './workDirectory';
import type { TaskOptions } from './ZipArchiver';

type WriteServices = Pick<
  Services,
  'backupWorkspace' | 'clock' | 'files' | 'storage' | 'zipArchiver'
>;

interface Preferences {
  favourites: FavouriteLocation[];
  settings: Settings;
}

export interface WrittenBackup {
  /** The work directory that holds the zip. The caller deletes it. */
  directory: string;
  uri: string;
  createdAt: string;
  findCount: number;
  damagedRecordCount: number;
  /** Photos and videos that a find lists but the phone no longer has. */
  missingMediaCount: number;
}

/** Writes the manifest, the finds, the CSV and any damaged records, and resolves their paths. */
async function writeTextFiles(
  { backupWorkspace, storage }: WriteServices,
  directory: string,
  { manifest, finds, damagedIds }: { manifest: Manifest; finds: Find[]; damagedIds: string[] },
): Promise<string[]> {
  const workPaths: string[] = [];
  async function writeFile(name: string, text: string): Promise<void> {
    workPaths.push(`${directory}/${name}`);
    await backupWorkspace.writeText(`${directory}/${name}`, text);
  }

  await writeFile(MANIFEST_NAME, JSON.stringify(manifest, null, 2));
  for (const [index, name] of listPartNames(finds.length).entries()) {
    const part = finds.slice(index * FINDS_PER_PART, (index + 1) * FINDS_PER_PART);
    await writeFile(name, JSON.stringify(part));
  }
  await writeFile(CSV_NAME, buildFindsCsv(finds, manifest.settings.units));
  if (damagedIds.length > 0) {
    const records = await Promise.all(
      damagedIds.map(async id => ({ id, text: await storage.getItem(getFindKey(id)) })),
    );
    await writeFile(DAMAGED_RECORDS_NAME, JSON.stringify(records, null, 2));
  }
  return workPaths;
}

async function writeZip(
  services: WriteServices,
  directory: string,
  { favourites, settings }: Preferences,
  options: TaskOptions,
): Promise<WrittenBackup> {
  const { backupWorkspace, clock, files, storage, zipArchiver } = services;
  // Storage is read, not the store, which is incomplete until the collection has loaded.
  const { finds, unreadableIds: damagedIds } = await readAllRecords(storage);
  if (finds.length > MAX_FIND_COUNT) {
    throw new BackupError('tooManyFinds');
  }
  await assertFreeSpace(backupWorkspace, await backupWorkspace.getMediaBytes());

  const nowMs = clock.getNowMs();
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date(nowMs).toISOString(),
    findCount: finds.length,
    damagedRecordCount: damagedIds.length,
    favourites,
    // Drops redux-persist's own field.
    settings: v.parse(settingsSchema, settings),
  };
  const workPaths = await writeTextFiles(services, directory, { manifest, finds, damagedIds });
  // The whole directory, so that the media of damaged records are kept too.
  const documentPaths = await files.listFiles(MEDIA_DIRECTORY);
  const zipPath = `${directory}/Toothline-backup-${format(nowMs, 'yyyy-MM-dd-HHmm')}.zip`;
  assertNotAborted(options.signal);
  const uri = await zipArchiver.createZip(zipPath, { workPaths, documentPaths }, options);
  assertNotAborted(options.signal);

  const includedPaths = new Set(documentPaths);
  const allMedia = finds.flatMap(find => find.media);
  return {
    directory,
    uri,
    createdAt: manifest.createdAt,
    findCount: finds.length,
    damagedRecordCount: damagedIds.length,
    missingMediaCount: allMedia.filter(media => !includedPaths.has(media.localUri)).length,
  };
}

/** Zips the collection. Media are read where they are, and the lock keeps them from changing. */
export function writeBackup(
  services: WriteServices,
  preferences: Preferences,
  options: TaskOptions,
): Promise<WrittenBackup> {
  return withWorkDirectory(services.backupWorkspace, directory =>
    withFindsLock(services.storage, () => writeZip(services, directory, preferences, options)),
  );
}
