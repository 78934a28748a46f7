import type { BackupServices } from '../../services/backup/BackupServices';
import { nativeBackupWorkspace } from './nativeBackupWorkspace';
import { nativeZipArchiver } from './nativeZipArchiver';
import { nativeZipPicker } from './nativeZipPicker';

export function createNativeBackupServices(): BackupServices {
  return {
    backupWorkspace: nativeBackupWorkspace,
    zipArchiver: nativeZipArchiver,
    zipPicker: nativeZipPicker,
  };
}
