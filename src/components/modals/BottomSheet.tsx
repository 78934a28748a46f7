import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useServices } from '../../hooks/useServices';
import { colors, radii, spacing } from '../../styles';

const ENTER_DURATION_MS = 180;
const ENTER_OFFSET = 48;

interface BottomSheetProps {
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({ onDismiss, children }: BottomSheetProps): ReactNode {
  const { lifecycle } = useServices();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));
  const isGuarded = useDoubleTapGuard();

  useEffect(() => lifecycle.interceptBackButton(onDismiss), [lifecycle, onDismiss]);

  useEffect(() => {
    const config = { toValue: 1, duration: ENTER_DURATION_MS, useNativeDriver: true };
    Animated.timing(progress, config).start();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : ENTER_OFFSET, 0],
  });
  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
      {/* The second tap of a double tap must not confirm a deletion, or dismiss the sheet. */}
      {isGuarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
