import { useEffect } from 'react';
import { useIsForeground } from './useIsForeground';

/** Calls `callback` on mount, when it changes, and on each return to the foreground. */
export function useForegroundEffect(callback: () => unknown): void {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) {
      callback();
    }
  }, [callback, isForeground]);
}
