import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { AddFavouriteScreen } from '../../screens/AddFavouriteScreen/AddFavouriteScreen';
import { LegalScreen } from '../../screens/LegalScreen/LegalScreen';
import { SaveFindScreen } from '../../screens/SaveFindScreen/SaveFindScreen';
import { UnlockPremiumScreen } from '../../screens/UnlockPremiumScreen/UnlockPremiumScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen/WelcomeScreen';
import { useAppSelector } from '../../store/hooks';
import { selectHasSeenWelcome } from '../../store/onboarding/onboardingSlice';
import type { RootStackParamList } from '../routes';
import { useStackOptions } from '../useStackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  const hasSeenWelcome = useAppSelector(selectHasSeenWelcome);
  const modalOptions = { ...useStackOptions('slide_from_bottom'), gestureEnabled: false };
  return (
    <Stack.Navigator screenOptions={useStackOptions('fade')}>
      {hasSeenWelcome ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen name="SaveFind" component={SaveFindScreen} />
        <Stack.Screen name="AddFavourite" component={AddFavouriteScreen} />
        <Stack.Screen name="UnlockPremium" component={UnlockPremiumScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
