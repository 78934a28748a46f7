import { type ReactNode, useState } from 'react';
import { Button, NavigationBar, Notice, Screen, ScrollLayout } from '../../components/common';
import { useNowMs } from '../../hooks/useNowMs';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import type { FindFormErrors } from '../../services/finds/findForm';
import { MINUTE_MS } from '../../utils/time';
import { FindFields } from './FindFields';
import { MediaEditor } from './MediaEditor';
import { useSaveFindViewModel } from './useSaveFindViewModel';

/** The invalid field may have scrolled out of view, so the footer names it. */
function describeInvalidField(errors: FindFormErrors): string | undefined {
  const field = (errors.placeName && 'place') ?? (errors.size && 'size') ?? (errors.note && 'note');
  return field && `Check the ${field}, then save again.`;
}

export function SaveFindScreen(props: RootScreenProps<'SaveFind'>): ReactNode {
  const { DateTimePicker } = useServices();
  const nowMs = useNowMs(MINUTE_MS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const viewModel = useSaveFindViewModel(props);
  const { isEditing, formik, saveError, timeMs } = viewModel;
  const problem =
    saveError ?? (formik.submitCount > 0 ? describeInvalidField(formik.errors) : undefined);

  // Like a keyboard, the picker opens at the bottom, where it is visible at any scroll position.
  const pickerFooter = (
    <>
      <DateTimePicker
        initialTimeMs={timeMs}
        maxTimeMs={Math.max(nowMs, timeMs)}
        onChange={pickedMs => formik.setFieldValue('createdAt', new Date(pickedMs).toISOString())}
        onClose={() => setIsPickerOpen(false)}
      />
      <Button label="Done" variant="outline" onPress={() => setIsPickerOpen(false)} />
    </>
  );
  const saveFooter = (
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
      <ScrollLayout footer={isPickerOpen ? pickerFooter : saveFooter}>
        <MediaEditor
          media={viewModel.media}
          detectionConfidence={viewModel.detectionConfidence}
          isDisabled={viewModel.isSaving}
        />
        <FindFields
          {...viewModel}
          nowMs={nowMs}
          isPickerOpen={isPickerOpen}
          setIsPickerOpen={setIsPickerOpen}
        />
      </ScrollLayout>
    </Screen>
  );
}
