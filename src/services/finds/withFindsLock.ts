import type { KeyValueStorage } from '../platform/KeyValueStorage';

const lastTasks = new WeakMap<KeyValueStorage, Promise<unknown>>();

/**
 * Runs `task` after every earlier task on `storage` has settled. A change copies its files before
 * it writes its record, so an orphan sweep that ran in between would delete them. Not re-entrant.
 */
export function withFindsLock<Result>(
  storage: KeyValueStorage,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = (lastTasks.get(storage) ?? Promise.resolve()).then(task, task);
  lastTasks.set(storage, result);
  return result;
}
