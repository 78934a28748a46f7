import type { Coordinates } from '../../models/Coordinates';
import { computeDistanceKm } from '../../utils/geo';
import { findNameMatches, hasClearStart, isAfterBoundary, type NameMatch } from './findNameMatches';
import { formatAddress, hasTrailingPostcode } from './formatAddress';
import type { AddressMatch } from './Geocoder';
import type { Place } from './placeData';
import type { PlaceIndex } from './PlaceIndex';
import { type AddressTail, readAddressTail } from './readAddressTail';
import { scoreReading } from './scoreReading';
import { formatStreet, hasDigit } from './streets';
import { joinWords, type Token, tokenize } from './tokenize';

export const MAX_SEARCH_LENGTH = 200;
const MAX_RESULT_COUNT = 8;
const MAX_ZIP_DISTANCE_KM = 40;
/** In a city this large, the centre of a ZIP code is nearer the address than the city's centre. */
const MIN_ZIP_CENTERED_POPULATION = 30_000;
const MIN_DISTINCT_DISTANCE_KM = 0.05;
/** Between the scores of a town's name alone and of a name with its state. */
const ZIP_CODE_ALONE_SCORE = 14;
/** Readings that score further than this below the best are dropped, whatever their prominence. */
const MAX_SCORE_SHORTFALL = 9;
/** Keeps Russell Gardens below Russell in the results for "Russell NY". */
const SHORTENED_NAME_PROMINENCE_FACTOR = 0.25;

/** That of a coastal town of about 50,000 people, or of a small one with a fossil beach. */
const MIN_UNSUPPORTED_PROMINENCE = 23;

interface Reading {
  textScore: number;
  prominence: number;
  hasZipCode: boolean;
  match: AddressMatch;
}

interface Query {
  text: string;
  tokens: Token[];
  zipCode: (Coordinates & { place: Place; tokenIndex: number; text: string }) | null;
}

/** Finds the last ZIP or ZIP+4 code in the text. */
function findTypedZipCode(index: PlaceIndex, tokens: Token[]): Query['zipCode'] {
  const tokenIndex = tokens.map(token => /^\d{5}(\d{4})?$/.test(token.folded)).lastIndexOf(true);
  const digits = tokens.slice(tokenIndex, tokenIndex + 2).map(token => token.folded);
  const [, code, extension] = /^(\d{5}) ?(\d{4}\b)?/.exec(digits.join(' ')) ?? [];
  const zipCode = tokenIndex === -1 ? null : index.findZipCode(Number(code));
  return zipCode && { ...zipCode, tokenIndex, text: extension ? `${code}-${extension}` : code };
}

/** The text before token `end`, without the place's own state or country if it ends in them. */
function readStreet({ text, tokens }: Query, end: number, place: Place): string {
  const regionStart = tokens
    .slice(0, end)
    .findIndex(
      (_, start) =>
        isAfterBoundary(tokens, start) &&
        place.region.keys.includes(joinWords(tokens.slice(start, end))),
    );
  return formatStreet(text.slice(0, tokens[regionStart === -1 ? end : regionStart].start));
}

function createMatch(place: Place, address: string, street: string, at: Coordinates): AddressMatch {
  const placeKind = place.kind === 'beach' ? 'beach' : 'town';
  const kind = /[^\d\s]{3}/.test(street) ? 'street' : placeKind;
  return { address, placeName: place.name, kind, lat: at.lat, lng: at.lng };
}

/**
 * Whether the name is more likely the end of an unknown name: "Bald Head Island" is not in the town
 * of Island, Kentucky. A boundary, a number or a region supports a name, and so does prominence.
 */
function isEndOfUnknownName(tokens: Token[], match: NameMatch, tail: AddressTail): boolean {
  return (
    !hasClearStart(tokens, match) &&
    !tokens.some(hasDigit) &&
    tail.regionTokenCount === 0 &&
    match.place.prominence < MIN_UNSUPPORTED_PROMINENCE
  );
}

