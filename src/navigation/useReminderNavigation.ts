import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

export function useReminderNavigation(
  _navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {}
