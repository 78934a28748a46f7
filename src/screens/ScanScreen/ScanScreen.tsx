import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function ScanScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="Scan" subtitle="Toothline" />
    </Screen>
  );
}
