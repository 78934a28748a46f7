import { MAX_SIZE_MM, MIN_SIZE_MM } from '../../models/Find';
import type { Units } from '../../models/Settings';
import type { Formatter } from '../formatting/createFormatter';

const MM_PER_INCH = 25.4;

export const SIZE_UNITS = { metric: 'mm', imperial: 'in' } as const;

/** Each pattern matches a unit at the end of normalized text. NFKC turns "″" into two primes. */
const TYPED_UNITS = [
  { pattern: /(mm|millimet(re|er)s?)\.?$/, lengthMm: 1 },
  { pattern: /(cm|centimet(re|er)s?)\.?$/, lengthMm: 10 },
  { pattern: /(in|inch|inches|["“”]|['‘’′]{2})\.?$/, lengthMm: MM_PER_INCH },
];

const RANGE_MESSAGES = {
  metric: `Size must be from ${MIN_SIZE_MM} to ${MAX_SIZE_MM} mm.`,
  imperial: `Size must be from 0.04 to 9.84 in (${MIN_SIZE_MM} to ${MAX_SIZE_MM} mm).`,
};

const FORMAT_MESSAGES = {
  metric: 'Size must be one number, such as 32 or 12.5.',
  imperial: 'Size must be one number or fraction, such as 1.25 or 1 1/4.',
};

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s‐–-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** The size in mm or inches, to two decimal places. */
export function convertSize(sizeMm: number, units: Units): number {
  return roundToHundredths(units === 'imperial' ? sizeMm / MM_PER_INCH : sizeMm);
}

/** "32 mm" or "1.26 in". */
export function formatSize(sizeMm: number, units: Units, formatter: Formatter): string {
  return `${formatter.formatNumber(convertSize(sizeMm, units))} ${SIZE_UNITS[units]}`;
}

function parseNumber(text: string): number {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  // "11/4" is far more often "1 1/4" without its space than 2.75.
  return fraction < 1 ? Number(whole) + fraction : NaN;
}

export type ParsedSize = { sizeMm: number | null; error?: undefined } | { error: string };

/** Parses a typed size. A typed unit overrides `units`, and blank text means not measured. */
export function parseSize(text: string, units: Units): ParsedSize {
  // NFKC turns "¼" into "1⁄4", which needs a space after the whole number.
  const normalized = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
  if (normalized === '') {
    return { sizeMm: null };
  }
  const unit = TYPED_UNITS.find(({ pattern }) => pattern.test(normalized));
  const numberText = unit ? normalized.replace(unit.pattern, '').trim() : normalized;
  const unitLengthMm = unit?.lengthMm ?? (units === 'imperial' ? MM_PER_INCH : 1);
  const sizeMm = roundToHundredths(parseNumber(numberText) * unitLengthMm);
  if (Number.isNaN(sizeMm)) {
    return { error: FORMAT_MESSAGES[units] };
  }
  return sizeMm >= MIN_SIZE_MM && sizeMm <= MAX_SIZE_MM
    ? { sizeMm }
    : { error: RANGE_MESSAGES[units] };
}
