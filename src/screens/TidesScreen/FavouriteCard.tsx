import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, IconButton, Touchable } from '../../components/common';
import { useForecast } from '../../hooks/useForecast';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import { CardForecast } from './CardForecast';
import { CardStatus } from './CardStatus';

interface FavouriteCardProps {
  favourite: FavouriteLocation;
  nowMs: number;
  isReadOnly: boolean;
  onOpenDetail: () => void;
  onOpenMenu: () => void;
}

export function FavouriteCard({
  favourite,
  nowMs,
  isReadOnly,
  onOpenDetail,
  onOpenMenu,
}: FavouriteCardProps): ReactNode {
  const state = useForecast(favourite, nowMs);
  const { label, address } = favourite;
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable
          label={`${label}, ${address}${isReadOnly ? ', read-only' : ''}`}
          onPress={onOpenDetail}
          style={styles.titles}
        >
          <AppText variant="heading">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {address}
          </AppText>
          {isReadOnly && (
            <View style={styles.badge}>
              <Badge text="Read-only" icon="lock-outline" tone="primary" />
            </View>
          )}
        </Touchable>
        <IconButton icon="dots-vertical" label={`Options for ${label}`} onPress={onOpenMenu} />
      </View>
      {state.status === 'ready' ? (
        <CardForecast forecast={state.forecast} nowMs={nowMs} onPress={onOpenDetail} />
      ) : (
        <CardStatus favourite={favourite} reason={state.status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  header: { flexDirection: 'row', paddingTop: spacing.sm, paddingRight: spacing.xs },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.xs, paddingLeft: spacing.lg },
  badge: { flexDirection: 'row', marginTop: spacing.sm },
});
