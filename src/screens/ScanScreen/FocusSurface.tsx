import { type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { Camera, Point } from '../../services/scan/Camera';
import { colors, radii } from '../../styles';

const RING_SIZE = 72;
const RING_DURATION_MS = 1200;

/** Covers the camera view and focuses where it is tapped. Autofocus needs no tap. */
export function FocusSurface({ camera }: { camera: Camera }): ReactNode {
  const [ringCentre, setRingCentre] = useState<Point | null>(null);

  useEffect(() => {
    if (ringCentre === null) {
      return undefined;
    }
    const timer = setTimeout(() => setRingCentre(null), RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [ringCentre]);

  function focusAtTouch({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    camera.focusAt(point);
    setRingCentre(point);
  }

  return (
    <View
      testID="focus-surface"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={focusAtTouch}
      style={StyleSheet.absoluteFill}
    >
      {ringCentre && <View style={[styles.ring, { left: ringCentre.x, top: ringCentre.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.scrim}`,
    pointerEvents: 'none',
  },
});
