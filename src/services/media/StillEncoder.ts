import type { CapturedMedia } from '../../models/CapturedMedia';

export interface StillOptions {
  /** The name of the JPEG file in the cache directory. */
  fileName: string;
  /** Upper bound on the longer side. A smaller source is not enlarged. */
  maxSidePx: number;
}

export interface StillEncoder {
  /**
   * Encodes the pixels of a photo, or of a video's first frame, as an upright JPEG that has none
   * of the source's metadata. Resolves its URI.
   */
  encodeStill(source: Pick<CapturedMedia, 'type' | 'uri'>, options: StillOptions): Promise<string>;
}
