import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function AboutScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="About" subtitle="Toothline" />
    </Screen>
  );
}
