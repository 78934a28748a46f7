import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { CollectionScreen } from '../../screens/CollectionScreen/CollectionScreen';
import { FindDetailScreen } from '../../screens/FindDetailScreen/FindDetailScreen';
import type { TabStackParamList } from '../routes';
import { useStackOptions } from '../useStackOptions';

const Stack = createStackNavigator<TabStackParamList>();

export function CollectionStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="FindDetail" component={FindDetailScreen} />
    </Stack.Navigator>
  );
}
