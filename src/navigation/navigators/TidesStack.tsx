import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { TidesScreen } from '../../screens/TidesScreen/TidesScreen';
import { TideDetailScreen } from '../../screens/TideDetailScreen/TideDetailScreen';
import type { TabStackParamList } from '../routes';
import { useStackOptions } from '../useStackOptions';

const Stack = createStackNavigator<TabStackParamList>();

export function TidesStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tides" component={TidesScreen} />
      <Stack.Screen name="TideDetail" component={TideDetailScreen} />
    </Stack.Navigator>
  );
}
