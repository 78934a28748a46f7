import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { HeaderBand, ListGroup, ListRow, Screen } from '../../components/common';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles';
import { DeleteAllFindsRow } from './DeleteAllFindsRow';
import { ScanningGroup } from './ScanningGroup';
import { SubscriptionGroup } from './SubscriptionGroup';
import { useSubscriptionStatus } from './useSubscriptionStatus';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const subscriptionStatus = useSubscriptionStatus();
  return (
    <Screen statusBar="light">
      <HeaderBand title="Settings" subtitle={subscriptionStatus.summary} />
      <ScrollView contentContainerStyle={styles.content}>
        <ScanningGroup />
        <SubscriptionGroup status={subscriptionStatus} />
        <ListGroup title="Your finds">
          <ListRow
            icon="archive-arrow-up-outline"
            title="Back up collection"
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="archive-arrow-down-outline"
            title="Restore from backup"
            onPress={() => navigation.navigate('Restore')}
          />
          <DeleteAllFindsRow />
        </ListGroup>
        <ListGroup title="Toothline">
          <ListRow
            icon="information-outline"
            title="About"
            detail="Accuracy, privacy and credits"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, padding: spacing.lg } });
