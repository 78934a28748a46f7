import { MEDIA_DIRECTORY } from '../../models/Find';
import { BackupArchive } from '../../services/backup/BackupArchive';
import { assertNotAborted } from '../../services/backup/BackupError';
import { getBaseName } from '../../services/backup/backupFormat';
import {
  type FindChange,
  needsMediaFiles,
  planRestore,
  type RestorePlan,
} from '../../services/backup/planRestore';
import { type Backup, readBackup } from '../../services/backup/readBackup';
import { assertFreeSpace, withWorkDirectory } from '../../services/backup/workDirectory';
import type { TaskOptions } from '../../services/backup/ZipArchiver';
import { selectFavouriteLimit } from '../entitlement/entitlementSlice';
import { selectFavourites, upsertFavourite } from '../favourites/favouritesSlice';
import { importFinds, loadFinds } from '../finds/findsThunks';
import { changeSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

const FINDS_PER_BATCH = 250;
/** The part of the progress bar that extraction fills. Writing the finds fills the rest. */
const EXTRACTION_FRACTION = 0.8;

export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

interface RestoreOptions extends TaskOptions {
  shouldApplySettings: boolean;
}

function createPlan(backup: Backup): AppThunk<Promise<RestorePlan>> {
  return async (_dispatch, getState, { files }) => {
    const mediaPaths = await files.listFiles(MEDIA_DIRECTORY);
    const state = getState();
    // Against an incomplete collection, an older find would look new and replace a newer one.
    if (state.finds.status !== 'ready') {
      throw new Error(`Finds status is "${state.finds.status}"; expected "ready"`);
    }
    return planRestore(backup, {
      ...state.finds,
      mediaPaths,
      favourites: selectFavourites(state),
      favouriteLimit: selectFavouriteLimit(state),
    });
  };
}

/** Picks and reads a backup, and changes nothing. Resolves null if the user picks no file. */
export function openBackup(signal: AbortSignal): AppThunk<Promise<RestorePreview | null>> {
  return async (dispatch, _getState, services) => {
    const zip = await services.zipPicker.pickZip();
    if (zip === null) {
      return null;
    }
    return withWorkDirectory(services.backupWorkspace, async directory => {
      const archive = await BackupArchive.open(services, zip, directory);
      const backup = await readBackup(archive, signal);
      const plan = await dispatch(createPlan(backup));
      if (needsMediaFiles(plan)) {
        await assertFreeSpace(services.backupWorkspace, archive.extractedBytes);
      }
      assertNotAborted(signal);
      return { backup, plan };
    });
  };
}

/** Each batch moves its files and then writes its records, so every stored find is complete. */
function writeChanges(
  archive: BackupArchive,
  changes: FindChange[],
  { signal, onProgress }: TaskOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backupWorkspace }) => {
    for (let start = 0; start < changes.length; start += FINDS_PER_BATCH) {
      assertNotAborted(signal);
      onProgress(EXTRACTION_FRACTION + ((1 - EXTRACTION_FRACTION) * start) / changes.length);
      const batch = changes.slice(start, start + FINDS_PER_BATCH);
      const finds = batch.map(change => change.find);
      const moves = batch
        .flatMap(change => change.restoredPaths)
        .map(path => ({ workPath: archive.getWorkPath(getBaseName(path)), documentPath: path }));
      try {
        await dispatch(importFinds(finds, () => backupWorkspace.moveToMedia(moves)));
      } catch (error) {
        // Deletes the files that the batch moved, unless its write was applied after all.
        await dispatch(loadFinds());
        throw error;
      }
    }
  };
}

/** Merges the backup into the collection, and deletes its temporary files whatever the outcome. */
export function restoreBackup(
  backup: Backup,
  options: RestoreOptions,
): AppThunk<Promise<RestorePlan>> {
  return async (dispatch, _getState, { backupWorkspace }) => {
    const { archive } = backup;
    try {
      if (needsMediaFiles(await dispatch(createPlan(backup)))) {
        await assertFreeSpace(backupWorkspace, archive.extractedBytes);
        await archive.extractAll({
          signal: options.signal,
          onProgress: fraction => options.onProgress(fraction * EXTRACTION_FRACTION),
        });
      }
      // Planned again, because a find can be edited during a long extraction.
      const plan = await dispatch(createPlan(backup));
      await dispatch(writeChanges(archive, plan.findChanges, options));
      assertNotAborted(options.signal);
      plan.newFavourites.forEach(favourite => dispatch(upsertFavourite(favourite)));
      if (options.shouldApplySettings) {
        dispatch(changeSettings(backup.settings));
      }
      return plan;
    } finally {
      await backupWorkspace.deleteDirectory(archive.directory);
    }
  };
}
