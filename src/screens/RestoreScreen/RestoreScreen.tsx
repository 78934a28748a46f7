import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function RestoreScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="Restore" subtitle="Toothline" />
    </Screen>
  );
}
