import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function FindDetailScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="FindDetail" subtitle="Toothline" />
    </Screen>
  );
}
