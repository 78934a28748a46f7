import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { DetectorSession } from '../../services/detection';
import type { Scanner } from '../../services/scan/Scanner';

export type DetectorStatus = 'loading' | 'ready' | 'failed';

interface Detector {
  status: DetectorStatus;
  session: DetectorSession | null;
  reportFailure(error: unknown): void;
  reload(): void;
}

/** Loads the model. A failure releases it, so `reload` starts afresh. */
export function useDetector(scanner: Scanner): Detector {
  const { crashReporter, loadDetector } = useServices();
  const [session, setSession] = useState<DetectorSession | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const reportFailure = useCallback(
    (error: unknown) => {
      crashReporter.recordError(error);
      setHasFailed(true);
    },
    [crashReporter],
  );

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    let isCancelled = false;
    const load = loadDetector();
    load.then(
      loadedSession => isCancelled || setSession(loadedSession),
      error => isCancelled || reportFailure(error),
    );
    return () => {
      isCancelled = true;
      setSession(null);
      // A load that failed has been reported, and has nothing to release.
      Promise.all([load, scanner.waitUntilIdle()])
        .then(([loadedSession]) => loadedSession.release())
        .catch(() => {});
    };
  }, [hasFailed, loadDetector, reportFailure, scanner]);

  const reload = (): void => setHasFailed(false);
  if (hasFailed) {
    return { status: 'failed', session: null, reportFailure, reload };
  }
  return { status: session ? 'ready' : 'loading', session, reportFailure, reload };
}
