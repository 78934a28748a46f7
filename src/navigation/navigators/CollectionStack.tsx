import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useFindsLoader } from '../../hooks/useFindsLoader';
import { CollectionScreen } from '../../screens/CollectionScreen/CollectionScreen';
import { FindDetailScreen } from '../../screens/FindDetailScreen/FindDetailScreen';
import type { TabStackParamList } from '../routes';
import { useStackOptions } from '../useStackOptions';

const Stack = createStackNavigator<TabStackParamList>();

export function CollectionStack(): ReactNode {
  useFindsLoader();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="FindDetail" component={FindDetailScreen} />
    </Stack.Navigator>
  );
}
