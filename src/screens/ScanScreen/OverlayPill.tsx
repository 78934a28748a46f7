import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../styles';

/** An opaque label on the camera, which stays readable in sunlight. It reads as one element. */
export function OverlayPill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View accessible style={[styles.pill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.overlay,
  },
});
