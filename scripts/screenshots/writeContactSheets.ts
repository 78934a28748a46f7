import { join } from 'node:path';
import sharp from 'sharp';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;
const GAP = 16;
const CAPTION_HEIGHT = 24;

export interface Screenshot {
  name: string;
  path: string;
}

function renderCaption(text: string, width: number): Buffer {
  const textElement = `<text y="17" font-family="sans-serif" font-size="15">${text}</text>`;
  return Buffer.from(`<svg width="${width}" height="${CAPTION_HEIGHT}">${textElement}</svg>`);
}

/** Writes `<prefix>-1.png` and so on. Every screenshot has the size `imageSize`. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  imageSize: { width: number; height: number },
  directory: string,
  prefix: string,
): Promise<void> {
  const cellWidth = imageSize.width + GAP;
  const cellHeight = imageSize.height + CAPTION_HEIGHT + GAP;
  for (let sheetIndex = 0; sheetIndex * IMAGES_PER_SHEET < screenshots.length; sheetIndex++) {
    const images = screenshots.slice(
      sheetIndex * IMAGES_PER_SHEET,
      (sheetIndex + 1) * IMAGES_PER_SHEET,
    );
    const layers = images.flatMap(({ name, path }, index) => {
      const left = GAP + (index % COLUMN_COUNT) * cellWidth;
      const top = GAP + Math.floor(index / COLUMN_COUNT) * cellHeight;
      return [
        { input: renderCaption(name, imageSize.width), left, top },
        { input: path, left, top: top + CAPTION_HEIGHT },
      ];
    });
    const width = GAP + Math.min(images.length, COLUMN_COUNT) * cellWidth;
    const height = GAP + Math.ceil(images.length / COLUMN_COUNT) * cellHeight;
    const path = join(directory, `${prefix}-${sheetIndex + 1}.png`);
    await sharp({ create: { width, height, channels: 3, background: '#C5CFDC' } })
      .composite(layers)
      .toFile(path);
    console.log(path);
  }
}
