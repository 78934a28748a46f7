import type { BackupServices } from '../../services/backup/BackupServices';

export function createNativeBackupServices(): BackupServices {
  return {};
}
