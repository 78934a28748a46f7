import { maxFontScales, type TextVariant, typography } from '../../src/styles';
import { defineControl } from '../controls/previewControls';

const textSize = defineControl({
  id: 'textSize',
  group: 'Phone',
  label: 'Text size',
  options: ['100%', '200%'],
});

const TOKEN_NAMES = { 'font-size': 'fontSize', 'line-height': 'lineHeight' } as const;

/** Returns a copy of `rule` at the maximum scale of the text variant that it belongs to. */
function enlargeRule(rule: CSSStyleRule): string[] {
  return Object.entries(TOKEN_NAMES).flatMap(([property, tokenName]) => {
    const sizePx = parseFloat(rule.style.getPropertyValue(property));
    const variants = Object.keys(typography) as TextVariant[];
    const variant = variants.find(name => typography[name][tokenName] === sizePx);
    return variant
      ? [`${rule.selectorText} { ${property}: ${sizePx * maxFontScales[variant]}px }`]
      : [];
  });
}

/** Browsers have no text scale, so this overrides the size rules that react-native-web wrote. */
export function simulateTextScale(): void {
  const overrides = new CSSStyleSheet();
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  overrides.replaceSync(
    rules
      .filter(rule => rule instanceof CSSStyleRule)
      .flatMap(enlargeRule)
      .join('\n'),
  );

  const applyTextSize = (): void => {
    document.adoptedStyleSheets = textSize.getValue() === '200%' ? [overrides] : [];
  };
  textSize.subscribe(applyTextSize);
  applyTextSize();
}
