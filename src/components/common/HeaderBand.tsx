import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles';
import { AppText } from './AppText';

interface HeaderBandProps {
  title: string;
  subtitle: string;
  /** An IconButton of the `band` variant. */
  action?: ReactNode;
}

/** The blue header of a tab's first screen. */
export function HeaderBand({ title, subtitle, action }: HeaderBandProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" color="textOnDark">
          {title}
        </AppText>
        <AppText variant="control" color="textSecondaryOnDark">
          {subtitle}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.primary,
  },
  titles: { flex: 1 },
});
