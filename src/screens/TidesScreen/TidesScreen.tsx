import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function TidesScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="Tides" subtitle="Toothline" />
    </Screen>
  );
}
