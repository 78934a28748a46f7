import type { PlaceData } from '../../../src/services/geocoding/placeData';
import { createSearchKey } from '../../../src/services/geocoding/tokenize';
import { computeDistanceKm } from '../../../src/utils/geo';
import type { SourcePlace } from './readSources';

/** Postal abbreviations by GeoNames code. In the US the code itself is the abbreviation. */
const STATE_ABBREVIATIONS: Record<string, string> = {
  'AU.01': 'ACT',
  'AU.02': 'NSW',
  'AU.03': 'NT',
  'AU.04': 'QLD',
  'AU.05': 'SA',
  'AU.06': 'TAS',
  'AU.07': 'VIC',
  'AU.08': 'WA',
  'CA.01': 'AB',
  'CA.02': 'BC',
  'CA.03': 'MB',
  'CA.04': 'NB',
  'CA.05': 'NL',
  'CA.07': 'NS',
  'CA.08': 'ON',
  'CA.09': 'PE',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.13': 'NT',
  'CA.14': 'NU',
};

/** Names in common use that neither GeoNames nor Intl.DisplayNames gives. */
const EXTRA_NAMES: Record<string, string[]> = {
  US: ['USA', 'United States of America', 'America'],
  GB: ['UK', 'Great Britain', 'Britain'],
  NL: ['Holland'],
  AU: ['Aus'],
  'US.FL': ['Fla'],
  'CA.09': ['PEI'],
  'NL.06': ['Noord-Brabant', 'NB'],
  'NL.07': ['Noord-Holland', 'NH'],
  'NL.11': ['Zuid-Holland', 'ZH'],
};

/** The last part of an address, where it is not the country's English name. */
const COUNTRY_LABELS: Record<string, string> = { US: '', GB: 'UK' };
/** Addresses there can name a county. In Britain and Ireland it is shown instead of the state. */
const COUNTY_COUNTRIES = new Set(['US', 'GB', 'IE', 'FR']);
const SHOWN_COUNTY_COUNTRIES = new Set(['GB', 'IE']);
/** A state of one of these countries, when typed, rules out places in other states. */
const EXCLUSIVE_STATE_COUNTRIES = new Set(['US', 'CA', 'AU', 'GB']);

const MAX_NEIGHBOUR_DISTANCE_KM = 10;

const TITLE_PREFIX =
  /^((Royal |Metropolitan |City and )?(Borough|City|County|State|Province) of|County|Sir) /;
const TITLE_SUFFIX = / (County Borough|County|Parish|Borough|Council|Region|District|Province)$/i;

const stripTitle = (name = ''): string => name.replace(TITLE_PREFIX, '').replace(TITLE_SUFFIX, '');
const createKeys = (names: string[]): string[] =>
  [...new Set(names.map(createSearchKey))].filter(key => key !== '');

function getCountryName(countryCode: string, language: string): string {
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) as string;
}

function packCountry(
  code: string,
  regionNames: Map<string, string>,
): PlaceData['countries'][string] {
  const englishName = getCountryName(code, 'en');
  const localName = getCountryName(code, new Intl.Locale(`und-${code}`).maximize().language);
  // "CA" is California, not Canada.
  const codes = regionNames.has(`US.${code}`) ? [] : [code];
  return {
    name: COUNTRY_LABELS[code] ?? englishName,
    keys: createKeys([englishName, localName, ...codes, ...(EXTRA_NAMES[code] ?? [])]),
  };
}

function packState(code: string, regionNames: Map<string, string>): PlaceData['states'][number] {
  const [countryCode, localCode] = code.split('.');
  const name = stripTitle(regionNames.get(code));
  const abbreviation = (countryCode === 'US' ? localCode : STATE_ABBREVIATIONS[code]) ?? '';
  return {
    countryCode,
    name: abbreviation || name,
    keys: createKeys([name, abbreviation, ...(EXTRA_NAMES[code] ?? [])]),
  };
}

interface PackedRegions {
  tables: Pick<PlaceData, 'counties' | 'states' | 'countries' | 'exclusiveKeys'>;
  /** The line of `tables.counties` for each of the given places, in their order. */
  countyIndexes: number[];
}

/**
 * The codes of the counties around each British county, itself included. British addresses name
 * the traditional county, as in "Bournemouth, Dorset", which GeoNames lists as a neighbour.
 */
function findNeighbouringCounties(places: SourcePlace[]): Map<string, string[]> {
  const britishPlaces = places.filter(place => place.regionCode.startsWith('GB'));
  const neighbours = new Map<string, string[]>();
  for (const place of britishPlaces) {
    const nearbyCodes = britishPlaces
      .filter(other => computeDistanceKm(place, other) <= MAX_NEIGHBOUR_DISTANCE_KM)
      .map(other => other.regionCode);
    const knownCodes = neighbours.get(place.regionCode) ?? [];
    neighbours.set(place.regionCode, [...new Set([...knownCodes, ...nearbyCodes])]);
  }
  return neighbours;
}

export function packRegions(
  places: SourcePlace[],
  regionNames: Map<string, string>,
): PackedRegions {
  const regionCodes = places.map(place => place.regionCode);
  const getStateCode = (regionCode: string): string => regionCode.split('.', 2).join('.');
  const stateCodes = [...new Set(regionCodes.map(getStateCode))].sort();
  const stateIndexes = new Map(stateCodes.map((code, index) => [code, index]));
  const states = stateCodes.map(code => packState(code, regionNames));
  const countryCodes = [...new Set(states.map(state => state.countryCode))];
  const countries = Object.fromEntries(
    countryCodes.map(code => [code, packCountry(code, regionNames)]),
  );

  const getCountyName = (regionCode: string): string => stripTitle(regionNames.get(regionCode));
  const neighbours = findNeighbouringCounties(places);
  const countyLines = regionCodes.map(regionCode => {
    const countryCode = regionCode.slice(0, 2);
    const shownName = SHOWN_COUNTY_COUNTRIES.has(countryCode) ? getCountyName(regionCode) : '';
    const countyCodes = COUNTY_COUNTRIES.has(countryCode)
      ? (neighbours.get(regionCode) ?? [regionCode])
      : [];
    const keys = createKeys(countyCodes.map(getCountyName));
    return [stateIndexes.get(getStateCode(regionCode)), shownName, ...keys].join('|');
  });
  const uniqueLines = [...new Set(countyLines)].sort();
  const lineIndexes = new Map(uniqueLines.map((line, index) => [line, index]));

  const exclusiveKeys = [
    ...states
      .filter(state => EXCLUSIVE_STATE_COUNTRIES.has(state.countryCode))
      .flatMap(state => state.keys),
    ...createKeys(
      countryCodes.flatMap(code => [getCountryName(code, 'en'), ...(EXTRA_NAMES[code] ?? [])]),
    ),
  ];
  return {
    tables: {
      counties: uniqueLines.map(encodeAscii).join('\n'),
      states,
      countries,
      exclusiveKeys: [...new Set(exclusiveKeys)].sort(),
    },
    countyIndexes: countyLines.map(line => lineIndexes.get(line) as number),
  };
}

/** Percent-encodes only what is not printable ASCII. `decodeURIComponent` reverses it. */
export function encodeAscii(text: string): string {
  return text.replace(/[^ -~]+|%/g, encodeURIComponent);
}
