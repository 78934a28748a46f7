import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function UnlockPremiumScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="UnlockPremium" subtitle="Toothline" />
    </Screen>
  );
}
