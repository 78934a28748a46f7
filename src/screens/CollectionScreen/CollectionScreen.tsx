import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function CollectionScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="Collection" subtitle="Toothline" />
    </Screen>
  );
}
