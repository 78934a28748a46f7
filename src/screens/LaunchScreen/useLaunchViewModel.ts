import { useCallback, useEffect, useState } from 'react';
import { showToast } from '../../components/common';
import { useServices } from '../../hooks/useServices';
import { openStore } from '../../store/openStore';
import { CorruptSliceError } from '../../store/persistence/readStoredSlice';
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

function showWriteError(): void {
  showToast("Couldn't save your changes. Free up some space on this phone.", 'danger');
}

export function useLaunchViewModel(): LaunchViewModel {
  const services = useServices();
  const [state, setState] = useState<LaunchState>({ status: 'loading' });

  const loadStore = useCallback(
    async (shouldQuarantine: boolean) => {
      setState({ status: 'loading' });
      try {
        const store = await openStore(services, { shouldQuarantine, onWriteError: showWriteError });
        setState({ status: 'ready', store });
      } catch (error) {
        services.crashReporter.recordError(error);
        setState({ status: 'failed', isCorrupt: error instanceof CorruptSliceError });
      }
    },
    [services],
  );

  useEffect(() => {
    services.lifecycle.hideSplashScreen();
    loadStore(false);
  }, [loadStore, services]);

  return { state, retryLoad: () => loadStore(false), skipCorruptData: () => loadStore(true) };
}