function readNameMatch(
  index: PlaceIndex,
  query: Query,
  match: NameMatch,
  matches: NameMatch[],
): Reading | null {
  const { tokens, zipCode } = query;
  const { place, start, end, isPartial } = match;
  const tail = readAddressTail(index, tokens, match, matches);
  if (tail === null || isEndOfUnknownName(tokens, match, tail)) {
    return null;
  }
  const isInUs = place.region.countryCode === 'US';
  const hasTypedZipCode = isInUs && zipCode !== null && (zipCode.tokenIndex >= end || start === 1);
  const hasZipCode = hasTypedZipCode && computeDistanceKm(place, zipCode) <= MAX_ZIP_DISTANCE_KM;
  const street = hasZipCode && zipCode.tokenIndex < start ? '' : readStreet(query, start, place);
  // A bare number is a house number, whose street comes next, unless it can be a postcode.
  if (/^\d+[a-z]?$/i.test(street) && (hasTrailingPostcode(place) || street.length < 4)) {
    return null;
  }

  const typedPostcode = tail.postcodeTokens.map(token => token.folded.toUpperCase()).join(' ');
  const usPostcode = hasZipCode ? zipCode.text : '';
  const postcode = isInUs ? usPostcode : typedPostcode;
  const town = tail.city?.name ?? place.town;
  const typedZipCodeStatus = hasZipCode ? 'matching' : 'distant';
  const zipCodeStatus = hasTypedZipCode ? typedZipCodeStatus : 'none';
  const isShortened = isPartial && end < tokens.length;
  const isZipCentered = hasZipCode && place.population >= MIN_ZIP_CENTERED_POPULATION;
  const address = formatAddress(place, { street, town, postcode });
  return {
    textScore: scoreReading(index, tokens, { match, tail, street, postcode, zipCodeStatus }),
    prominence: place.prominence * (isShortened ? SHORTENED_NAME_PROMINENCE_FACTOR : 1),
    hasZipCode,
    match: createMatch(place, address, street, isZipCentered ? zipCode : place),
  };
}

/** Takes the town from the ZIP code, for text that names none that the data holds. */
function readZipCode(query: Query): Reading | null {
  const { tokens, zipCode } = query;
  if (zipCode === null) {
    return null;
  }
  const { place, tokenIndex } = zipCode;
  // Five digits before other words are a house number or another country's postcode.
  const laterKey = joinWords(tokens.slice(tokenIndex + 1)).replace(/^\d{1,4}\b ?/, '');
  if (!place.region.keys.some(key => key.startsWith(laterKey))) {
    return null;
  }
  const street = readStreet(query, tokenIndex, place);
  const address = formatAddress(place, { street, postcode: zipCode.text });
  return {
    textScore: ZIP_CODE_ALONE_SCORE,
    prominence: 0,
    hasZipCode: true,
    match: createMatch(place, address, street, place.kind === 'beach' ? place : zipCode),
  };
}

function rankReadings(readings: Reading[]): AddressMatch[] {
  const minScore = Math.max(...readings.map(({ textScore }) => textScore)) - MAX_SCORE_SHORTFALL;
  const sortedReadings = readings
    .filter(({ textScore }) => textScore > 0 && textScore >= minScore)
    .sort((a, b) => b.textScore + b.prominence - (a.textScore + a.prominence));
  const results: AddressMatch[] = [];
  for (const { match } of sortedReadings) {
    const isDuplicate = (result: AddressMatch): boolean =>
      result.address === match.address ||
      computeDistanceKm(result, match) < MIN_DISTINCT_DISTANCE_KM;
    if (results.length < MAX_RESULT_COUNT && !results.some(isDuplicate)) {
      results.push(match);
    }
  }
  return results;
}

/** Reads `typedText` as "[street] place [county, state, postcode, country]" in every way it can. */
export function searchPlaces(index: PlaceIndex, typedText: string): AddressMatch[] {
  const text = typedText.slice(0, MAX_SEARCH_LENGTH);
  const tokens = tokenize(text);
  const query = { text, tokens, zipCode: findTypedZipCode(index, tokens) };
  const matches = findNameMatches(index, tokens);
  const readings = matches.flatMap(match => readNameMatch(index, query, match, matches) ?? []);
  const hasTownForZipCode = readings.some(
    ({ hasZipCode, textScore }) => hasZipCode && textScore > ZIP_CODE_ALONE_SCORE,
  );
  const zipReading = hasTownForZipCode ? null : readZipCode(query);
  return rankReadings(zipReading ? [...readings, zipReading] : readings);
}
