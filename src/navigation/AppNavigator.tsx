import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCacheCleanup } from '../hooks/useCacheCleanup';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useFindsLoader } from '../hooks/useFindsLoader';
import { useReminderSync } from '../hooks/useReminderSync';
import { colors } from '../styles';
import { RootStack } from './navigators/RootStack';
import { useReminderNavigation } from './useReminderNavigation';
import { useScreenCounting } from './useScreenCounting';

/** The camera and the model start first, so launch time does not depend on the collection's size. */
const FINDS_PRELOAD_DELAY_MS = 3000;

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

/** Keeps the store current. It renders nothing, so its updates do not re-render the screens. */
function StoreSync(): null {
  useFindsLoader(FINDS_PRELOAD_DELAY_MS);
  useCacheCleanup();
  useEntitlementSync();
  useReminderSync();
  return null;
}

export function AppNavigator(): ReactNode {
  const navigationRef = useNavigationContainerRef();
  useScreenCounting(navigationRef);
  useReminderNavigation(navigationRef);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <StoreSync />
      <RootStack />
    </NavigationContainer>
  );
}
