import type { ReactNode } from 'react';
import { NavigationBar, Screen } from '../../components/common';
import type { RootScreenProps } from '../../navigation/routes';
import { ChoosePlaceView } from './ChoosePlaceView';
import { ConfirmPlaceView } from './ConfirmPlaceView';
import { useAddFavouriteViewModel } from './useAddFavouriteViewModel';

export function AddFavouriteScreen(props: RootScreenProps<'AddFavourite'>): ReactNode {
  const viewModel = useAddFavouriteViewModel(props);
  const { pin } = viewModel.form.values;
  return (
    <Screen statusBar="dark">
      <NavigationBar
        title={viewModel.isEditing ? 'Edit favourite' : 'Add favourite'}
        dismissal="close"
      />
      {pin === null || viewModel.isChoosingPlace ? (
        <ChoosePlaceView
          search={viewModel.search}
          onChoose={viewModel.choosePlace}
          onCancel={pin === null ? undefined : () => viewModel.setIsChoosingPlace(false)}
        />
      ) : (
        <ConfirmPlaceView viewModel={viewModel} pin={pin} />
      )}
    </Screen>
  );
}
