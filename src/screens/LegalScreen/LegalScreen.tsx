import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function LegalScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="Legal" subtitle="Toothline" />
    </Screen>
  );
}
