import { type Artwork, getToothTransform, TOOTH_PATH } from './artwork';

const formatLength = (length: number): string => String(Number(length.toFixed(3)));

/** Vector drawables have no circle element, so a circle is two arcs. */
function createCirclePath(centre: number, radius: number): string {
  const radii = `${formatLength(radius)},${formatLength(radius)}`;
  const left = `${formatLength(centre - radius)},${centre}`;
  const right = `${formatLength(centre + radius)},${centre}`;
  return `M${left} A${radii} 0 0 1 ${right} A${radii} 0 0 1 ${left} Z`;
}

/** Android's vector format, with one unit per dp. */
export function renderVectorDrawable({ size, rings, tooth }: Omit<Artwork, 'gradient'>): string {
  const elements: string[] = [];
  if (rings) {
    for (const { radius, opacity } of rings.circles) {
      elements.push(`    <path
        android:pathData="${createCirclePath(size / 2, radius)}"
        android:strokeAlpha="${opacity}"
        android:strokeColor="${rings.color}"
        android:strokeWidth="${formatLength(rings.strokeWidth)}" />`);
    }
  }
  if (tooth) {
    const { x, y, scale } = getToothTransform(size, tooth);
    elements.push(`    <group
        android:scaleX="${formatLength(scale)}"
        android:scaleY="${formatLength(scale)}"
        android:translateX="${formatLength(x)}"
        android:translateY="${formatLength(y)}">
        <path
            android:fillColor="${tooth.color}"
            android:pathData="${TOOTH_PATH}" />
    </group>`);
  }
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${size}"
    android:viewportHeight="${size}">
${elements.join('\n')}
</vector>`;
}
