import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { MISSING_FORECAST_TEXTS } from '../../components/tides/missingForecastTexts';
import { RetryTidesButton } from '../../components/tides/RetryTidesButton';
import type { MissingForecastReason } from '../../hooks/useForecast';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';

interface CardStatusProps {
  favourite: FavouriteLocation;
  reason: MissingForecastReason;
}

/** The body of a card that has no tides to show. */
export function CardStatus({ favourite, reason }: CardStatusProps): ReactNode {
  const { icon, title, message } = MISSING_FORECAST_TEXTS[reason];
  return (
    <View style={styles.body}>
      <View style={styles.row}>
        <View style={styles.iconCircle}>
          {reason === 'loading' ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name={icon} />
          )}
        </View>
        <View aria-live="polite" style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {reason === 'unavailable' && <RetryTidesButton favourite={favourite} variant="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
});
