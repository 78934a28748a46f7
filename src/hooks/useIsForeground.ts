import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribeToForeground, lifecycle.isForeground);
}
