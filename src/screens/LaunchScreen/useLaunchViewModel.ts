import { useCallback, useEffect, useState } from 'react';
import { showToast } from '../../components/common';
import { useServices } from '../../hooks/useServices';
import type { CrashReporter } from '../../services/crashReporting/CrashReporter';
import { isDiskFullError } from '../../services/media/isDiskFullError';
import { openStore } from '../../store/openStore';
import { CorruptSliceError } from '../../store/persistence/readStoredSlice';
import { RetryingWriter } from '../../store/persistence/RetryingWriter';
import type { AppStore } from '../../store/types';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; isCorrupt: boolean }
  | { status: 'ready'; store: AppStore };

interface LaunchViewModel {
  state: LaunchState;
  retryLoad(): void;
  skipCorruptData(): void;
}

function reportWriteError(crashReporter: CrashReporter, error: Error): void {
  if (isDiskFullError(error)) {
    showToast("Couldn't save your changes. Free up some space, then come back.", 'danger');
  } else {
    crashReporter.recordError(error);
    showToast("Couldn't save your changes yet. Toothline will try again.", 'danger');
  }
}

export function useLaunchViewModel(): LaunchViewModel {
  const services = useServices();
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  const [writer] = useState(() => new RetryingWriter(services.storage));

  // Users leave the app to free up space, and the system can end it while they are away.
  useEffect(
    () => services.lifecycle.subscribeToForeground(() => writer.retryWrites()),
    [services, writer],
  );

  const loadStore = useCallback(
    async (shouldQuarantine: boolean) => {
      setState({ status: 'loading' });
      try {
        const store = await openStore(services, {
          shouldQuarantine,
          writer,
          onWriteError: error => reportWriteError(services.crashReporter, error),
        });
        setState({ status: 'ready', store });
      } catch (error) {
        services.crashReporter.recordError(error);
        setState({ status: 'failed', isCorrupt: error instanceof CorruptSliceError });
      }
    },
    [services, writer],
  );

  useEffect(() => {
    services.lifecycle.hideSplashScreen();
    loadStore(false);
  }, [loadStore, services]);

  return { state, retryLoad: () => loadStore(false), skipCorruptData: () => loadStore(true) };
}
