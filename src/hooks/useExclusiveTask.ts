import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task` unless one is running, which absorbs a double tap. */
  runTask(task: () => Promise<void>): Promise<void>;
  /** Resolves when the running task, if there is one, has finished. */
  waitForTask(): Promise<void>;
}

export function useExclusiveTask(onError: (error: unknown) => void): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  const runningTask = useRef<Promise<void> | undefined>(undefined);

  function runTask(task: () => Promise<void>): Promise<void> {
    setIsRunning(true);
    runningTask.current ??= task()
      .catch(onError)
      .finally(() => {
        runningTask.current = undefined;
        setIsRunning(false);
      });
    return runningTask.current;
  }

  return { isRunning, runTask, waitForTask: async () => runningTask.current };
}
