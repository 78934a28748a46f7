import { useEffect, useState } from 'react';
import { showToast } from '../../components/common';
import { useBackupTask } from '../../hooks/useBackupTask';
import { useServices } from '../../hooks/useServices';
import type { FailureText } from '../../services/backup/backupText';
import type { Backup } from '../../services/backup/readBackup';
import { openBackup, restoreBackup, type RestorePreview } from '../../store/backup/restoreThunks';
import { useAppDispatch } from '../../store/hooks';

const STOP_PROMPT = {
  title: 'Stop restoring?',
  message: 'None of your finds will be lost. You can restore the same file again later.',
};
const UNEXPECTED_OPEN_FAILURE = {
  title: "Couldn't open this file",
  message: 'If it is on a cloud drive, download it to this phone first.',
};
const UNEXPECTED_RESTORE_FAILURE = {
  title: "Couldn't finish restoring",
  message: 'Restore the same file again to get the rest.',
};

type RestoreState =
  | { step: 'introduction' | 'opening' }
  | ({ step: 'preview' } & RestorePreview)
  | { step: 'restoring'; backup: Backup }
  | ({ step: 'restored'; hasAppliedSettings: boolean } & RestorePreview)
  | { step: 'failed'; failure: FailureText; reassurance: string };

interface RestoreViewModel {
  state: RestoreState;
  percent: number;
  chooseFile(): void;
  startRestore(backup: Backup, shouldApplySettings: boolean): void;
  cancelRestore(): void;
}

export function useRestoreViewModel(): RestoreViewModel {
  const { backupWorkspace } = useServices();
  const dispatch = useAppDispatch();
  const { percent, runTask, cancelTask } = useBackupTask(STOP_PROMPT);
  const [state, setState] = useState<RestoreState>({ step: 'introduction' });

  // Choosing another file, or leaving the screen, deletes the copy of the open one.
  const directory = 'backup' in state ? state.backup.archive.directory : null;
  useEffect(() => {
    if (directory !== null) {
      return () => {
        backupWorkspace.deleteDirectory(directory);
      };
    }
  }, [backupWorkspace, directory]);

  function chooseFile(): void {
    setState({ step: 'opening' });
    runTask(({ signal }) => dispatch(openBackup(signal)), {
      onSuccess: preview =>
        setState(preview ? { step: 'preview', ...preview } : { step: 'introduction' }),
      onFailure: failure =>
        setState({
          step: 'failed',
          failure: failure ?? UNEXPECTED_OPEN_FAILURE,
          reassurance: 'Nothing has been changed.',
        }),
    });
  }

  function startRestore(backup: Backup, shouldApplySettings: boolean): void {
    setState({ step: 'restoring', backup });
    runTask(options => dispatch(restoreBackup(backup, { ...options, shouldApplySettings })), {
      onSuccess: plan =>
        setState({ step: 'restored', backup, plan, hasAppliedSettings: shouldApplySettings }),
      onFailure: failure =>
        setState({
          step: 'failed',
          failure: failure ?? UNEXPECTED_RESTORE_FAILURE,
          reassurance: 'None of your finds were lost.',
        }),
    });
  }

  function cancelRestore(): void {
    cancelTask();
    setState({ step: 'introduction' });
    showToast('Restore stopped');
  }

  return { state, percent: percent ?? 0, chooseFile, startRestore, cancelRestore };
}
