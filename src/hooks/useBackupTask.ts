import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDialogs } from '../components/modals';
import { describeFailure, type FailureText } from '../services/backup/backupText';
import type { TaskOptions } from '../services/backup/ZipArchiver';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

interface TaskHandlers<Result> {
  onSuccess(result: Result): void;
  /** `failure` is null for an unexpected error, which has been recorded. */
  onFailure(failure: FailureText | null): void;
}

interface BackupTask {
  /** Null when no task is running. */
  percent: number | null;
  /** Does nothing while another task runs. No handler is called after a cancellation. */
  runTask<Result>(
    task: (options: TaskOptions) => Promise<Result>,
    handlers: TaskHandlers<Result>,
  ): Promise<void>;
  cancelTask(): void;
}

/** Runs one cancellable task at a time, keeps the screen awake, and asks before leaving it. */
export function useBackupTask(stopPrompt: { title: string; message: string }): BackupTask {
  const { crashReporter, setKeepAwake } = useServices();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const [percent, setPercent] = useState<number | null>(null);
  const runningTask = useRef<AbortController | null>(null);
  const isRunning = percent !== null;

  function cancelTask(): void {
    runningTask.current?.abort();
    runningTask.current = null;
    setPercent(null);
  }

  const runTask: BackupTask['runTask'] = async (task, { onSuccess, onFailure }) => {
    if (runningTask.current !== null) {
      return;
    }
    runningTask.current = new AbortController();
    const { signal } = runningTask.current;
    setPercent(0);
    // Whole percentages, so that thousands of files cause at most a hundred renders.
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) {
        setPercent(previous => Math.max(previous ?? 0, Math.floor(fraction * 100)));
      }
    };
    const [outcome] = await Promise.allSettled([task({ signal, onProgress })]);
    if (signal.aborted) {
      return;
    }
    runningTask.current = null;
    setPercent(null);
    if (outcome.status === 'fulfilled') {
      onSuccess(outcome.value);
      return;
    }
    const failure = describeFailure(outcome.reason, formatter);
    if (failure === null) {
      crashReporter.recordError(outcome.reason);
    }
    onFailure(failure);
  };

  usePreventRemove(isRunning, async ({ data }) => {
    const labels = { confirmLabel: 'Stop', cancelLabel: 'Keep going' };
    if (await confirmAction({ ...stopPrompt, ...labels, icon: 'stop-circle-outline' })) {
      cancelTask();
      navigation.dispatch(data.action);
    }
  });

  // iOS suspends the app, and the task with it, when the screen locks.
  useEffect(() => {
    if (isRunning) {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }
  }, [isRunning, setKeepAwake]);

  useEffect(() => () => runningTask.current?.abort(), []);

  return { percent, runTask, cancelTask };
}
