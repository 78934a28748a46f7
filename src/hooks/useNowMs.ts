import { useEffect, useState } from 'react';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** The clock's time, refreshed every `intervalMs` and on each return to the foreground. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const updateTime = (): void => setNowMs(clock.getNowMs());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isForeground]);

  return nowMs;
}
