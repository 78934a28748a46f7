import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/common';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useFormExit } from '../../hooks/useFormExit';
import { MAX_LABEL_LENGTH } from '../../models/FavouriteLocation';
import type { RootScreenProps } from '../../navigation/routes';
import { selectFavourites } from '../../store/favourites/favouritesSlice';
import { saveFavourite } from '../../store/favourites/favouritesThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createId } from '../../utils/createId';
import {
  createForm,
  type FavouriteForm,
  type PlaceChoice,
  readFormTexts,
  validateForm,
} from './favouriteForm';
import { useHasTideData } from './useHasTideData';
import { type PlaceSearch, usePlaceSearch } from './usePlaceSearch';

export interface AddFavouriteViewModel {
  isEditing: boolean;
  isChoosingPlace: boolean;
  hasStreetField: boolean;
  hasTideData: boolean;
  search: PlaceSearch;
  form: ReturnType<typeof useFormik<FavouriteForm>>;
  choosePlace(choice: PlaceChoice): void;
  saveForm(): void;
  setIsChoosingPlace(isChoosingPlace: boolean): void;
}

export function useAddFavouriteViewModel({
  navigation,
  route,
}: RootScreenProps<'AddFavourite'>): AddFavouriteViewModel {
  const showSaveFailure = useFailureToast("Couldn't look up the tides for this place.");
  const dispatch = useAppDispatch();
  const favourite = useAppSelector(selectFavourites).find(
    item => item.id === route.params?.favouriteId,
  );
  const isEditing = favourite !== undefined;
  // One id for the life of the form, so that a double tap on Save adds one favourite.
  const [id] = useState(() => favourite?.id ?? createId());
  const search = usePlaceSearch();
  const [isChoosingPlace, setIsChoosingPlace] = useState(!isEditing);
  const [lastChoice, setLastChoice] = useState<PlaceChoice | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  async function submitForm(values: FavouriteForm): Promise<void> {
    if (values.pin === null) {
      return;
    }
    try {
      const outcome = await dispatch(
        saveFavourite({ id, ...readFormTexts(values), ...values.pin }),
      );
      if (outcome === 'overLimit') {
        navigation.navigate('UnlockPremium', { reason: 'favourites' });
      }
      // `useHasTideData` explains the outcome "noStation".
      setIsSaved(outcome === 'saved');
    } catch (error) {
      showSaveFailure(error);
    }
  }

  const form = useFormik({
    initialValues: createForm(favourite),
    validate: validateForm,
    onSubmit: submitForm,
  });

  useFormExit({
    question: {
      title: isEditing ? 'Discard your changes?' : 'Discard this favourite?',
      message: "What you've entered won't be saved.",
    },
    hasChanges: form.dirty || (!isEditing && search.query.trim() !== ''),
    isWriting: form.isSubmitting,
    isSaved,
  });

  function saveForm(): void {
    // On a small phone, the field with the error can be out of view.
    if (Object.keys(validateForm(form.values)).length > 0) {
      showToast('A favourite needs a label and an address.');
    }
    form.submitForm();
  }

  function choosePlace(choice: PlaceChoice): void {
    const suggestLabel = (place: PlaceChoice | null): string =>
      place?.placeName.slice(0, MAX_LABEL_LENGTH) ?? '';
    const isLabelSuggested = ['', suggestLabel(lastChoice)].includes(form.values.label.trim());
    form.setValues({
      label: isLabelSuggested ? suggestLabel(choice) : form.values.label,
      street: choice.isCurrentLocation ? form.values.street : '',
      address: choice.address,
      pin: { lat: choice.lat, lng: choice.lng },
    });
    setLastChoice(choice);
    setIsChoosingPlace(false);
    Keyboard.dismiss();
  }

  return {
    isEditing,
    isChoosingPlace,
    hasStreetField: lastChoice?.isCurrentLocation ?? false,
    hasTideData: useHasTideData(form.values.pin),
    search,
    form,
    choosePlace,
    saveForm,
    setIsChoosingPlace,
  };
}
