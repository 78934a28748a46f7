import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

export function useScreenCounting(
  _navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {}
