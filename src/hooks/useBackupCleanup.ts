import { useEffect } from 'react';
import { useServices } from './useServices';

/** At launch, deletes the zip that Android last shared, and the files that a crash left. */
export function useBackupCleanup(): void {
  const { backupWorkspace } = useServices();
  useEffect(() => {
    backupWorkspace.deleteAll();
  }, [backupWorkspace]);
}
