import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import type { FrameSize } from '../../services/detection';
import type { Camera, CameraState, CameraViewProps } from '../../services/scan/Camera';
import { Scanner } from '../../services/scan/Scanner';
import { type Capture, useCapture } from './useCapture';
import { type DetectorStatus, useDetector } from './useDetector';
import { type ScanModeStatus, useScanMode } from './useScanMode';
import { useScanning } from './useScanning';

interface ScanViewModel {
  scanner: Scanner;
  modeStatus: ScanModeStatus;
  cameraStatus: CameraState['status'];
  /** Null unless the camera is running on a visible screen. */
  camera: Camera | null;
  cameraViewProps: CameraViewProps;
  detectorStatus: DetectorStatus;
  capture: Capture;
  toggleTorch(): void;
  restartCamera(): void;
  reloadDetector(): void;
}

/** The state of Scan once the camera permission is granted. */
export function useScanViewModel(viewSize: FrameSize): ScanViewModel {
  const { alerts, crashReporter, setKeepAwake } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;

  const [scanner] = useState(() => new Scanner());
  const [cameraState, setCameraState] = useState<CameraState>({ status: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const camera = isVisible && cameraState.status === 'ready' ? cameraState.camera : null;

  const modeStatus = useScanMode();
  const { mode } = modeStatus;
  const detector = useDetector(scanner);
  const capture = useCapture(camera, scanner, isVisible);
  const { session, reportFailure } = detector;
  useScanning({ scanner, camera, session, mode, viewSize, onError: reportFailure });

  useEffect(() => {
    if (camera === null) {
      return undefined;
    }
    alerts.prepareChime();
    setKeepAwake(true);
    return () => {
      setKeepAwake(false);
      setIsTorchOn(false);
    };
  }, [alerts, camera, setKeepAwake]);

  useEffect(() => {
    if (cameraState.status === 'failed') {
      crashReporter.recordError(cameraState.error);
    }
  }, [cameraState, crashReporter]);

  // A failure often has its cause in another app, so each return to Scan tries again.
  useEffect(() => {
    if (isVisible) {
      setCameraState(state => (state.status === 'failed' ? { status: 'starting' } : state));
    }
  }, [isVisible]);

  return {
    scanner,
    modeStatus,
    cameraStatus: cameraState.status,
    camera,
    cameraViewProps: {
      // Stopping the camera under a capture would lose it, so a hidden screen lets it finish.
      isActive: isVisible || (isForeground && capture.isBusy),
      isTorchOn,
      mode,
      onStateChange: setCameraState,
    },
    detectorStatus: detector.status,
    capture,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setCameraState({ status: 'starting' }),
    reloadDetector: detector.reload,
  };
}
