import sharp from 'sharp';

import type { ScanMode } from '../../src/models/Detection';
import { estimateFocalLengthPx, getInputSize, type InputFrame } from '../../src/services/detection';

/** Decodes the image at `path`, turns it upright and resizes it as the phone does for `mode`. */
export async function readInputFrame(path: string, mode: ScanMode): Promise<InputFrame> {
  try {
    const image = sharp(path, { autoOrient: true });
    const size = getInputSize(mode, (await image.metadata()).autoOrient);
    const buffer = await image
      .resize({ ...size, fit: 'fill', kernel: 'linear', fastShrinkOnLoad: false })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
    return { ...size, pixels: new Uint8Array(buffer), focalLengthPx: estimateFocalLengthPx(size) };
  } catch (error) {
    throw new Error(`Cannot read image ${path}: ${(error as Error).message}`, { cause: error });
  }
}
