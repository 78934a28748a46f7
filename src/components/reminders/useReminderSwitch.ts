import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { type PermissionExplanation, usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useServices } from '../../hooks/useServices';
import { selectEditableFavourites } from '../../store/favourites/favouritesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  disableReminders,
  enableReminders,
  selectRemindedFavourites,
} from '../../store/reminders/remindersSlice';
import { showToast } from '../common';
import { useDialogs } from '../modals';

const EXPLANATION: PermissionExplanation = {
  icon: 'bell-ring-outline',
  title: 'Never miss a low tide',
  message:
    'Allow notifications to get a reminder an hour before each hunting window at this beach.',
  deniedMessage: 'Notifications are off for Toothline. Allow them in Settings to get reminders.',
};

interface ReminderSwitch {
  /** False while notifications are not allowed, since no reminder would appear. */
  isOn: boolean;
  toggleReminders(): void;
}

export function useReminderSwitch(favouriteId: string): ReminderSwitch {
  const { permissions } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestPermission = usePermissionRequest();
  const { confirmAction } = useDialogs();
  const isEditable = useAppSelector(selectEditableFavourites).some(({ id }) => id === favouriteId);
  const isEnabled = useAppSelector(selectRemindedFavourites).some(({ id }) => id === favouriteId);
  const [isAllowed, setIsAllowed] = useState(true);
  /** The favourite whose bell was pressed, until the permission is granted here or in Settings. */
  const requestedIdRef = useRef<string | null>(null);
  const isOn = isEnabled && isAllowed;

  const completeRequest = useCallback(() => {
    setIsAllowed(true);
    if (requestedIdRef.current === favouriteId) {
      requestedIdRef.current = null;
      dispatch(enableReminders(favouriteId));
      showToast("Reminders on. You'll get one an hour before each hunting window.", 'success');
    }
  }, [dispatch, favouriteId]);

  useForegroundEffect(
    useCallback(async () => {
      if ((await permissions.checkPermission('notifications')) === 'granted') {
        completeRequest();
      } else {
        setIsAllowed(false);
      }
    }, [completeRequest, permissions]),
  );

  async function offerSubscription(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'bell-off-outline',
      title: 'This favourite is read-only',
      message: 'Without a subscription, only your first favourite has reminders.',
      confirmLabel: 'See plans',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      navigation.navigate('UnlockPremium', { reason: 'favourites' });
    }
  }

  async function toggleReminders(): Promise<void> {
    if (!isEditable) {
      await offerSubscription();
    } else if (isOn) {
      dispatch(disableReminders(favouriteId));
      showToast('Reminders off for this beach.');
    } else {
      requestedIdRef.current = favouriteId;
      if ((await requestPermission('notifications', EXPLANATION)) === 'granted') {
        completeRequest();
      }
    }
  }

  return { isOn, toggleReminders };
}
