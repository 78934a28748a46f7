import type { BackupServices } from '../../src/services/backup/BackupServices';

export function createPreviewBackupServices(): BackupServices {
  return {};
}
