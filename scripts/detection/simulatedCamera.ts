import sharp, { type Kernel } from 'sharp';

import type { Box, ScanMode } from '../../src/models/Detection';
import {
  estimateFocalLengthPx,
  type FrameSize,
  getInputSize,
  type InputFrame,
} from '../../src/services/detection';
import type { Vector } from '../../src/services/detection/boxes';

export const CAMERA_SIZE: FrameSize = { width: 720, height: 1280 };

const MARGIN_COLOR = '#a89c86';
const EXPOSURE_MS = 8;
const SHAKE_AMPLITUDE_PX = 9;
const SHAKE_FREQUENCIES_HZ = { x: 2.3, y: 3.7 };

/** Ground at the camera's scale. A margin lets the view pass over its edges. */
export interface Ground extends FrameSize {
  pixels: Buffer;
  marginPx: number;
}

/** A straight pan. Positions are the view's centre, in pixels of the ground without its margin. */
export interface Pan {
  start: Vector;
  pixelsPerMs: Vector;
}

/** Loads the image at `path`. Its margin tiles it, or is plain so that no tooth is repeated. */
export async function loadGround(
  path: string,
  marginPx: number,
  extendWith: 'repeat' | 'background',
): Promise<Ground> {
  const margins = { top: marginPx, bottom: marginPx, left: marginPx, right: marginPx };
  const { data, info } = await sharp(path, { autoOrient: true })
    .resize({ ...CAMERA_SIZE, fit: 'fill' })
    .extend({ ...margins, extendWith, background: MARGIN_COLOR })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, marginPx };
}

/** Returns the view's top-left corner at `timeMs`, with the shake of a hand. */
export function getViewOrigin({ start, pixelsPerMs }: Pan, timeMs: number): Vector {
  const getShakePx = (frequencyHz: number) =>
    SHAKE_AMPLITUDE_PX * Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
  return {
    x:
      start.x + pixelsPerMs.x * timeMs + getShakePx(SHAKE_FREQUENCIES_HZ.x) - CAMERA_SIZE.width / 2,
    y:
      start.y +
      pixelsPerMs.y * timeMs +
      getShakePx(SHAKE_FREQUENCIES_HZ.y) -
      CAMERA_SIZE.height / 2,
  };
}

/** Converts `boxPx`, in pixels of the ground, to fractions of the view at `origin`. */
export function projectBox(boxPx: Box, origin: Vector): Box {
  return {
    x: (boxPx.x - origin.x) / CAMERA_SIZE.width,
    y: (boxPx.y - origin.y) / CAMERA_SIZE.height,
    w: boxPx.w / CAMERA_SIZE.width,
    h: boxPx.h / CAMERA_SIZE.height,
  };
}

/** Returns a kernel that averages along `smear`, which is in pixels. */
function buildMotionKernel(smear: Vector): Kernel {
  const radius = Math.max(1, Math.ceil(Math.hypot(smear.x, smear.y) / 2));
  const side = 2 * radius + 1;
  const kernel = new Array<number>(side * side).fill(0);
  const sampleCount = 4 * side;
  for (let index = 0; index <= sampleCount; index++) {
    const fraction = index / sampleCount - 0.5;
    const row = radius + Math.round(smear.y * fraction);
    kernel[row * side + radius + Math.round(smear.x * fraction)] += 1;
  }
  return { width: side, height: side, kernel };
}

/** Returns the model's input at `timeMs`, blurred by the movement during the exposure. */
export async function captureFrame(
  ground: Ground,
  pan: Pan,
  timeMs: number,
  mode: ScanMode,
): Promise<InputFrame> {
  const origin = getViewOrigin(pan, timeMs);
  const end = getViewOrigin(pan, timeMs + EXPOSURE_MS);
  const size = getInputSize(mode, CAMERA_SIZE);
  const scale = size.width / CAMERA_SIZE.width;
  const { pixels, width, height, marginPx } = ground;
  const buffer = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .extract({
      left: Math.round(origin.x + marginPx),
      top: Math.round(origin.y + marginPx),
      ...CAMERA_SIZE,
    })
    .resize({ ...size, kernel: 'linear' })
    .convolve(buildMotionKernel({ x: (end.x - origin.x) * scale, y: (end.y - origin.y) * scale }))
    .raw()
    .toBuffer();
  return { ...size, pixels: new Uint8Array(buffer), focalLengthPx: estimateFocalLengthPx(size) };
}
