import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText, Icon, type IconName, ScanRings } from '../common';

const RINGS_SIZE = 88;
const MIN_WIDTH_WITH_RINGS = 360;

interface SummaryCardProps {
  icon: IconName;
  label: string;
  title: string;
  detail: string;
}

/** The one fact that leads a backup or restore screen. */
export function SummaryCard({ icon, label, title, detail }: SummaryCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="secondaryOnDark">
          {label}
        </AppText>
        <AppText variant="subtitle" color="textOnDark">
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondaryOnDark">
          {detail}
        </AppText>
      </View>
      {width / fontScale >= MIN_WIDTH_WITH_RINGS && (
        <ScanRings size={RINGS_SIZE} color="secondaryOnDark">
          <Icon name={icon} color="textOnDark" />
        </ScanRings>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
  },
  texts: { flex: 1, gap: spacing.xs },
});
