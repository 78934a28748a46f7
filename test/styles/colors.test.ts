import { type ColorName, colors } from '../../src/styles';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: ColorName, second: ColorName) {
  const luminances = [first, second].map(name => computeLuminance(colors[name]) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ['background', ['text', 'textSecondary', 'primary', 'accentText', 'error', 'success']],
  ['surface', ['text', 'textSecondary', 'primary', 'accentText', 'error', 'success']],
  ['primaryTint', ['text', 'textSecondary', 'primary']],
  ['accentTint', ['text', 'textSecondary', 'accentText']],
  ['errorTint', ['text', 'error']],
  ['primary', ['textOnDark', 'textSecondaryOnDark']],
  ['overlay', ['textOnDark', 'secondaryOnDark', 'accentOnDark']],
  ['accent', ['overlay']],
  ['error', ['textOnDark']],
];

describe.each(TEXT_COLORS_BY_BACKGROUND)('on %s', (background, textColors) => {
  test.each(textColors)('%s has a contrast of at least 4.5', textColor => {
    expect(computeContrast(textColor, background)).toBeGreaterThanOrEqual(4.5);
  });
});
