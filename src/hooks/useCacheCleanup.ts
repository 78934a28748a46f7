import { useEffect } from 'react';
import { deleteSharedFiles } from '../services/export/sharedFiles';
import { useServices } from './useServices';

/** At launch, deletes the files that were last shared, and those that a crashed backup left. */
export function useCacheCleanup(): void {
  const { backupWorkspace, files } = useServices();
  useEffect(() => {
    backupWorkspace.deleteAll();
    deleteSharedFiles(files);
  }, [backupWorkspace, files]);
}
