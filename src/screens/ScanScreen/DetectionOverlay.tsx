import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import type { FrameSize, Track } from '../../services/detection';
import type { Scanner } from '../../services/scan/Scanner';
import { formatConfidence } from '../../services/scan/scanText';
import { projectBox } from '../../services/scan/viewport';
import { colors, radii, spacing } from '../../styles';

/** Keeps the outline off the tooth, and makes a distant tooth's box easy to see. */
const BOX_PADDING = 10;
const OUTLINE_WIDTH = 3;

/** Room for "99%" at the largest text size. */
const LABEL_SLOT = { width: 80, height: 36 };

function DetectionBox({ track, viewSize }: { track: Track; viewSize: FrameSize }): ReactNode {
  const tooth = projectBox(track.box, viewSize);
  const outline = {
    left: tooth.left - BOX_PADDING,
    top: tooth.top - BOX_PADDING,
    width: tooth.width + 2 * BOX_PADDING,
    height: tooth.height + 2 * BOX_PADDING,
  };
  const hasRoomAbove = outline.top >= LABEL_SLOT.height;
  const centredLabelLeft = outline.left + (outline.width - LABEL_SLOT.width) / 2;
  const labelPosition = {
    left: Math.max(0, Math.min(viewSize.width - LABEL_SLOT.width, centredLabelLeft)),
    top: hasRoomAbove ? outline.top - LABEL_SLOT.height : outline.top + outline.height,
  };
  return (
    <>
      <View testID="detection-box" style={[styles.outline, outline]} />
      <View style={[styles.labelSlot, labelPosition]}>
        <View style={styles.label}>
          <AppText variant="control" color="overlay" isTabular>
            {formatConfidence(track.confidence)}
          </AppText>
        </View>
      </View>
    </>
  );
}

interface DetectionOverlayProps {
  scanner: Scanner;
  viewSize: FrameSize;
}

/** The only component that renders on every frame. */
export function DetectionOverlay({ scanner, viewSize }: DetectionOverlayProps): ReactNode {
  const tracks = useSyncExternalStore(scanner.subscribe, scanner.getTracks);
  return (
    <View testID="detection-overlay" style={styles.overlay}>
      {tracks.map(track => (
        <DetectionBox key={track.id} track={track} viewSize={viewSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    borderRadius: radii.field,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.accent,
    // The white edge separates orange from orange sand and shells.
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: colors.background,
  },
  labelSlot: {
    position: 'absolute',
    ...LABEL_SLOT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
