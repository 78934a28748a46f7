import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function SaveFindScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="SaveFind" subtitle="Toothline" />
    </Screen>
  );
}
