import type { ReactNode } from 'react';
import { FindsGate } from '../../components/backup/FindsGate';
import { TaskProgressView } from '../../components/backup/TaskProgressView';
import { Button, NavigationBar, Screen, StatusView } from '../../components/common';
import { BackupOverview } from './BackupOverview';
import { BackupResult } from './BackupResult';
import { useBackupViewModel } from './useBackupViewModel';

export function BackupScreen(): ReactNode {
  const { state, startBackup, cancelBackup, openShareSheet } = useBackupViewModel();

  function renderStep(): ReactNode {
    switch (state.step) {
      case 'overview':
        return <BackupOverview onStart={startBackup} />;
      case 'writing':
        return (
          <TaskProgressView
            icon="archive-arrow-up-outline"
            title="Making your backup"
            percent={state.percent}
            onCancel={cancelBackup}
          />
        );
      case 'failed':
        return (
          <StatusView icon="alert-circle-outline" {...state.failure}>
            <Button label="Try again" icon="refresh" onPress={startBackup} />
          </StatusView>
        );
      default:
        return <BackupResult {...state} onShare={() => openShareSheet(state.backup)} />;
    }
  }

  return (
    <Screen statusBar="dark">
      <NavigationBar title="Backup" />
      <FindsGate>{renderStep()}</FindsGate>
    </Screen>
  );
}
