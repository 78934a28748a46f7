import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors } from '../../../src/styles/colors';
import {
  type Artwork,
  createIconMark,
  createSplashMark,
  ICON_GRADIENT,
  SPLASH_GRADIENT,
} from './artwork';
import { renderSvg } from './renderSvg';

const CATALOG_DIRECTORY = 'ios/Toothline/Images.xcassets';
const ICON_SIZE_PX = 1024;
/** The largest size of Wordmark's rings. BootSplash.storyboard scales the image as Wordmark does. */
const SPLASH_RINGS_SIZE_PT = 220;
const SVG_DENSITY_DPI = 72;

interface CatalogImage {
  image: Sharp;
  /** The image's entry in Contents.json. */
  entry: { filename: string } & Record<string, unknown>;
}

function rasterise(artwork: Artwork, scale = 1): Sharp {
  return sharp(Buffer.from(renderSvg(artwork)), { density: SVG_DENSITY_DPI * scale });
}

async function writeImageSet(name: string, images: CatalogImage[]): Promise<void> {
  const outputDirectory = join(CATALOG_DIRECTORY, name);
  mkdirSync(outputDirectory, { recursive: true });
  for (const { image, entry } of images) {
    await image.toFile(join(outputDirectory, entry.filename));
  }
  const contents = {
    images: images.map(({ entry }) => ({ ...entry, idiom: 'universal' })),
    info: { author: 'xcode', version: 1 },
  };
  writeFileSync(join(outputDirectory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

function createAppIcons(): CatalogImage[] {
  const mark = createIconMark(ICON_SIZE_PX, ICON_SIZE_PX, colors.secondaryOnDark);
  const iconEntry = { platform: 'ios', size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}` };
  const createVariantEntry = (value: string): CatalogImage['entry'] => ({
    ...iconEntry,
    filename: `icon-${value}.png`,
    appearances: [{ appearance: 'luminosity', value }],
  });
  return [
    {
      // The App Store rejects a default icon that has an alpha channel.
      image: rasterise({ ...mark, gradient: ICON_GRADIENT }).removeAlpha(),
      entry: { ...iconEntry, filename: 'icon.png' },
    },
    // iOS supplies the dark icon's background, and tints a greyscale picture on black.
    { image: rasterise(mark), entry: createVariantEntry('dark') },
    { image: rasterise(mark).flatten().greyscale(), entry: createVariantEntry('tinted') },
  ];
}

export async function writeIosIcons(): Promise<void> {
  await writeImageSet('AppIcon.appiconset', createAppIcons());

  const splashMark = createSplashMark(SPLASH_RINGS_SIZE_PT, SPLASH_RINGS_SIZE_PT);
  await writeImageSet(
    'BootSplashLogo.imageset',
    [2, 3].map(scale => ({
      image: rasterise(splashMark, scale),
      entry: { filename: `logo@${scale}x.png`, scale: `${scale}x` },
    })),
  );

  // The storyboard stretches this strip over the screen.
  const gradientStrip = rasterise({ size: 256, gradient: SPLASH_GRADIENT }).resize(4, 256);
  await writeImageSet('BootSplashBackground.imageset', [
    { image: gradientStrip.removeAlpha(), entry: { filename: 'background.png' } },
  ]);
}
