import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { ScanScreen } from '../../screens/ScanScreen/ScanScreen';
import type { TabStackParamList } from '../routes';
import { useStackOptions } from '../useStackOptions';

const Stack = createStackNavigator<TabStackParamList>();

export function ScanStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Scan" component={ScanScreen} />
    </Stack.Navigator>
  );
}
