import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Notice } from '../../components/common';
import { useServices } from '../../hooks/useServices';
import type { Coordinates } from '../../models/Coordinates';
import { colors, radii, spacing } from '../../styles';

const PIN_ID = 'favourite';
const WINDOW_HEIGHT_FRACTION = 0.27;

interface ConfirmationMapProps {
  pin: Coordinates;
  onPinMove: (pin: Coordinates) => void;
}

export function ConfirmationMap({ pin, onPinMove }: ConfirmationMapProps): ReactNode {
  const { MapView } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [isUnavailable, setIsUnavailable] = useState(false);
  const markUnavailable = useCallback(() => setIsUnavailable(true), []);
  const pins = useMemo(() => [{ ...pin, id: PIN_ID, label: 'Your spot' }], [pin]);

  if (isUnavailable) {
    return (
      <Notice
        icon="map-outline"
        message="The map isn't available. You can still save this place."
      />
    );
  }
  return (
    <View style={styles.container}>
      <View style={[styles.frame, { height }]}>
        <MapView
          pins={pins}
          selectedPinId={PIN_ID}
          onMapPress={onPinMove}
          onPinMove={onPinMove}
          onUnavailable={markUnavailable}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        Tides follow the pin. Tap the map to put it on the beach.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
});
