import { type Artwork, getToothTransform, TOOTH_PATH } from './artwork';

export function renderSvg({ size, gradient, rings, tooth }: Artwork): string {
  const elements: string[] = [];
  if (gradient) {
    elements.push(
      `<linearGradient id="sea" x2="0" y2="1">
        <stop stop-color="${gradient.topColor}"/>
        <stop offset="1" stop-color="${gradient.bottomColor}"/>
      </linearGradient>`,
      `<rect width="${size}" height="${size}" fill="url(#sea)"/>`,
    );
  }
  if (rings) {
    for (const { radius, opacity } of rings.circles) {
      elements.push(
        `<circle cx="${size / 2}" cy="${size / 2}" r="${radius}" fill="none" opacity="${opacity}"
          stroke="${rings.color}" stroke-width="${rings.strokeWidth}"/>`,
      );
    }
  }
  if (tooth) {
    const { x, y, scale } = getToothTransform(size, tooth);
    elements.push(
      `<path d="${TOOTH_PATH}" fill="${tooth.color}" transform="translate(${x} ${y}) scale(${scale})"/>`,
    );
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${elements.join('')}</svg>`;
}
