import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParamList } from '../routes';
import { TabBar } from '../TabBar';
import { CollectionStack } from './CollectionStack';
import { ScanStack } from './ScanStack';
import { SettingsStack } from './SettingsStack';
import { TidesStack } from './TidesStack';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="ScanTab" component={ScanStack} />
      <Tabs.Screen name="CollectionTab" component={CollectionStack} />
      <Tabs.Screen name="TidesTab" component={TidesStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}
