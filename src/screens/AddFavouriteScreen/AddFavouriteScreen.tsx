import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function AddFavouriteScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="AddFavourite" subtitle="Toothline" />
    </Screen>
  );
}
