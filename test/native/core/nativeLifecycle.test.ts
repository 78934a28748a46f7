import { AppState, type AppStateStatus } from 'react-native';
import { nativeLifecycle } from '../../../src/native/core/nativeLifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

function recordForegroundChanges(states: AppStateStatus[]) {
  const changes: boolean[] = [];
  nativeLifecycle.subscribeToForeground(isForeground => changes.push(isForeground));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach(handleChange);
  return changes;
}

test('a system prompt does not leave the foreground', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('an app switch reports one exit and one return', () => {
  const changes = recordForegroundChanges(['inactive', 'background', 'inactive', 'active']);

  expect(changes).toEqual([false, true]);
});
