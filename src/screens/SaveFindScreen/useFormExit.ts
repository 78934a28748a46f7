import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDialogs } from '../../components/modals';

const DISCARD_QUESTIONS = {
  create: {
    title: 'Discard this find?',
    message: "It hasn't been saved. Photos and videos taken for it will be lost.",
  },
  edit: { title: 'Discard your changes?', message: 'The find will stay as it was.' },
};

interface FormStatus {
  isEditing: boolean;
  hasChanges: boolean;
  isWriting: boolean;
  isSaved: boolean;
}

/** Closes the form once it is saved. Until then, leaving waits for a write and asks about changes. */
export function useFormExit({ isEditing, hasChanges, isWriting, isSaved }: FormStatus): void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  usePreventRemove(!isSaved && (hasChanges || isWriting), async ({ data }) => {
    if (isWriting) {
      return;
    }
    const isConfirmed = await confirmAction({
      ...DISCARD_QUESTIONS[isEditing ? 'edit' : 'create'],
      icon: 'delete-outline',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
