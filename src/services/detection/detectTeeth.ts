import type { Detection, ScanMode } from '../../models/Detection';
import { decodeDetections } from './decodeDetections';
import type { DetectorSession } from './detectorSession';
import { MAX_DISTANCE_M } from './distance';
import type { InputFrame } from './inputFrame';

export const DEFAULT_SENSITIVITY = 0.6;

export interface DetectionOptions {
  mode: ScanMode;
  /** The lowest confidence to report. */
  sensitivity: number;
}

/** Returns the teeth in `frame` that are within the range of `mode`, the most confident first. */
export async function detectTeeth(
  session: DetectorSession,
  frame: InputFrame,
  { mode, sensitivity }: DetectionOptions,
): Promise<Detection[]> {
  const output = await session.run(frame);
  return decodeDetections(output, frame, sensitivity).filter(
    ({ estDistanceM }) => estDistanceM <= MAX_DISTANCE_M[mode],
  );
}
