import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/common';
import { FailureView } from './FailureView';

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FailureView
      icon="lifebuoy"
      title="Something went wrong"
      message="Your saved finds and beaches are still on this phone."
    >
      <Button label="Try again" icon="refresh" onPress={resetErrorBoundary} />
    </FailureView>
  );
}
