import { colors } from '../../../src/styles/colors';
import { TOOTH_CROWN_PATH, TOOTH_ROOT_PATH } from '../../../src/styles/toothShape';

export const TOOTH_PATH = `${TOOTH_CROWN_PATH} ${TOOTH_ROOT_PATH}`;

/** A square picture. Every length is in the units of `size`, and everything is centred. */
export interface Artwork {
  size: number;
  gradient?: { topColor: string; bottomColor: string };
  rings?: { color: string; strokeWidth: number; circles: { radius: number; opacity: number }[] };
  /** `anchorY` is the y in the tooth's 100 × 100 box that lies on the centre. */
  tooth?: { color: string; size: number; anchorY: number };
}

/** The centre of the tooth's circumscribed circle, which leaves an even gap to a tight ring. */
const CIRCUMCENTRE_Y = 56;

export const ICON_GRADIENT = { topColor: colors.primaryDark, bottomColor: colors.primary };

/** As SeaGradient draws it. */
export const SPLASH_GRADIENT = { topColor: colors.overlay, bottomColor: colors.primary };

/** The app icon's mark. `visibleSize` is the part of `size` that a launcher's mask shows. */
export function createIconMark(size: number, visibleSize: number, ringColor: string): Artwork {
  return {
    size,
    rings: {
      color: ringColor,
      strokeWidth: visibleSize * 0.022,
      circles: [
        { radius: visibleSize * 0.335, opacity: 1 },
        { radius: visibleSize * 0.425, opacity: 0.4 },
      ],
    },
    tooth: { color: colors.textOnDark, size: visibleSize * 0.5, anchorY: CIRCUMCENTRE_Y },
  };
}

/** The mark as Wordmark and ScanRings draw it, so that the native splash fades into SplashView. */
export function createSplashMark(size: number, ringsSize: number): Artwork {
  const strokeWidth = 2;
  const getRadius = (diameterRatio: number): number =>
    (ringsSize * diameterRatio - strokeWidth) / 2;
  return {
    size,
    rings: {
      color: colors.secondaryOnDark,
      strokeWidth,
      circles: [
        { radius: getRadius(0.52), opacity: 0.9 },
        { radius: getRadius(0.76), opacity: 0.5 },
        { radius: getRadius(1), opacity: 0.22 },
      ],
    },
    tooth: { color: colors.textOnDark, size: ringsSize * 0.33, anchorY: 50 },
  };
}

/** The transform that moves the tooth's 100 × 100 box to its position in the picture. */
export function getToothTransform(
  size: number,
  tooth: NonNullable<Artwork['tooth']>,
): { x: number; y: number; scale: number } {
  const scale = tooth.size / 100;
  return { x: size / 2 - 50 * scale, y: size / 2 - tooth.anchorY * scale, scale };
}
