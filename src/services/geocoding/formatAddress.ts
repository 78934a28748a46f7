import type { Place } from './placeData';

/** Countries that write the postcode last. The others write it before the town. */
const TRAILING_POSTCODE_COUNTRIES = new Set(['US', 'CA', 'AU', 'NZ', 'GB', 'IE', 'ZA', 'PR']);
const LEADING_POSTCODE_END = /(^|, |\d )(\d{4,5}|\d{4} ?[A-Z]{2}|\d{4}-\d{3})$/i;

export function hasTrailingPostcode(place: Place): boolean {
  return TRAILING_POSTCODE_COUNTRIES.has(place.region.countryCode);
}

function joinParts(parts: string[], separator: string): string {
  return parts.filter(part => part !== '').join(separator);
}

interface AddressParts {
  street?: string;
  /** The beach's town, or the city that the user typed after a suburb. */
  town?: string;
  postcode?: string;
}

/** "4100 Harbor Dr, Venice, FL 34285" or "Boulevard 1, 4506 JH Cadzand, Zeeland, Netherlands". */
export function formatAddress(
  place: Place,
  { street = '', town = '', postcode = '' }: AddressParts = {},
): string {
  const { areaName, countryName } = place.region;
  // "Brighton and Hove" adds nothing to "Brighton".
  const [firstAreaName] = areaName.split(/, | and /);
  const area = [place.name, town, countryName].includes(firstAreaName) ? '' : areaName;
  const country = countryName === place.name ? '' : countryName;
  if (hasTrailingPostcode(place)) {
    const locality = joinParts([street, place.name, town, area], ', ');
    return joinParts([joinParts([locality, postcode], ' '), country], ', ');
  }
  const lead = joinParts([street, postcode], ', ');
  const separator = postcode !== '' || LEADING_POSTCODE_END.test(lead) ? ' ' : ', ';
  return joinParts([joinParts([lead, place.name], separator), town, area, country], ', ');
}
