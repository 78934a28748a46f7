import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { usePremiumStatus } from '../../hooks/usePremiumStatus';
import { AD_UNLOCK_MINUTES, AD_UNLOCKS_PER_DAY } from '../../services/entitlement/entitlementRules';
import { colors, radii, spacing } from '../../styles';
import type { RewardedAd } from './useRewardedAd';

const TITLE = `Watch ad for ${AD_UNLOCK_MINUTES} min`;

function getHint(unlocksLeft: number, isUnlockRunning: boolean): string {
  if (unlocksLeft === 0) {
    return `You get ${AD_UNLOCKS_PER_DAY} more ad unlocks tomorrow.`;
  }
  return isUnlockRunning
    ? `Wide range is on. Another ad restarts the ${AD_UNLOCK_MINUTES} minutes.`
    : `Wide range only, up to ${AD_UNLOCKS_PER_DAY} times a day.`;
}

export function WatchAdButton({ ad, isBusy }: { ad: RewardedAd; isBusy: boolean }): ReactNode {
  const { isPremium } = usePremiumStatus();
  const countText = `${ad.unlocksLeft} left today`;
  return (
    <View style={styles.group}>
      <Touchable
        label={`${TITLE}, ${countText}`}
        aria-busy={ad.isRunning}
        disabled={isBusy || ad.unlocksLeft === 0}
        onPress={() => ad.startAd()}
        style={styles.button}
      >
        {ad.isRunning ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="play-circle-outline" size={20} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color="primary" isCentered>
            {TITLE}
          </AppText>
          <AppText variant="captionStrong" color="textSecondary">
            {countText}
          </AppText>
        </View>
      </Touchable>
      <AppText variant="caption" color="textSecondary" isCentered>
        {getHint(ad.unlocksLeft, isPremium)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, marginTop: spacing.xs },
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  texts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
