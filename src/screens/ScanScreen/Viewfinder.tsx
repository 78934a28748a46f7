import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import type { FrameSize } from '../../services/detection';
import { computeFrameRectangle } from '../../services/scan/viewport';
import { spacing } from '../../styles';
import { CameraNotice } from './CameraNotice';
import { CaptureControls } from './CaptureControls';
import { DetectionOverlay } from './DetectionOverlay';
import { DetectorFailureCard } from './DetectorFailureCard';
import { FocusSurface } from './FocusSurface';
import { ScanHint } from './ScanHint';
import { StatusBarShade } from './StatusBarShade';
import { TopControls } from './TopControls';
import { useScanViewModel } from './useScanViewModel';

/** The live feed with its boxes and controls. */
export function Viewfinder(): ReactNode {
  const { CameraView } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [viewSize, setViewSize] = useState<FrameSize>(useWindowDimensions());
  const model = useScanViewModel(viewSize);
  const { scanner, camera, cameraStatus, detectorStatus, modeStatus, capture } = model;

  function measureView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setViewSize({ width: layout.width, height: layout.height });
    }
  }

  if (cameraStatus === 'missing') {
    return <CameraNotice reason="missing" onAction={() => navigation.navigate('TidesTab')} />;
  }
  if (cameraStatus === 'failed') {
    return <CameraNotice reason="failed" onAction={model.restartCamera} />;
  }
  return (
    <View testID="viewfinder" onLayout={measureView} style={styles.container}>
      <View style={styles.feedClip}>
        {/* With the frames' aspect ratio, the view crops the feed exactly as the frames are cropped. */}
        <View style={[styles.feed, computeFrameRectangle(viewSize)]}>
          <CameraView {...model.cameraViewProps} />
          {camera && <FocusSurface camera={camera} />}
        </View>
      </View>
      <StatusBarShade />
      <DetectionOverlay scanner={scanner} viewSize={viewSize} />
      <View style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}>
        <TopControls
          modeStatus={modeStatus}
          capture={capture}
          hasTorch={camera?.hasTorch ?? false}
          isTorchOn={model.cameraViewProps.isTorchOn}
          onToggleTorch={model.toggleTorch}
        />
        <View style={styles.bottom}>
          {detectorStatus === 'failed' ? (
            <DetectorFailureCard onRetry={model.reloadDetector} />
          ) : (
            <ScanHint
              scanner={scanner}
              modeStatus={modeStatus}
              cameraStatus={cameraStatus}
              isDetectorLoading={detectorStatus === 'loading'}
            />
          )}
          <CaptureControls capture={capture} isCameraReady={camera !== null} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  feedClip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  feed: { position: 'absolute' },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  bottom: { alignItems: 'center', gap: spacing.md, pointerEvents: 'box-none' },
});
