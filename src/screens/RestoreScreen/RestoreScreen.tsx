import type { ReactNode } from 'react';
import { FindsGate } from '../../components/backup/FindsGate';
import { TaskProgressView } from '../../components/backup/TaskProgressView';
import { Button, NavigationBar, Screen, StatusView } from '../../components/common';
import { RestoreIntroduction } from './RestoreIntroduction';
import { RestorePreviewView } from './RestorePreviewView';
import { RestoreResult } from './RestoreResult';
import { useRestoreViewModel } from './useRestoreViewModel';

export function RestoreScreen(): ReactNode {
  const { state, percent, chooseFile, startRestore, cancelRestore } = useRestoreViewModel();

  function renderStep(): ReactNode {
    switch (state.step) {
      case 'introduction':
        return <RestoreIntroduction onChooseFile={chooseFile} />;
      case 'opening':
        return (
          <TaskProgressView
            icon="folder-zip-outline"
            title="Opening your backup"
            onCancel={cancelRestore}
          />
        );
      case 'preview':
        return (
          <RestorePreviewView
            {...state}
            onRestore={shouldApplySettings => startRestore(state.backup, shouldApplySettings)}
            onChooseFile={chooseFile}
          />
        );
      case 'restoring':
        return (
          <TaskProgressView
            icon="backup-restore"
            title="Restoring your finds"
            percent={percent}
            onCancel={cancelRestore}
          />
        );
      case 'restored':
        return <RestoreResult {...state} />;
      case 'failed':
        return (
          <StatusView
            icon="alert-circle-outline"
            title={state.failure.title}
            message={`${state.failure.message} ${state.reassurance}`}
          >
            <Button label="Choose file" icon="folder-zip-outline" onPress={chooseFile} />
          </StatusView>
        );
    }
  }

  return (
    <Screen statusBar="dark">
      <NavigationBar title="Restore" />
      <FindsGate>{renderStep()}</FindsGate>
    </Screen>
  );
}
