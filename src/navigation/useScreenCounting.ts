import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import { countScreenView } from '../store/usage/usageSlice';

/** Counts each time a screen comes into view. */
export function useScreenCounting(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let countedRouteKey: string | undefined;
    function countCurrentRoute(): void {
      const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
      // The state also changes when only a route's parameters do.
      if (route !== undefined && route.key !== countedRouteKey) {
        countedRouteKey = route.key;
        dispatch(countScreenView(route.name));
      }
    }
    countCurrentRoute();
    return navigationRef.addListener('state', countCurrentRoute);
  }, [dispatch, navigationRef]);
}
