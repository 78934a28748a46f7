import type { FrameSize } from '../../services/detection';

/** The library reports sizes as the sensor lies. The app, and so every output, is in portrait. */
export function toPortraitSize({ width, height }: FrameSize): FrameSize {
  return { width: Math.min(width, height), height: Math.max(width, height) };
}
