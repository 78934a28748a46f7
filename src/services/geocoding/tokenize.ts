/** Dotted initials such as "N.C.", the state in "FL34285", or a run of anything but separators. */
const TOKEN_PATTERN = /(?:[a-z]\.)+[a-z]\b\.?|[a-z]{2}(?=\d{5})|[^\s,;:./()#–—-]+/gi;

/** Letters that Unicode decomposition leaves whole. */
const LETTER_FOLDS = new Map(
  Object.entries({
    æ: 'ae',
    ð: 'd',
    đ: 'd',
    ħ: 'h',
    ı: 'i',
    ł: 'l',
    ø: 'o',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
    '&': 'and',
  }),
);

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    sint: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    pt: 'point',
    bch: 'beach',
    isl: 'island',
    hts: 'heights',
    spgs: 'springs',
    jax: 'jacksonville',
    harbour: 'harbor',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

export interface Token {
  /** Lower-case ASCII letters and digits. */
  folded: string;
  /** `folded` with an abbreviation expanded. Search keys are made of these. */
  word: string;
  /** Offsets in the original text. */
  start: number;
  end: number;
  isAfterComma: boolean;
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[^a-z0-9]/g, character => LETTER_FOLDS.get(character) ?? '');
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: typed, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const folded = foldText(typed);
    if (folded !== '') {
      tokens.push({
        folded,
        word: ABBREVIATIONS.get(folded) ?? folded,
        start,
        end: start + typed.length,
        isAfterComma: /[,;\n]/.test(text.slice(tokens.at(-1)?.end ?? start, start)),
      });
    }
  }
  return tokens;
}

export function joinWords(tokens: Token[]): string {
  return tokens.map(token => token.word).join(' ');
}

/** "St. Mary's" gives "saint marys". */
export function createSearchKey(name: string): string {
  return joinWords(tokenize(name));
}
