import type { ScanMode } from '../../models/Detection';

export interface FrameSize {
  width: number;
  height: number;
}

/** An upright frame at the size that `getInputSize` gives. */
export interface InputFrame extends FrameSize {
  /** Interleaved RGB. Never a subarray: the phone's runtime ignores `byteOffset`. */
  pixels: Uint8Array;
  /** In pixels of this buffer, not of the camera's frame. */
  focalLengthPx: number;
}

/**
 * The model finds teeth from 22 px. Premium needs every pixel of a 720 x 1280 frame for that at
 * 1.2 m. Basic halves the frame, the most that the phone's resizer can do without aliasing.
 */
const LONG_SIDE_PX: Record<ScanMode, number> = { basic: 640, premium: 1280 };

/** The coarsest level of the model's image pyramid is empty below this size. */
const MIN_SIDE_PX = 64;

/** Returns the size to resize a frame of `sourceSize` to, with the same aspect ratio. */
export function getInputSize(mode: ScanMode, sourceSize: FrameSize): FrameSize {
  const scale = LONG_SIDE_PX[mode] / Math.max(sourceSize.width, sourceSize.height);
  return {
    width: Math.max(MIN_SIDE_PX, Math.round(sourceSize.width * scale)),
    height: Math.max(MIN_SIDE_PX, Math.round(sourceSize.height * scale)),
  };
}
