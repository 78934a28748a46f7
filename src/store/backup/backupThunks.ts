import { writeBackup, type WrittenBackup } from '../../services/backup/writeBackup';
import type { TaskOptions } from '../../services/backup/ZipArchiver';
import { selectFavourites } from '../favourites/favouritesSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { backupShared } from './backupSlice';

export function createBackup(options: TaskOptions): AppThunk<Promise<WrittenBackup>> {
  return (_dispatch, getState, services) => {
    const favourites = selectFavourites(getState());
    return writeBackup(services, { favourites, settings: selectSettings(getState()) }, options);
  };
}

/** Resolves false if the user dismissed the share sheet. The zip then stays, for another try. */
export function shareBackup(backup: WrittenBackup): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { backupWorkspace, shareSheet }) => {
    const file = { uri: backup.uri, mimeType: 'application/zip' };
    if (!(await shareSheet.shareContent({ file }))) {
      return false;
    }
    dispatch(backupShared(backup.createdAt));
    if (backupWorkspace.canDeleteAfterSharing) {
      await backupWorkspace.deleteDirectory(backup.directory);
    }
    return true;
  };
}
