import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../components/common';
import { useDialogs } from '../../components/modals';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { Find } from '../../models/Find';
import type { TabScreenProps } from '../../navigation/routes';
import { shareFind } from '../../services/export/shareFind';
import { selectFindById } from '../../store/finds/findsSlice';
import { deleteFind } from '../../store/finds/findsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';

interface FindDetailViewModel {
  find: Find | undefined;
  shouldIncludeLocation: boolean;
  isSharing: boolean;
  setShouldIncludeLocation(shouldInclude: boolean): void;
  closeScreen(): void;
  openEditor(): void;
  confirmDeletion(): void;
  openShareSheet(): void;
}

export function useFindDetailViewModel({
  navigation,
  route,
}: TabScreenProps<'FindDetail'>): FindDetailViewModel {
  const { findId } = route.params;
  const services = useServices();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const isFocused = useIsFocused();
  const { confirmAction } = useDialogs();
  const units = useAppSelector(selectUnits);
  const storedFind = useAppSelector(state => selectFindById(state, findId));
  const sharing = useExclusiveTask(useFailureToast("Couldn't share this find."));
  const deleting = useExclusiveTask(useFailureToast("Couldn't delete this find."));
  const [shouldIncludeLocation, setShouldIncludeLocation] = useState(false);

  // A deleted find stays on screen while the screen animates out.
  const [find, setFind] = useState(storedFind);
  if (storedFind !== undefined && storedFind !== find) {
    setFind(storedFind);
  }

  useEffect(() => {
    if (storedFind === undefined && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, storedFind]);

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'delete-outline',
      title: 'Delete this find?',
      message: "Its photos and videos will be deleted too. This can't be undone.",
      confirmLabel: 'Delete find',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteFind(findId));
      showToast('Find deleted', 'success');
    }
  }

  async function shareStoredFind(): Promise<void> {
    if (storedFind !== undefined) {
      await shareFind(services, storedFind, { shouldIncludeLocation, units, formatter });
      setShouldIncludeLocation(false);
    }
  }

  return {
    find,
    shouldIncludeLocation,
    isSharing: sharing.isRunning,
    setShouldIncludeLocation,
    closeScreen: () => navigation.isFocused() && navigation.goBack(),
    openEditor: () => navigation.isFocused() && navigation.navigate('SaveFind', { findId }),
    confirmDeletion: () => deleting.runTask(deleteAfterConfirmation),
    openShareSheet: () => sharing.runTask(shareStoredFind),
  };
}
