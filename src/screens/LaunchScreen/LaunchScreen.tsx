import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { Button } from '../../components/common';
import { FailureView } from './FailureView';
import { SplashView } from './SplashView';
import { useLaunchViewModel } from './useLaunchViewModel';

/** Shows the splash until the store has opened, then `children` inside the store's provider. */
export function LaunchScreen({ children }: { children: ReactNode }): ReactNode {
  const { state, retryLoad, skipCorruptData } = useLaunchViewModel();
  switch (state.status) {
    case 'loading':
      return <SplashView />;
    case 'ready':
      return <Provider store={state.store}>{children}</Provider>;
    case 'failed':
      return (
        <FailureView
          icon="database-alert-outline"
          title="Couldn't open your data"
          message={
            state.isCorrupt
              ? 'Some saved settings or beaches are damaged. Nothing has been changed. You can continue without them; your finds are not affected.'
              : "This phone's storage didn't answer. Nothing has been changed."
          }
        >
          <Button label="Retry" icon="refresh" onPress={retryLoad} />
          {state.isCorrupt && (
            <Button label="Continue without them" variant="text" onPress={skipCorruptData} />
          )}
        </FailureView>
      );
  }
}
