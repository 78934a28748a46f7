import { AppState } from 'react-native';
import type { CameraPhotoOutput, CameraVideoOutput } from 'react-native-vision-camera';
import { type CapturedMedia, MAX_VIDEO_DURATION_SEC } from '../../models/CapturedMedia';
import { CAMERA_FRAME_SIZE, type Recording } from '../../services/scan/Camera';
import { SECOND_MS } from '../../utils/time';
import { toPortraitSize } from './toPortraitSize';

export async function capturePhoto(output: CameraPhotoOutput): Promise<CapturedMedia> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    const path = await photo.saveToTemporaryFileAsync();
    return { type: 'photo', uri: `file://${path}`, ...toPortraitSize(photo), durationSec: null };
  } finally {
    photo.dispose();
  }
}

/** `output` must be attached to a running session. */
export async function startRecording(output: CameraVideoOutput): Promise<Recording> {
  const recorder = await output.createRecorder({ maxDuration: MAX_VIDEO_DURATION_SEC });
  let onFinished: (path: string) => void;
  let onError: (error: Error) => void;
  const finishedPath = new Promise<string>((resolve, reject) => {
    onFinished = resolve;
    onError = reject;
  });
  await recorder.startRecording(
    path => onFinished(path),
    error => onError(error),
  );

  const size = toPortraitSize(output.currentResolution ?? CAMERA_FRAME_SIZE);
  // Android zeroes `recordedDuration` on stop, so the duration is measured here.
  const startMs = performance.now();
  let stopMs: number | undefined;

  function stop(): void {
    stopMs ??= performance.now();
    // This rejects only if the recording has ended already, which `video` reports.
    recorder.stopRecording().catch(() => {});
  }

  // iOS fails a recording that reaches the background. It passes through "inactive" first.
  const subscription = AppState.addEventListener('change', state => state !== 'active' && stop());

  const video = finishedPath
    .then((path): CapturedMedia => {
      const elapsedSec = ((stopMs ?? performance.now()) - startMs) / SECOND_MS;
      const durationSec = Math.min(MAX_VIDEO_DURATION_SEC, elapsedSec);
      return { type: 'video', uri: `file://${path}`, ...size, durationSec };
    })
    .finally(() => subscription.remove());
  return { video, stop };
}
