import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDialogs } from '../components/modals';

interface FormExitOptions {
  /** The texts of the dialog that confirms leaving with changes. */
  question: { title: string; message: string };
  hasChanges: boolean;
  isWriting: boolean;
  isSaved: boolean;
}

/** Closes the form once it is saved. Until then, leaving waits for a write and asks about changes. */
export function useFormExit({ question, hasChanges, isWriting, isSaved }: FormExitOptions): void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  usePreventRemove(!isSaved && (hasChanges || isWriting), async ({ data }) => {
    if (isWriting) {
      return;
    }
    const isConfirmed = await confirmAction({
      ...question,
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
