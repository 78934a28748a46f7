import { useCallback, useRef } from 'react';
import { showToast } from '../components/common';
import { syncReminders } from '../services/reminders/syncReminders';
import { useAppSelector } from '../store/hooks';
import { selectRemindedFavourites } from '../store/reminders/remindersSlice';
import { selectUnits } from '../store/settings/settingsSlice';
import { useForegroundEffect } from './useForegroundEffect';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/** Schedules reminders at launch, on foreground, and when what they depend on changes. */
export function useReminderSync(): void {
  const services = useServices();
  const formatter = useFormatter();
  const favourites = useAppSelector(selectRemindedFavourites);
  const units = useAppSelector(selectUnits);
  const lastSyncRef = useRef(Promise.resolve());

  useForegroundEffect(
    useCallback(() => {
      async function runSync(): Promise<void> {
        try {
          const isAllowed =
            favourites.length > 0 &&
            (await services.permissions.checkPermission('notifications')) === 'granted';
          await syncReminders(services, isAllowed ? favourites : [], {
            nowMs: services.clock.getNowMs(),
            phoneTimeZone: services.getLocale().timeZone,
            formatter,
            units,
          });
        } catch (error) {
          services.crashReporter.recordError(error);
          if (favourites.length > 0) {
            showToast("Couldn't update your reminders. Reopen Toothline to try again.", 'danger');
          }
        }
      }
      // One at a time, so that a slow sync cannot restore what a later one cancelled.
      lastSyncRef.current = lastSyncRef.current.then(runSync);
    }, [favourites, formatter, services, units]),
  );
}
