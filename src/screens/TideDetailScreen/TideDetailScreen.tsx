import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function TideDetailScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="TideDetail" subtitle="Toothline" />
    </Screen>
  );
}
