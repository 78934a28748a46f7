import type { Token } from './tokenize';

const STREET_TYPES = new Set(
  `alley ave avenue blvd boulevard cir circle close court cres crescent ct dr drive esplanade hwy
  highway lane ln loop parade parkway pde pkwy pl place promenade rd road sq square st street ter
  terrace trail trl way`.split(/\s+/),
);
const COMPASS_POINTS = new Set('n s e w ne nw se sw north south east west'.split(' '));
const DUTCH_POSTCODE_END = /\b\d{4} ?[a-z]{2}$/i;

export const hasDigit = (token: Token): boolean => /\d/.test(token.folded);

export const isStreetType = (token: Token): boolean => STREET_TYPES.has(token.folded);

/** Whether `token` could be "Drive" or the like, typed in part or in full. */
export function isStreetTypePrefix(token: Token): boolean {
  return [...STREET_TYPES].some(type => type.startsWith(token.folded));
}

/** Whether `tokens` end as a street line does: "Harbor Dr", "Gulf Dr N", "Apt 4", "4506 JK". */
export function isCompleteStreet(tokens: Token[]): boolean {
  const [last, previous] = [tokens.at(-1), tokens.at(-2)];
  if (last === undefined || previous === undefined) {
    return false;
  }
  return (
    isStreetType(last) ||
    hasDigit(last) ||
    (COMPASS_POINTS.has(last.folded) && isStreetType(previous)) ||
    DUTCH_POSTCODE_END.test(`${previous.folded} ${last.folded}`)
  );
}

/** Tidies the spaces and commas of a typed street, and its case if it is all in one case. */
export function formatStreet(typed: string): string {
  const street = typed
    .replace(/\s*[,;\n][\s,;]*/g, ', ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,]+|[\s,(/–—-]+$/g, '');
  if (street !== street.toLowerCase() && street !== street.toUpperCase()) {
    return street;
  }
  return street
    .toLowerCase()
    .replace(/(^|[\s(#/-])(\S)/g, initial => initial.toUpperCase())
    .replace(/(^|\s)([ns][ew]|po|us|#?[a-z]?\d+[a-z])(?=[\s,]|$)/gi, code => code.toUpperCase())
    .replace(DUTCH_POSTCODE_END, postcode =>
      STREET_TYPES.has(postcode.slice(-2).toLowerCase()) ? postcode : postcode.toUpperCase(),
    );
}
