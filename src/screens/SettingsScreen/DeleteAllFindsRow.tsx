import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, showToast } from '../../components/common';
import { useDialogs } from '../../components/modals';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { selectFindCount, selectUnreadableFindCount } from '../../store/finds/findsSlice';
import { deleteAllFinds } from '../../store/finds/findsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../styles';

export function DeleteAllFindsRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const { confirmAction } = useDialogs();
  const { formatCount } = useFormatter();
  // Unreadable records are deleted too, so the confirmation counts them.
  const findCount = useAppSelector(
    state => selectFindCount(state) + selectUnreadableFindCount(state),
  );
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const countText = formatCount(findCount, 'find');
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: 'Delete all finds?',
      message: `This removes ${countText} from this phone, photos and videos included. It can't be undone.`,
      confirmLabel: `Delete ${countText}`,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await dispatch(deleteAllFinds());
      showToast(`Deleted ${countText}.`, 'success');
    } catch (error) {
      crashReporter.recordError(error);
      showToast("Couldn't delete all your finds. Try again.", 'danger');
    } finally {
      setIsDeleting(false);
    }
  }

  return (
    <ListRow
      icon="trash-can-outline"
      title="Delete all finds"
      isDestructive
      isDisabled={findCount === 0 || isDeleting}
      onPress={confirmAndDelete}
      accessory={isDeleting ? <ActivityIndicator color={colors.error} /> : null}
    />
  );
}
