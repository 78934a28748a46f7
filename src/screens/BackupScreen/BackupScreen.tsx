import type { ReactNode } from 'react';
import { HeaderBand, Screen } from '../../components/common';

export function BackupScreen(): ReactNode {
  return (
    <Screen statusBar="light">
      <HeaderBand title="Backup" subtitle="Toothline" />
    </Screen>
  );
}
