import pTimeout from 'p-timeout';
import { useCallback, useRef, useState } from 'react';
import { type CameraVideoOutput, VisionCamera } from 'react-native-vision-camera';
import { type Camera, CAMERA_FRAME_SIZE } from '../../services/scan/Camera';
import { startRecording } from './captureMedia';

const STEP_TIMEOUT = { milliseconds: 10_000 };

interface VideoRecorder {
  /** Null except during a recording. */
  videoOutput: CameraVideoOutput | null;
  startRecording: Camera['startRecording'];
  /** Call this each time the session has been configured. */
  notifyConfigured(): void;
}

/**
 * Creates the video output for one recording at a time. An attached output with audio holds the
 * microphone open on iOS, and some Android cameras refuse a fourth stream.
 */
export function useVideoRecorder(): VideoRecorder {
  const [videoOutput, setVideoOutput] = useState<CameraVideoOutput | null>(null);
  const onConfigured = useRef<(() => void) | null>(null);

  const attachAndRecord = useCallback<Camera['startRecording']>(async ({ hasAudio }) => {
    const output = VisionCamera.createVideoOutput({
      targetResolution: CAMERA_FRAME_SIZE,
      enableAudio: hasAudio,
      fileType: 'mp4',
    });
    const detachOutput = (): void => setVideoOutput(null);
    try {
      const configuration = new Promise<void>(resolve => (onConfigured.current = resolve));
      setVideoOutput(output);
      await pTimeout(configuration, STEP_TIMEOUT);
      const recording = await pTimeout(startRecording(output), STEP_TIMEOUT);
      return { ...recording, video: recording.video.finally(detachOutput) };
    } catch (error) {
      detachOutput();
      throw error;
    }
  }, []);

  return {
    videoOutput,
    startRecording: attachAndRecord,
    notifyConfigured: () => onConfigured.current?.(),
  };
}
