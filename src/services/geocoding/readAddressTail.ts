import { computeDistanceKm } from '../../utils/geo';
import type { NameMatch } from './findNameMatches';
import type { Place } from './placeData';
import type { PlaceIndex } from './PlaceIndex';
import { hasDigit, isStreetType } from './streets';
import { createSearchKey, joinWords, type Token } from './tokenize';

const MAX_REGION_TOKEN_COUNT = 4;
const MAX_CITY_DISTANCE_KM = 40;
/** Words that may follow a place or a county without changing it. */
const FILLER_WORDS = new Set(
  'county co parish borough province shire state in near the beach strand pier island'.split(' '),
);
/** Three or more digits, or digits mixed with letters as in "CT6". */
const POSTCODE_PART = /^(\d{3,9}|(?=.*[a-z])[a-z\d]{2,7})$/;
const US_POSTCODE_PART = /^\d{1,9}$/;

/** What the tokens after a place's name turn out to be. */
export interface AddressTail {
  /** Tokens that name the place's county, state, country or city. */
  regionTokenCount: number;
  /** The last token is the unfinished start of such a name. */
  hasPartialRegion: boolean;
  unknownTokenCount: number;
  postcodeTokens: Token[];
  /** A nearby, larger place that was typed after this one, as in "La Jolla, San Diego". */
  city: Place | null;
}

/** The length of the longest run at the start of `tokens` whose key satisfies `isKnown`. */
function measurePhrase(tokens: Token[], isKnown: (key: string) => boolean): number {
  let length = Math.min(tokens.length, MAX_REGION_TOKEN_COUNT);
  while (length > 0 && !isKnown(joinWords(tokens.slice(0, length)))) {
    length -= 1;
  }
  return length;
}

function isPostcodePart(token: Token, place: Place, earlierParts: Token[]): boolean {
  if (place.region.countryCode === 'US') {
    return US_POSTCODE_PART.test(token.folded);
  }
  const isDutchSuffix =
    place.region.countryCode === 'NL' &&
    /^\d{4} [a-z]{2}$/.test(`${earlierParts.at(-1)?.folded} ${token.folded}`);
  return isDutchSuffix || (hasDigit(token) && POSTCODE_PART.test(token.folded));
}

function findCity(match: NameMatch, start: number, matches: NameMatch[]): NameMatch | undefined {
  const { place } = match;
  return matches
    .filter(
      other =>
        other.start === start &&
        !other.isPartial &&
        other.place.name !== place.name &&
        (place.kind === 'beach' || other.place.population >= place.population) &&
        computeDistanceKm(place, other.place) <= MAX_CITY_DISTANCE_KM,
    )
    .at(-1);
}

/** Reads the tokens after `match`. Returns null if they name a street, or another state or country. */
export function readAddressTail(
  index: PlaceIndex,
  tokens: Token[],
  match: NameMatch,
  matches: NameMatch[],
): AddressTail | null {
  const { place } = match;
  const keys = place.town ? [...place.region.keys, createSearchKey(place.town)] : place.region.keys;
  const tail: AddressTail = {
    regionTokenCount: 0,
    hasPartialRegion: false,
    unknownTokenCount: 0,
    postcodeTokens: [],
    city: null,
  };

  let position = match.end;
  while (position < tokens.length) {
    const rest = tokens.slice(position);
    const regionLength = measurePhrase(rest, key => keys.includes(key));
    const exclusiveLength = measurePhrase(rest, key => index.exclusiveKeys.has(key));
    const city = position === match.end && !match.isPartial && findCity(match, position, matches);
    const restKeys = [joinWords(rest), rest.map(token => token.folded).join(' ')];

    if (city && city.end - position > Math.max(regionLength, exclusiveLength)) {
      tail.city = city.place;
      tail.regionTokenCount += city.end - position;
      position = city.end;
    } else if (regionLength > 0 && regionLength >= exclusiveLength) {
      tail.regionTokenCount += regionLength;
      position += regionLength;
    } else if (keys.some(key => restKeys.some(restKey => key.startsWith(restKey)))) {
      // "GA" is more likely Georgia than the start of Gateshead.
      tail.hasPartialRegion = exclusiveLength === 0;
      position = tokens.length;
    } else if (isPostcodePart(rest[0], place, tail.postcodeTokens)) {
      tail.postcodeTokens.push(rest[0]);
      position += 1;
    } else if (FILLER_WORDS.has(rest[0].word) && (exclusiveLength === 0 || rest.length > 1)) {
      position += 1;
    } else if (exclusiveLength > 0 || isStreetType(rest[0])) {
      return null;
    } else {
      tail.unknownTokenCount += 1;
      position += 1;
    }
  }
  return tail;
}
