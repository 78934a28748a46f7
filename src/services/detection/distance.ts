import type { Box, ScanMode } from '../../models/Detection';
import type { FrameSize, InputFrame } from './inputFrame';

export const MAX_DISTANCE_M: Record<ScanMode, number> = { basic: 0.3, premium: 1.2 };

const ASSUMED_TOOTH_SIZE_M = 0.03;

/** That of a 26 mm equivalent lens, the usual main camera of a phone. */
const FOCAL_LENGTH_PER_LONG_SIDE = 0.75;

/** Returns the focal length to use when the camera reports no intrinsics. */
export function estimateFocalLengthPx(size: FrameSize): number {
  return FOCAL_LENGTH_PER_LONG_SIDE * Math.max(size.width, size.height);
}

/** Returns the distance at which a 3 cm tooth spans the longer side of `box`. */
export function estimateDistanceM(box: Box, frame: Omit<InputFrame, 'pixels'>): number {
  const longerSidePx = Math.max(box.w * frame.width, box.h * frame.height);
  return (ASSUMED_TOOTH_SIZE_M * frame.focalLengthPx) / longerSidePx;
}
