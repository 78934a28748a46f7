import type { ComponentProps, ReactNode } from 'react';
import { Button, Notice, ScrollLayout, TextField } from '../../components/common';
import type { Coordinates } from '../../models/Coordinates';
import { MAX_LABEL_LENGTH } from '../../models/FavouriteLocation';
import { ConfirmationMap } from './ConfirmationMap';
import { MAX_ADDRESS_LENGTH } from './favouriteForm';
import type { AddFavouriteViewModel } from './useAddFavouriteViewModel';

interface ConfirmPlaceViewProps {
  viewModel: AddFavouriteViewModel;
  pin: Coordinates;
}

export function ConfirmPlaceView({ viewModel, pin }: ConfirmPlaceViewProps): ReactNode {
  const { form, hasStreetField, hasTideData, isEditing, setIsChoosingPlace } = viewModel;
  const searchAgain = (): void => setIsChoosingPlace(true);

  function getFieldProps(
    name: 'label' | 'street' | 'address',
  ): Partial<ComponentProps<typeof TextField>> {
    return {
      value: form.values[name],
      error: form.touched[name] ? form.errors[name] : undefined,
      onChangeText: text => form.setFieldValue(name, text),
      onBlur: () => form.setFieldTouched(name),
      autoCapitalize: 'words',
      autoCorrect: false,
      returnKeyType: 'done',
      submitBehavior: 'blurAndSubmit',
    };
  }

  const saveButton = (
    <Button
      label={isEditing ? 'Save changes' : 'Save favourite'}
      isLoading={form.isSubmitting}
      onPress={viewModel.saveForm}
    />
  );
  return (
    <ScrollLayout
      footer={
        hasTideData ? saveButton : <Button label="Choose another place" onPress={searchAgain} />
      }
    >
      {!hasTideData && (
        <Notice
          tone="warning"
          message="There's no tide data for this place. Choose a spot on the coast."
        />
      )}
      <ConfirmationMap pin={pin} onPinMove={movedPin => form.setFieldValue('pin', movedPin)} />
      <TextField
        {...getFieldProps('label')}
        label="Label"
        hint={`${form.values.label.length} / ${MAX_LABEL_LENGTH}`}
        maxLength={MAX_LABEL_LENGTH}
      />
      {hasStreetField && (
        <TextField
          {...getFieldProps('street')}
          label="Street (optional)"
          autoComplete="street-address"
          maxLength={MAX_ADDRESS_LENGTH}
        />
      )}
      <TextField
        {...getFieldProps('address')}
        label={hasStreetField ? 'Beach or town' : 'Address'}
        maxLength={MAX_ADDRESS_LENGTH}
        multiline={!hasStreetField}
      />
      {hasTideData && (
        <Button label="Choose another place" icon="magnify" variant="text" onPress={searchAgain} />
      )}
    </ScrollLayout>
  );
}
