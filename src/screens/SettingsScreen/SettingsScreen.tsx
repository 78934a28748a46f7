import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function SettingsScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="Settings" subtitle="Toothline" />
    </Screen>
  );
}
