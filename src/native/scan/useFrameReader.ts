import pTimeout from 'p-timeout';
import { useCallback, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { type CameraFrameOutput, type Frame, useFrameOutput } from 'react-native-vision-camera';
import { type Resizer, useResizer } from 'react-native-vision-camera-resizer';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { ScanMode } from '../../models/Detection';
import {
  estimateFocalLengthPx,
  type FrameSize,
  getInputSize,
  type InputFrame,
} from '../../services/detection';
import { CAMERA_FRAME_SIZE } from '../../services/scan/Camera';

/** Without it, a camera that shows its preview but delivers no frames would look like empty sand. */
const FRAME_TIMEOUT = { milliseconds: 5000, message: 'The camera delivered no frame' };

/** What the camera's thread sends to the JavaScript thread. */
interface ResizedFrame extends FrameSize {
  buffer: ArrayBuffer;
  sourceSize: FrameSize;
  /** In pixels of the source, zoom included. Only iOS reports it, and its source is upright. */
  sourceFocalLengthPx: number | undefined;
}

interface FrameRequest {
  resolve(frame: InputFrame): void;
  reject(error: Error): void;
}

interface FrameReader {
  frameOutput: CameraFrameOutput;
  readFrame(): Promise<InputFrame>;
}

function toInputFrame(frame: ResizedFrame): InputFrame {
  const { buffer, width, height, sourceSize, sourceFocalLengthPx } = frame;
  const coverScale = Math.max(width / sourceSize.width, height / sourceSize.height);
  const focalLengthPx = sourceFocalLengthPx
    ? sourceFocalLengthPx * coverScale
    : estimateFocalLengthPx(frame);
  return { pixels: new Uint8Array(buffer), width, height, focalLengthPx };
}

function sendResizedFrame(
  frame: Frame,
  resizer: Resizer,
  receiveFrame: (frame: ResizedFrame) => void,
): void {
  'worklet';
  const resized = resizer.resize(frame);
  try {
    // scheduleOnRN copies the buffer before it returns, so the GPU's memory can be released.
    scheduleOnRN(receiveFrame, {
      buffer: resized.getPixelBuffer(),
      width: resized.width,
      height: resized.height,
      sourceSize: { width: frame.width, height: frame.height },
      sourceFocalLengthPx: frame.cameraIntrinsicMatrix?.[0],
    });
  } finally {
    resized.dispose();
  }
}

/** Resizes a frame on the GPU when `readFrame` is waiting for one, and drops all the others. */
export function useFrameReader(mode: ScanMode): FrameReader {
  const [isFrameRequested] = useState(() => createSynchronizable(false));
  const request = useRef<FrameRequest | null>(null);
  const { resizer, error } = useResizer({
    ...getInputSize(mode, CAMERA_FRAME_SIZE),
    channelOrder: 'rgb',
    dataType: 'uint8',
    pixelLayout: 'interleaved',
    scaleMode: 'cover',
  });
  const setupFailure = error && `Cannot create the resizer: ${error.message}`;

  const receiveFrame = useCallback(
    (frame: ResizedFrame) => request.current?.resolve(toInputFrame(frame)),
    [],
  );
  const receiveFailure = useCallback(
    (message: string) => request.current?.reject(new Error(message)),
    [],
  );

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (resizer && isFrameRequested.getBlocking()) {
          isFrameRequested.setBlocking(false);
          sendResizedFrame(frame, resizer, receiveFrame);
        } else if (setupFailure && isFrameRequested.getBlocking()) {
          isFrameRequested.setBlocking(false);
          scheduleOnRN(receiveFailure, setupFailure);
        }
      } catch (resizeError) {
        scheduleOnRN(receiveFailure, `Cannot resize the frame: ${String(resizeError)}`);
      } finally {
        frame.dispose();
      }
    },
    [isFrameRequested, receiveFailure, receiveFrame, resizer, setupFailure],
  );

  const frameOutput = useFrameOutput({
    targetResolution: CAMERA_FRAME_SIZE,
    pixelFormat: 'yuv',
    // iOS rotates in hardware. Android would rotate even the dropped frames on the CPU, so the
    // resizer rotates there, with a patch that corrects its direction.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    enableCameraMatrixDelivery: true,
    onFrame,
    // Without a handler the library logs a warning for each frame that it drops.
    onFrameDropped: () => {},
  });

  const readFrame = useCallback(() => {
    const nextFrame = new Promise<InputFrame>((resolve, reject) => {
      request.current = { resolve, reject };
    });
    isFrameRequested.setBlocking(true);
    return pTimeout(nextFrame, FRAME_TIMEOUT);
  }, [isFrameRequested]);

  return { frameOutput, readFrame };
}
