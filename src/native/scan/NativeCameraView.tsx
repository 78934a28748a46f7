import { type ReactNode, useEffect, useMemo, useReducer, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
  Camera as VisionCameraView,
} from 'react-native-vision-camera';
import type { Camera, CameraViewProps } from '../../services/scan/Camera';
import { capturePhoto } from './captureMedia';
import { getMainLensZoom, selectRearDevice } from './selectRearDevice';
import { useFrameReader } from './useFrameReader';
import { useVideoRecorder } from './useVideoRecorder';

const BACKGROUND_INTERRUPTION = 'video-device-not-available-in-background';

/** CameraX rejects a torch or focus request when a newer one replaces it or the camera closes. */
function ignoreCancellation(): void {}

function DeviceView({
  device,
  isActive,
  isTorchOn,
  mode,
  onStateChange,
}: CameraViewProps & { device: CameraDevice }): ReactNode {
  const view = useRef<CameraRef>(null);
  const { frameOutput, readFrame } = useFrameReader(mode);
  const { videoOutput, startRecording, notifyConfigured } = useVideoRecorder();
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.UHD_16_9,
    containerFormat: 'jpeg',
  });
  const [configurationCount, countConfiguration] = useReducer((count: number) => count + 1, 0);

  const camera = useMemo(
    (): Camera => ({
      hasTorch: device.hasTorch,
      readFrame,
      focusAt: point => view.current?.focusTo(point).catch(ignoreCancellation),
      capturePhoto: () => capturePhoto(photoOutput),
      startRecording,
    }),
    [device, photoOutput, readFrame, startRecording],
  );

  // The `torchMode` prop would report each cancellation to `onError` as if the camera had failed.
  // A new configuration turns the torch off, so it is set again after each one.
  useEffect(() => {
    if (device.hasTorch) {
      view.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreCancellation);
    }
  }, [configurationCount, device, isTorchOn]);

  const reportReady = (): void => onStateChange({ status: 'ready', camera });

  return (
    <VisionCameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[frameOutput, videoOutput ?? photoOutput]}
      constraints={[
        { resolutionBias: frameOutput },
        { fps: 30 },
        // Stabilisation crops the preview and the frames differently, which would move the boxes.
        { videoStabilizationMode: 'off' },
        { previewStabilizationMode: 'off' },
      ]}
      zoom={getMainLensZoom(device)}
      resizeMode="cover"
      // Android's default surface cannot be clipped or faded by the views around it.
      implementationMode="compatible"
      // The default follows gravity, which is ambiguous when the phone faces the ground.
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      allowBackgroundAudioPlayback
      onConfigured={() => {
        countConfiguration();
        notifyConfigured();
      }}
      onStarted={reportReady}
      // Android also stops for a moment while an active session is reconfigured.
      onStopped={() => isActive || onStateChange({ status: 'starting' })}
      onInterruptionStarted={reason =>
        onStateChange({ status: reason === BACKGROUND_INTERRUPTION ? 'starting' : 'interrupted' })
      }
      onInterruptionEnded={reportReady}
      onError={error => onStateChange({ status: 'failed', error })}
    />
  );
}

export function NativeCameraView(props: CameraViewProps): ReactNode {
  const { onStateChange } = props;
  const [device, setDevice] = useState<CameraDevice | null>(null);

  useEffect(() => {
    selectRearDevice().then(
      rearDevice => (rearDevice ? setDevice(rearDevice) : onStateChange({ status: 'missing' })),
      error => onStateChange({ status: 'failed', error }),
    );
  }, [onStateChange]);

  return device && <DeviceView {...props} device={device} />;
}
