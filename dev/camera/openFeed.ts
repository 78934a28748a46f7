import type { FrameSize } from '../../src/services/detection';
import { CAMERA_FRAME_SIZE } from '../../src/services/scan/Camera';
import { getChosenFile, sceneControl } from './cameraControls';
import type { CameraFeed } from './CameraFeed';
import { openBeachFeed } from './openBeachFeed';

function createCentredFeed(
  source: CanvasImageSource,
  size: FrameSize,
  close: () => void,
): CameraFeed {
  const scale = Math.min(
    size.width / CAMERA_FRAME_SIZE.width,
    size.height / CAMERA_FRAME_SIZE.height,
  );
  const width = CAMERA_FRAME_SIZE.width * scale;
  const height = CAMERA_FRAME_SIZE.height * scale;
  const left = (size.width - width) / 2;
  const top = (size.height - height) / 2;
  return { getView: () => ({ source, left, top, width, height }), close };
}

async function openVideoFeed(
  media: { src: string } | { srcObject: MediaStream },
  releaseMedia: () => void,
): Promise<CameraFeed> {
  const video = Object.assign(document.createElement('video'), { muted: true, loop: true }, media);
  await video.play();
  return createCentredFeed(video, { width: video.videoWidth, height: video.videoHeight }, () => {
    video.pause();
    releaseMedia();
  });
}

async function openWebcamFeed(): Promise<CameraFeed> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: { ideal: 1080 } },
  });
  return openVideoFeed({ srcObject: stream }, () =>
    stream.getTracks().forEach(track => track.stop()),
  );
}

async function openFileFeed(file: File | null): Promise<CameraFeed> {
  if (file === null) {
    throw new Error('No file is chosen. Press "Scan my own photo or video…".');
  }
  if (file.type.startsWith('video/')) {
    const url = URL.createObjectURL(file);
    return openVideoFeed({ src: url }, () => URL.revokeObjectURL(url));
  }
  const bitmap = await createImageBitmap(file);
  return createCentredFeed(bitmap, bitmap, () => bitmap.close());
}

/** Opens the scene that the panel has selected. */
export function openFeed(): Promise<CameraFeed> {
  switch (sceneControl.getValue()) {
    case 'beach':
      return openBeachFeed();
    case 'webcam':
      return openWebcamFeed();
    case 'own file':
      return openFileFeed(getChosenFile());
  }
}
