import { useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/common';
import { useBackupTask } from '../../hooks/useBackupTask';
import { useServices } from '../../hooks/useServices';
import type { FailureText } from '../../services/backup/backupText';
import type { WrittenBackup } from '../../services/backup/writeBackup';
import { createBackup, shareBackup } from '../../store/backup/backupThunks';
import { useAppDispatch } from '../../store/hooks';

const STOP_PROMPT = { title: 'Stop the backup?', message: 'No backup file will be made.' };
const UNEXPECTED_FAILURE = {
  title: "Couldn't make the backup",
  message: 'Your collection has not been changed. Please try again.',
};

type BackupState =
  | { step: 'overview' }
  | { step: 'writing'; percent: number }
  | { step: 'failed'; failure: FailureText }
  | { step: 'sharing' | 'unshared' | 'shared'; backup: WrittenBackup };

interface BackupViewModel {
  state: BackupState;
  startBackup(): void;
  cancelBackup(): void;
  openShareSheet(backup: WrittenBackup): void;
}

export function useBackupViewModel(): BackupViewModel {
  const { backupWorkspace, crashReporter, lifecycle } = useServices();
  const dispatch = useAppDispatch();
  const { percent, runTask, cancelTask } = useBackupTask(STOP_PROMPT);
  const [state, setState] = useState<BackupState>({ step: 'overview' });
  /** The zip that no other app has been offered, so that leaving the screen can delete it. */
  const unsharedBackup = useRef<WrittenBackup | null>(null);

  useEffect(
    () => () => {
      if (unsharedBackup.current !== null) {
        backupWorkspace.deleteDirectory(unsharedBackup.current.directory);
      }
    },
    [backupWorkspace],
  );

  function keepUnshared(backup: WrittenBackup): void {
    unsharedBackup.current = backup;
    setState({ step: 'unshared', backup });
  }

  async function openShareSheet(backup: WrittenBackup): Promise<void> {
    // A second press, while the sheet is opening.
    if (unsharedBackup.current === null) {
      return;
    }
    unsharedBackup.current = null;
    setState({ step: 'sharing', backup });
    const isShared = await dispatch(shareBackup(backup)).catch(error => {
      crashReporter.recordError(error);
      showToast("Couldn't open the share sheet. Please try again.", 'danger');
      return false;
    });
    if (isShared) {
      setState({ step: 'shared', backup });
    } else {
      keepUnshared(backup);
    }
  }

  function startBackup(): void {
    setState({ step: 'overview' });
    runTask(options => dispatch(createBackup(options)), {
      onSuccess(backup) {
        keepUnshared(backup);
        // Android lets no app open a share sheet from the background.
        if (lifecycle.isForeground()) {
          openShareSheet(backup);
        }
      },
      onFailure: failure => setState({ step: 'failed', failure: failure ?? UNEXPECTED_FAILURE }),
    });
  }

  return {
    state: percent === null ? state : { step: 'writing', percent },
    startBackup,
    cancelBackup() {
      cancelTask();
      showToast('Backup cancelled');
    },
    openShareSheet,
  };
}
