import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { selectLastBackupAt } from '../../store/backup/backupSlice';
import { selectFavourites } from '../../store/favourites/favouritesSlice';
import { selectFinds, selectUnreadableFindCount } from '../../store/finds/findsSlice';
import { useAppSelector } from '../../store/hooks';

interface BackupOverviewData {
  lastBackupAt: string | null;
  /** Finds saved or edited after `lastBackupAt`. */
  changedFindCount: number;
  findCount: number;
  mediaCount: number;
  /** Null until it has been measured. */
  mediaBytes: number | null;
  favouriteCount: number;
  damagedRecordCount: number;
}

export function useBackupOverview(): BackupOverviewData {
  const { backupWorkspace, crashReporter } = useServices();
  const finds = useAppSelector(selectFinds);
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const [mediaBytes, setMediaBytes] = useState<number | null>(null);

  useEffect(() => {
    backupWorkspace.getMediaBytes().then(setMediaBytes, error => crashReporter.recordError(error));
  }, [backupWorkspace, crashReporter]);

  const lastBackupMs = lastBackupAt === null ? -Infinity : Date.parse(lastBackupAt);
  return {
    lastBackupAt,
    changedFindCount: finds.filter(find => Date.parse(find.updatedAt) > lastBackupMs).length,
    findCount: finds.length,
    mediaCount: finds.reduce((sum, find) => sum + find.media.length, 0),
    mediaBytes,
    favouriteCount: useAppSelector(selectFavourites).length,
    damagedRecordCount: useAppSelector(selectUnreadableFindCount),
  };
}
