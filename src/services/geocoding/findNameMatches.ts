import type { Place } from './placeData';
import type { PlaceIndex } from './PlaceIndex';
import { hasDigit, isCompleteStreet, isStreetType, isStreetTypePrefix } from './streets';
import { joinWords, type Token } from './tokenize';

const MAX_NAME_TOKEN_COUNT = 6;
/** A place is looked for only this far from the end, where the town of an address is. */
const MAX_SEARCHED_TOKEN_COUNT = 14;
const MAX_PREFIX_MATCH_COUNT = 24;
const MIN_PREFIX_LENGTH = 2;
/** After a street, two letters are more often a state than the start of a town. */
const MIN_PREFIX_LENGTH_AFTER_STREET = 3;
/** Only a city this large is meant by a last word that also names a state, as "New York" does. */
const MIN_NAMESAKE_POPULATION = 250_000;
/** Common first words. Alone, they are no short form of a name. */
const GENERIC_WORDS = new Set(
  `north south east west new old saint san santa port fort mount point lake the la le de den el
  beach ocean bay sea park`.split(/\s+/),
);

/** A place whose name matches the tokens from `start` up to, but excluding, `end`. */
export interface NameMatch {
  place: Place;
  start: number;
  end: number;
  /** The tokens are only the start of the name. */
  isPartial: boolean;
}

/** Whether a name can begin at `start`: nothing, a comma or a complete street comes before it. */
export function isAfterBoundary(tokens: Token[], start: number): boolean {
  return start === 0 || tokens[start].isAfterComma || isCompleteStreet(tokens.slice(0, start));
}

/** Like `isAfterBoundary`, but "Beach" also separates a coastal town, as in "Lido Beach Sarasota". */
export function hasClearStart(tokens: Token[], { place, start }: NameMatch): boolean {
  return (
    isAfterBoundary(tokens, start) ||
    (tokens[start - 1].word === 'beach' && place.kind !== 'inland')
  );
}

/** The prefixes under which to look for names that the span only begins. */
function listPrefixes(tokens: Token[], start: number, end: number): string[] {
  const span = tokens.slice(start, end);
  const key = joinWords(span);
  if (end < tokens.length) {
    // "Fernandina, FL" leaves out whole words.
    return isAfterBoundary(tokens, start) && !GENERIC_WORDS.has(key) ? [`${key} `] : [];
  }
  if (!isAfterBoundary(tokens, start) && !tokens.slice(0, start).some(hasDigit)) {
    return [];
  }
  if (key.length < (start === 0 ? MIN_PREFIX_LENGTH : MIN_PREFIX_LENGTH_AFTER_STREET)) {
    return [];
  }
  // The last token may be unfinished, so "st" begins "Stuart" as well as "Saint Augustine".
  const last = span[span.length - 1];
  const unexpandedKey = joinWords([...span.slice(0, -1), { ...last, word: last.folded }]);
  return unexpandedKey.length < MIN_PREFIX_LENGTH ? [] : [...new Set([key, unexpandedKey])];
}

/** Whether the span belongs to a street's name, as "Harbor" and "Dri" do in "4100 Harbor Dri". */
function isPartOfStreet(tokens: Token[], start: number, end: number): boolean {
  const next = tokens.at(end);
  // After a town, "CT" is Connecticut.
  const isBeforeStreetType =
    next !== undefined && !next.isAfterComma && isStreetType(next) && next.folded !== 'ct';
  const isStreetTypeItself =
    end - start === 1 && !isAfterBoundary(tokens, start) && isStreetTypePrefix(tokens[start]);
  return isBeforeStreetType || isStreetTypeItself;
}

/** Whether the span continues the word before it, as in "South Carolina" or "Whitstable beach". */
function isContinuation(index: PlaceIndex, tokens: Token[], start: number, end: number): boolean {
  if (isAfterBoundary(tokens, start)) {
    return false;
  }
  return (
    GENERIC_WORDS.has(joinWords(tokens.slice(start, end))) ||
    index.exclusiveKeys.has(joinWords(tokens.slice(start - 1, end)))
  );
}

function findSpanMatches(
  index: PlaceIndex,
  tokens: Token[],
  start: number,
  end: number,
): NameMatch[] {
  const key = joinWords(tokens.slice(start, end));
  const exactMatches = index.findByKey(key).map(place => ({ place, start, end, isPartial: false }));
  if (start > 0 && index.exclusiveKeys.has(key)) {
    // In "Nowhere, Florida" the last word is the state, not the town of Florida in Uruguay.
    const laterWords = `${joinWords(tokens.slice(end))} `;
    return exactMatches.filter(
      ({ place }) =>
        place.population >= MIN_NAMESAKE_POPULATION ||
        place.region.keys.some(regionKey => laterWords.startsWith(`${regionKey} `)),
    );
  }
  const partialMatches = listPrefixes(tokens, start, end)
    .flatMap(prefix => index.findByPrefix(prefix, MAX_PREFIX_MATCH_COUNT))
    .map(place => ({ place, start, end, isPartial: true }));
  return [...exactMatches, ...partialMatches];
}

/** Every reading of some of `tokens` as the name of a place. */
export function findNameMatches(index: PlaceIndex, tokens: Token[]): NameMatch[] {
  const matches: NameMatch[] = [];
  const firstStart = Math.max(0, tokens.length - MAX_SEARCHED_TOKEN_COUNT);
  for (let start = firstStart; start < tokens.length; start++) {
    const lastEnd = Math.min(tokens.length, start + MAX_NAME_TOKEN_COUNT);
    for (let end = start + 1; end <= lastEnd; end++) {
      if (!isPartOfStreet(tokens, start, end) && !isContinuation(index, tokens, start, end)) {
        matches.push(...findSpanMatches(index, tokens, start, end));
      }
    }
  }
  return matches;
}
