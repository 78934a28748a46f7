import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/common';
import { type PermissionExplanation, usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useServices } from '../../hooks/useServices';
import type { CapturedMedia } from '../../models/CapturedMedia';
import type { Camera, Recording } from '../../services/scan/Camera';
import type { Scanner } from '../../services/scan/Scanner';

const MICROPHONE_EXPLANATION: PermissionExplanation = {
  icon: 'microphone-outline',
  title: 'Add sound to your videos?',
  message: 'Toothline uses the microphone only while you record. Without it, videos are silent.',
};

export interface Capture {
  /** True from the press until Save Find opens, and so throughout a recording. */
  isBusy: boolean;
  recording: Recording | null;
  capturePhoto(): void;
  recordVideo(): void;
}

/** Takes one photo or video at a time and opens Save Find with it. */
export function useCapture(camera: Camera | null, scanner: Scanner, isVisible: boolean): Capture {
  const navigation = useNavigation();
  const { crashReporter, permissions } = useServices();
  const requestPermission = usePermissionRequest();
  const [isBusy, setIsBusy] = useState(false);
  const [recording, setRecording] = useState<Recording | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isCapturing = useRef(false);
  const hasAskedForMicrophone = useRef(false);

  // Leaving ends the recording in good order, and its clip opens in Save Find.
  useEffect(() => {
    if (!isVisible) {
      recording?.stop();
    }
  }, [isVisible, recording]);

  function getBestConfidence(): number | null {
    const confidences = scanner.getTracks().map(track => track.confidence);
    return confidences.length > 0 ? Math.max(...confidences) : null;
  }

  async function runCapture(
    captureMedia: (readyCamera: Camera) => Promise<CapturedMedia | null>,
    failureMessage: string,
  ): Promise<void> {
    if (camera === null || isCapturing.current) {
      return;
    }
    isCapturing.current = true;
    setIsBusy(true);
    const initialConfidence = getBestConfidence();
    try {
      const media = await captureMedia(camera);
      if (media === null) {
        return;
      }
      const detectionConfidence = initialConfidence ?? getBestConfidence();
      navigation.navigate('SaveFind', { media: [media], detectionConfidence });
    } catch (error) {
      crashReporter.recordError(error);
      showToast(failureMessage, 'danger');
    } finally {
      isCapturing.current = false;
      setIsBusy(false);
      setRecording(null);
    }
  }

  /** Resolves null if Scan was left while the microphone's explanation was open. */
  async function captureVideo(readyCamera: Camera): Promise<CapturedMedia | null> {
    const microphoneStatus = hasAskedForMicrophone.current
      ? await permissions.checkPermission('microphone')
      : await requestPermission('microphone', MICROPHONE_EXPLANATION);
    if (!navigation.isFocused()) {
      return null;
    }
    hasAskedForMicrophone.current = true;
    const newRecording = await readyCamera.startRecording({
      hasAudio: microphoneStatus === 'granted',
    });
    setRecording(newRecording);
    return newRecording.video;
  }

  return {
    isBusy,
    recording,
    capturePhoto: () =>
      runCapture(readyCamera => readyCamera.capturePhoto(), "Couldn't take the photo. Try again."),
    recordVideo: () => runCapture(captureVideo, "Couldn't save the video. Please record it again."),
  };
}
