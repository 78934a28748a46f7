import sharp from 'sharp';

import type { Detection } from '../../src/models/Detection';
import type { FrameSize } from '../../src/services/detection';

const BOX_COLOR = '#19e68c';

function drawDetection({ box, confidence }: Detection, { width, height }: FrameSize): string {
  const strokeWidth = Math.max(width, height) / 400;
  const x = box.x * width;
  const y = box.y * height;
  return `
    <rect x="${x}" y="${y}" width="${box.w * width}" height="${box.h * height}"
      fill="none" stroke="${BOX_COLOR}" stroke-width="${strokeWidth}"/>
    <text x="${x}" y="${y - 3 * strokeWidth}" font-family="sans-serif" font-weight="bold"
      font-size="${9 * strokeWidth}" fill="${BOX_COLOR}" stroke="black" paint-order="stroke"
      stroke-width="${strokeWidth}">${Math.round(confidence * 100)}%</text>`;
}

/** Writes the image at `inputPath` to `outputPath`, with a labelled box on each detection. */
export async function writeAnnotatedImage(
  inputPath: string,
  detections: Detection[],
  outputPath: string,
): Promise<void> {
  const image = sharp(inputPath, { autoOrient: true });
  const size = (await image.metadata()).autoOrient;
  const shapes = detections.map(detection => drawDetection(detection, size)).join('');
  const overlay = `<svg width="${size.width}" height="${size.height}">${shapes}</svg>`;
  await image.composite([{ input: Buffer.from(overlay) }]).toFile(outputPath);
}
