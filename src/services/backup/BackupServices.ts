import type { BackupWorkspace } from './BackupWorkspace';
import type { ZipArchiver } from './ZipArchiver';
import type { ZipPicker } from './ZipPicker';

export interface BackupServices {
  backupWorkspace: BackupWorkspace;
  zipArchiver: ZipArchiver;
  zipPicker: ZipPicker;
}
