import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useFindsLoader } from '../../hooks/useFindsLoader';
import { SettingsScreen } from '../../screens/SettingsScreen/SettingsScreen';
import { AboutScreen } from '../../screens/AboutScreen/AboutScreen';
import { BackupScreen } from '../../screens/BackupScreen/BackupScreen';
import { RestoreScreen } from '../../screens/RestoreScreen/RestoreScreen';
import type { TabStackParamList } from '../routes';
import { useStackOptions } from '../useStackOptions';

const Stack = createStackNavigator<TabStackParamList>();

export function SettingsStack(): ReactNode {
  useFindsLoader();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Navigator>
  );
}
