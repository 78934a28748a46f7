import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootStackParamList, TabStackParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectScreenCounts } from '../../store/usage/usageSlice';
import { spacing } from '../../styles';

type ScreenName = Exclude<keyof (RootStackParamList & TabStackParamList), 'Tabs'>;

const SCREEN_TITLES: Record<ScreenName, string> = {
  Scan: 'Scan',
  SaveFind: 'Save Find',
  Collection: 'Collection',
  FindDetail: 'Find Detail',
  Tides: 'Tides',
  TideDetail: 'Tide Detail',
  AddFavourite: 'Add Favourite',
  UnlockPremium: 'Unlock Premium',
  Settings: 'Settings',
  Backup: 'Back up collection',
  Restore: 'Restore from backup',
  About: 'About',
  Legal: 'Terms and Privacy',
  Welcome: 'Welcome',
};

export function ScreenCounts(): ReactNode {
  const { formatNumber } = useFormatter();
  const screenCounts = useAppSelector(selectScreenCounts);
  const viewedScreens = Object.entries(SCREEN_TITLES).filter(([name]) => name in screenCounts);
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        How often each screen was opened. These counts stay on this phone.
      </AppText>
      {viewedScreens.map(([name, title]) => (
        <View
          key={name}
          accessible
          aria-label={`${title}: ${screenCounts[name]}`}
          style={styles.row}
        >
          <AppText variant="detail" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatNumber(screenCounts[name])}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
