import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon } from '../../components/common';
import { colors, radii, spacing } from '../../styles';

/** Leaves the camera usable, since a find can be saved without the detector. */
export function DetectorFailureCard({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <View style={styles.card}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon name="alert-circle" color="accentOnDark" />
        <View style={styles.texts}>
          <AppText variant="control" color="textOnDark">
            Tooth detector unavailable
          </AppText>
          <AppText variant="control" color="secondaryOnDark">
            Photos and videos still work.
          </AppText>
        </View>
      </View>
      <Button label="Retry" variant="onDark" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
