import type { TimeSpan } from './TimeSpan';

/** The daylight part of the four hours around a low tide. It is derived, and never stored. */
export interface HuntWindow extends TimeSpan {
  favouriteId: string;
  lowTimeMs: number;
  lowHeightM: number;
  /** Whether the low itself is in daylight. */
  daylight: boolean;
}
