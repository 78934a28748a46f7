import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, ScanRings, SeaGradient, ToothMark } from '../../components/common';
import { FAVOURITE_LIMITS } from '../../services/entitlement/entitlementRules';
import { getRangeLabel } from '../../services/scan/scanText';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';
import { spacing } from '../../styles';

/** Below this window height the mark is left out, so that the plans start on the first screen. */
const MIN_HEIGHT_FOR_MARK = 700;

interface PremiumHeroProps {
  title: string;
  subtitle: string;
  isCelebrating: boolean;
}

export function PremiumHero({ title, subtitle, isCelebrating }: PremiumHeroProps): ReactNode {
  const units = useAppSelector(selectUnits);
  const { height } = useWindowDimensions();
  const ringsSize = height * (isCelebrating ? 0.24 : 0.14);
  // A no-break space keeps the unit beside its number in large text.
  const range = getRangeLabel('premium', units).replace(' ', '\u00a0');
  const benefits = [
    `Wide range, up to ${range}`,
    'No time limit',
    `${FAVOURITE_LIMITS.subscriber} favourite beaches`,
  ];
  return (
    <View style={styles.hero}>
      <SeaGradient />
      {(isCelebrating || height >= MIN_HEIGHT_FOR_MARK) && (
        <ScanRings size={ringsSize} color="secondaryOnDark" isPulsing={isCelebrating}>
          <ToothMark size={ringsSize * 0.33} color="accentOnDark" />
        </ScanRings>
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" color="textOnDark" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondaryOnDark" isCentered>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {benefits.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check-circle" size={20} color="secondaryOnDark" />
            <AppText color="textOnDark" style={styles.benefitText}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  titles: { alignSelf: 'stretch' },
  benefits: { maxWidth: '100%', gap: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flexShrink: 1 },
});
