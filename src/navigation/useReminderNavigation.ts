import { CommonActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useDialogs } from '../components/modals';
import { useServices } from '../hooks/useServices';
import { selectFavourites } from '../store/favourites/favouritesSlice';
import type { RootState } from '../store/types';
import type { TabParamList } from './routes';

/** Opens Tide Detail for a pressed reminder, or Tides if its favourite has since been deleted. */
export function useReminderNavigation(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const { reminderScheduler } = useServices();
  const { dismissSheet } = useDialogs();
  const store = useStore<RootState>();

  // This effect runs after those of the navigators below it, so they can handle a held press.
  useEffect(
    () =>
      reminderScheduler.subscribeToPresses(favouriteId => {
        const hasFavourite = selectFavourites(store.getState()).some(
          ({ id }) => id === favouriteId,
        );
        // `initial: false` puts Tides under Tide Detail, so that Back has somewhere to go.
        const params: TabParamList['TidesTab'] = hasFavourite
          ? { screen: 'TideDetail', params: { favouriteId }, initial: false }
          : { screen: 'Tides', pop: true };
        dismissSheet();
        navigationRef.dispatch(
          CommonActions.navigate('Tabs', { screen: 'TidesTab', params }, { pop: true }),
        );
      }),
    [dismissSheet, navigationRef, reminderScheduler, store],
  );
}
