import { type CapturedMedia, MAX_VIDEO_DURATION_SEC } from '../../src/models/CapturedMedia';
import type { ScanMode } from '../../src/models/Detection';
import { estimateFocalLengthPx, getInputSize, type InputFrame } from '../../src/services/detection';
import { type Camera, CAMERA_FRAME_SIZE, type Recording } from '../../src/services/scan/Camera';
import { logEvent } from '../controls/previewControls';
import { cameraControl } from './cameraControls';
import { type CameraFeed, drawFeed } from './CameraFeed';

function drawFrame(
  feed: CameraFeed,
  { width, height } = CAMERA_FRAME_SIZE,
): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  drawFeed(feed, context as OffscreenCanvasRenderingContext2D);
  return context as OffscreenCanvasRenderingContext2D;
}

/** Stands in for the phone's GPU resizer. A canvas gives only RGBA, so this drops the alpha. */
function readFrame(feed: CameraFeed, mode: ScanMode): InputFrame {
  const size = getInputSize(mode, CAMERA_FRAME_SIZE);
  const rgba = drawFrame(feed, size).getImageData(0, 0, size.width, size.height).data;
  const pixels = new Uint8Array(size.width * size.height * 3);
  for (let rgbIndex = 0, rgbaIndex = 0; rgbIndex < pixels.length; rgbIndex += 3, rgbaIndex += 4) {
    pixels[rgbIndex] = rgba[rgbaIndex];
    pixels[rgbIndex + 1] = rgba[rgbaIndex + 1];
    pixels[rgbIndex + 2] = rgba[rgbaIndex + 2];
  }
  return { ...size, pixels, focalLengthPx: estimateFocalLengthPx(size) };
}

async function capturePhoto(feed: CameraFeed): Promise<CapturedMedia> {
  const blob = await drawFrame(feed).canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { type: 'photo', uri: URL.createObjectURL(blob), ...CAMERA_FRAME_SIZE, durationSec: null };
}

function startRecording(canvas: HTMLCanvasElement): Recording {
  const { width, height } = canvas;
  const stream = canvas.captureStream();
  const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
  const startMs = performance.now();
  const timer = setTimeout(() => recorder.stop(), MAX_VIDEO_DURATION_SEC * 1000);
  const video = new Promise<CapturedMedia>((resolve, reject) => {
    recorder.addEventListener('dataavailable', ({ data }) => {
      clearTimeout(timer);
      stream.getTracks().forEach(track => track.stop());
      if (data.size === 0) {
        reject(new Error('The recording stopped before its first frame'));
        return;
      }
      const durationSec = Math.min(MAX_VIDEO_DURATION_SEC, (performance.now() - startMs) / 1000);
      resolve({ type: 'video', uri: URL.createObjectURL(data), width, height, durationSec });
    });
  });
  recorder.start();
  return { video, stop: () => recorder.stop() };
}

function throwIfCapturesFail(): void {
  if (cameraControl.getValue() === 'captures fail') {
    throw new Error('Simulated capture failure');
  }
}

/** `canvas` shows `feed` on screen, and is what a recording captures. */
export function createPreviewCamera(
  feed: CameraFeed,
  canvas: HTMLCanvasElement,
  getMode: () => ScanMode,
): Camera {
  return {
    hasTorch: true,
    async readFrame() {
      await new Promise(requestAnimationFrame);
      return readFrame(feed, getMode());
    },
    focusAt: ({ x, y }) => logEvent(`Focused at ${Math.round(x)}, ${Math.round(y)}`),
    async capturePhoto() {
      throwIfCapturesFail();
      return capturePhoto(feed);
    },
    async startRecording({ hasAudio }) {
      throwIfCapturesFail();
      logEvent(`Recording ${hasAudio ? 'with' : 'without'} the microphone`);
      return startRecording(canvas);
    },
  };
}
