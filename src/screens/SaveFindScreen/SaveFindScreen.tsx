import type { ReactNode } from 'react';
import { Button, NavigationBar, Notice, Screen, ScrollLayout } from '../../components/common';
import type { RootScreenProps } from '../../navigation/routes';
import type { FindFormErrors } from '../../services/finds/findForm';
import { FindFields } from './FindFields';
import { MediaEditor } from './MediaEditor';
import { useSaveFindViewModel } from './useSaveFindViewModel';

/** The invalid field may have scrolled out of view, so the footer names it. */
function describeInvalidField(errors: FindFormErrors): string | undefined {
  const field = (errors.placeName && 'place') ?? (errors.size && 'size') ?? (errors.note && 'note');
  return field && `Check the ${field}, then save again.`;
}

export function SaveFindScreen(props: RootScreenProps<'SaveFind'>): ReactNode {
  const viewModel = useSaveFindViewModel(props);
  const { isEditing, formik, saveError } = viewModel;
  const problem =
    saveError ?? (formik.submitCount > 0 ? describeInvalidField(formik.errors) : undefined);

  const footer = (
    <>
      {problem !== undefined && <Notice tone="error" message={problem} />}
      <Button
        label={isEditing ? 'Save changes' : 'Save find'}
        isLoading={viewModel.isSaving}
        onPress={viewModel.submitForm}
      />
    </>
  );
  return (
    <Screen statusBar="dark">
      <NavigationBar title={isEditing ? 'Edit find' : 'Save find'} dismissal="close" />
      <ScrollLayout footer={footer}>
        <MediaEditor
          media={viewModel.media}
          detectionConfidence={viewModel.detectionConfidence}
          isDisabled={viewModel.isSaving}
        />
        <FindFields {...viewModel} />
      </ScrollLayout>
    </Screen>
  );
}
