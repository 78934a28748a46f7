import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Tall enough to cover both lines of a header band. */
const MIN_HEIGHT = 68;

const TONES = {
  success: { icon: 'check-circle', color: 'secondaryOnDark', durationMs: 2500 },
  info: { icon: 'information', color: 'secondaryOnDark', durationMs: 4000 },
  danger: { icon: 'alert-circle', color: 'accentOnDark', durationMs: 6000 },
} as const;

type ToastTone = keyof typeof TONES;

export function showToast(message: string, tone: ToastTone = 'info'): void {
  showMessage({ message, type: tone, duration: TONES[tone].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message }: MessageComponentProps): ReactNode {
  const { icon, color } = TONES[message.type as ToastTone];
  return (
    <View style={styles.card}>
      <Icon name={icon} color={color} />
      <AppText variant="bodyStrong" color="textOnDark" style={styles.message}>
        {message.message}
      </AppText>
    </View>
  );
}

/** Renders the toasts of `showToast`. Presses pass through to the screen beneath. */
export function ToastHost(): ReactNode {
  const top = useSafeAreaInsets().top + spacing.xs;
  const isAnimated = !useIsMotionReduced();
  return (
    <View style={[styles.host, { top }]}>
      <FlashMessage position="top" animated={isAnimated} MessageComponent={ToastCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  card: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.overlay,
  },
  message: { flex: 1 },
});
