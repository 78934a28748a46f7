export const MAX_VIDEO_DURATION_SEC = 60;

/** A photo or video in a temporary location, from the camera or the library. */
export interface CapturedMedia {
  type: 'photo' | 'video';
  uri: string;
  /** Upright size in pixels. */
  width: number;
  height: number;
  durationSec: number | null;
  /** When a library item was taken, if the picker reports it. */
  takenAtMs?: number;
}
