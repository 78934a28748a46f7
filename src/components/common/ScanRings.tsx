import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { type ColorName, colors, radii } from '../../styles';

const RINGS = [
  { diameterRatio: 0.52, opacity: 0.9 },
  { diameterRatio: 0.76, opacity: 0.5 },
  { diameterRatio: 1, opacity: 0.22 },
];
const PULSE_DURATION_MS = 2200;

interface ScanRingsProps {
  size: number;
  color?: ColorName;
  isPulsing?: boolean;
  children: ReactNode;
}

function Pulse({ size, color }: { size: number; color: ColorName }): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [RINGS[0].diameterRatio, 1],
  });
  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.9, 0] });
  return (
    <Animated.View
      style={[
        styles.ring,
        { width: size, height: size, borderColor: colors[color], opacity, transform: [{ scale }] },
      ]}
    />
  );
}

/** The brand's scanning rings around a mark or an icon. */
export function ScanRings({
  size,
  color = 'primary',
  isPulsing = false,
  children,
}: ScanRingsProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      {RINGS.map(({ diameterRatio, opacity }) => {
        const diameter = size * diameterRatio;
        const ringStyle = {
          width: diameter,
          height: diameter,
          borderColor: colors[color],
          opacity,
        };
        return <View key={diameterRatio} style={[styles.ring, ringStyle]} />;
      })}
      {isPulsing && !isMotionReduced && <Pulse size={size} color={color} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radii.pill, borderWidth: 2 },
});
