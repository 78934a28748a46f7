import { type ReactNode, useCallback } from 'react';
import { Button, HeaderBand, IconButton, Screen, StatusView } from '../../components/common';
import type { TabScreenProps } from '../../navigation/routes';
import { CollectionNotices } from './CollectionNotices';
import { CollectionToolbar } from './CollectionToolbar';
import { FindList } from './FindList';
import { FindMap } from './FindMap';
import { useCollectionViewModel } from './useCollectionViewModel';

export function CollectionScreen({ navigation }: TabScreenProps<'Collection'>): ReactNode {
  const viewModel = useCollectionViewModel();
  const { finds, sorting } = viewModel;

  const openFind = useCallback(
    (findId: string) => navigation.navigate('FindDetail', { findId }),
    [navigation],
  );
  const addFind = (): void =>
    navigation.navigate('SaveFind', { media: [], detectionConfidence: null });

  function renderContent(): ReactNode {
    switch (viewModel.status) {
      case 'loading':
        return <StatusView isLoading title="Opening your collection" message="One moment…" />;
      case 'failed':
        return (
          <StatusView
            icon="database-alert-outline"
            title="Couldn't open your finds"
            message="They are still on this phone, and nothing has been changed."
          >
            <Button label="Retry" icon="refresh" onPress={viewModel.retryLoad} />
          </StatusView>
        );
      case 'empty':
        return (
          <StatusView title="No finds yet — start scanning" message="Saved teeth will appear here.">
            <Button
              label="Go to Scan"
              icon="line-scan"
              onPress={() => navigation.navigate('ScanTab')}
            />
            <Button label="Add from photos" variant="text" onPress={addFind} />
          </StatusView>
        );
      case 'ready':
        return (
          <>
            <CollectionToolbar {...viewModel} />
            {viewModel.layout === 'map' ? (
              <FindMap
                finds={finds}
                onOpenFind={openFind}
                onUnavailable={viewModel.handleMapUnavailable}
              />
            ) : (
              <FindList
                // A new sort starts at the top.
                key={sorting.sort}
                finds={finds}
                header={<CollectionNotices {...viewModel} />}
                onOpenFind={openFind}
                onAddFind={addFind}
              />
            )}
          </>
        );
    }
  }

  const exportButton = (
    <IconButton
      icon="export-variant"
      label="Export CSV"
      variant="band"
      isDisabled={!viewModel.canExport}
      onPress={viewModel.exportCsv}
    />
  );
  return (
    <Screen statusBar="light">
      <HeaderBand title="Collection" subtitle={viewModel.subtitle} action={exportButton} />
      {renderContent()}
    </Screen>
  );
}
