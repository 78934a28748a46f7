import { hasClearStart, type NameMatch } from './findNameMatches';
import type { PlaceIndex } from './PlaceIndex';
import type { AddressTail } from './readAddressTail';
import { createSearchKey, joinWords, type Token } from './tokenize';

/** How well a reading explains the text, in the units of a place's prominence. */
const SCORES = {
  nameToken: 12,
  regionToken: 12,
  /** In Britain a neighbouring county also counts as the region, so the place's own scores more. */
  ownCounty: 10,
  partialRegion: 5,
  unfinishedName: -6,
  /** "Midland PA" is in Pennsylvania, not the start of Midland Park. */
  stateAsName: -4,
  shortenedName: -9,
  /** After a street, "Venice" means the town, not Venice Beach or Venice Gardens. */
  lengthenedTown: -4,
  unknownToken: -10,
  commaInName: -30,
  noBoundary: -8,
  foreignPostcode: 4,
  distinctivePostcode: 10,
  matchingZipCode: 14,
  distantZipCode: -6,
};

/** Postcodes whose shape tells the country. */
const DISTINCTIVE_POSTCODES: Partial<Record<string, RegExp>> = {
  GB: /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}$/i,
  CA: /\b[a-z]\d[a-z] ?\d[a-z]\d$/i,
  NL: /\b\d{4} ?[a-z]{2}$/i,
};

/** A name match with the text around it. */
interface ParsedAddress {
  match: NameMatch;
  tail: AddressTail;
  street: string;
  postcode: string;
  /** Whether a US ZIP code was typed, and how near the place it is. */
  zipCodeStatus: 'none' | 'matching' | 'distant';
}

export function scoreReading(index: PlaceIndex, tokens: Token[], parsed: ParsedAddress): number {
  const { match, tail, street, postcode, zipCodeStatus } = parsed;
  const { place, start, end, isPartial } = match;
  const { areaName, countryCode } = place.region;
  const isUnfinished = isPartial && end === tokens.length;
  const isShortened = isPartial && !isUnfinished;
  const hasOwnCounty =
    countryCode === 'GB' && joinWords(tokens.slice(end)).includes(createSearchKey(areaName));

  const counts: Record<keyof typeof SCORES, number | boolean> = {
    nameToken: end - start,
    regionToken: tail.regionTokenCount,
    ownCounty: hasOwnCounty && tail.regionTokenCount > 0,
    partialRegion: tail.hasPartialRegion,
    unfinishedName: isUnfinished,
    stateAsName: isUnfinished && end - start > 1 && index.exclusiveKeys.has(tokens[end - 1].word),
    shortenedName: isShortened,
    lengthenedTown: street !== '' && (isShortened || (isUnfinished && place.town !== '')),
    unknownToken: tail.unknownTokenCount,
    commaInName: tokens.slice(start + 1, end).some(token => token.isAfterComma),
    noBoundary: !hasClearStart(tokens, match),
    foreignPostcode: countryCode !== 'US' && postcode !== '',
    distinctivePostcode: DISTINCTIVE_POSTCODES[countryCode]?.test(postcode || street) ?? false,
    matchingZipCode: zipCodeStatus === 'matching',
    distantZipCode: zipCodeStatus === 'distant',
  };
  const rules = Object.keys(SCORES) as (keyof typeof SCORES)[];
  return rules.reduce((sum, rule) => sum + SCORES[rule] * Number(counts[rule]), 0);
}
