import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/common';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFormatter } from '../../hooks/useFormatter';
import { useFormExit } from '../../hooks/useFormExit';
import { useServices } from '../../hooks/useServices';
import type { Units } from '../../models/Settings';
import type { RootScreenProps } from '../../navigation/routes';
import { createFindForm, type FindFormValues } from '../../services/finds/findForm';
import { isStoredMedia } from '../../services/finds/writeFind';
import { isDiskFullError } from '../../services/media/isDiskFullError';
import { selectFindById } from '../../store/finds/findsSlice';
import { completeFindLocation, saveFind } from '../../store/finds/findsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';
import { createId } from '../../utils/createId';
import { type DraftMediaList, useDraftMedia } from './useDraftMedia';
import { type FindLocation, useFindLocation } from './useFindLocation';

const DISK_FULL_MESSAGE = 'Not saved: this phone is out of space. Free some up, then save again.';
const WRITE_FAILED_MESSAGE = "Not saved: this phone's storage didn't answer. Try again.";

const DISCARD_QUESTIONS = {
  create: {
    title: 'Discard this find?',
    message: "It hasn't been saved. Photos and videos taken for it will be lost.",
  },
  edit: { title: 'Discard your changes?', message: 'The find will stay as it was.' },
};

export interface SaveFindViewModel {
  isEditing: boolean;
  units: Units;
  detectionConfidence: number | null;
  formik: FormikProps<FindFormValues>;
  /** The stored or automatic name, which the field shows until the user types. */
  defaultPlaceName: string | null;
  /** The picked or default time of the find. */
  timeMs: number;
  media: DraftMediaList;
  location: FindLocation;
  isSaving: boolean;
  saveError: string | null;
  submitForm(): void;
}

export function useSaveFindViewModel({
  navigation,
  route: { params },
}: RootScreenProps<'SaveFind'>): SaveFindViewModel {
  const { clock, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const units = useAppSelector(selectUnits);

  const capture = 'findId' in params ? null : params;
  // The id is fixed for the life of the form, so a retry cannot create a second find.
  const [findId] = useState(() => ('findId' in params ? params.findId : createId()));
  const find = useAppSelector(state => (capture ? undefined : selectFindById(state, findId)));
  const detectionConfidence = (capture ?? find)?.detectionConfidence ?? null;

  const [form] = useState(() => createFindForm(find, clock.getNowMs(), units, formatter));
  const media = useDraftMedia((capture ?? find)?.media ?? []);
  const location = useFindLocation(find, capture !== null && capture.media.length > 0);
  const place = location.state.status === 'found' ? location.state : null;
  const defaultPlaceName = find?.placeName ?? place?.placeName ?? null;

  const [isSaved, setIsSaved] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const saving = useExclusiveTask(error => {
    if (!isDiskFullError(error)) {
      crashReporter.recordError(error);
    }
    setSaveError(isDiskFullError(error) ? DISK_FULL_MESSAGE : WRITE_FAILED_MESSAGE);
  });

  async function writeValues(values: FindFormValues): Promise<void> {
    const items = await media.waitForItems();
    if (!navigation.isFocused()) {
      return; // The form was discarded while a picker was copying.
    }
    await dispatch(
      saveFind({
        ...form.readFields(values, {
          placeName: defaultPlaceName,
          createdAt: form.getDefaultTime(items),
        }),
        id: findId,
        lat: place?.coordinates.lat ?? null,
        lng: place?.coordinates.lng ?? null,
        detectionConfidence,
        media: items,
      }),
    );
    const lookup = location.getPendingLookup();
    if (lookup !== null) {
      const hasTypedName = values.placeName !== null;
      const result = lookup.then(named =>
        named && hasTypedName ? { ...named, placeName: null } : named,
      );
      dispatch(completeFindLocation(findId, result)).catch(error =>
        crashReporter.recordError(error),
      );
    }
    showToast(capture ? 'Find saved' : 'Changes saved', 'success');
    setIsSaved(true);
  }

  const formik = useFormik<FindFormValues>({
    initialValues: form.initialValues,
    validate: form.validateValues,
    onSubmit: writeValues,
  });

  const hasChangedMedia =
    media.items.length !== (find?.media.length ?? 0) || !media.items.every(isStoredMedia);
  const hasChanges = formik.dirty || hasChangedMedia || location.isChanged;

  useFormExit({
    question: DISCARD_QUESTIONS[capture ? 'create' : 'edit'],
    hasChanges,
    isWriting: saving.isRunning && !media.isAdding,
    isSaved,
  });

  return {
    isEditing: capture === null,
    units,
    detectionConfidence,
    formik,
    defaultPlaceName,
    timeMs: Date.parse(formik.values.createdAt ?? form.getDefaultTime(media.items)),
    media,
    location,
    isSaving: saving.isRunning || isSaved,
    saveError,
    submitForm() {
      Keyboard.dismiss();
      setSaveError(null);
      saving.runTask(formik.submitForm);
    },
  };
}
