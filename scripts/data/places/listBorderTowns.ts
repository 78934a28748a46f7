import lookUpTimeZone from '@photostructure/tz-lookup';
import { BORDER_TOWN_RADIUS_KM, type BorderTownRow } from '../../../src/services/tides/borderTowns';
import { computeDistanceKm } from '../../../src/utils/geo';
import { createCoastDistanceMeasure } from './coastline';
import type { SourceTown } from './readSources';

const MAX_COAST_DISTANCE_KM = 15;
/** Elsewhere, GeoNames is often out of date about the borders between one country's zones. */
const RELIABLE_COUNTRIES = new Set(['US', 'CA', 'AU']);
/** One date in each half of the year, so that daylight saving counts. */
const SAMPLE_DATES = [new Date('2027-01-15T12:00Z'), new Date('2027-07-15T12:00Z')];

const getCountryCode = (town: SourceTown): string => town.regionCode.slice(0, 2);

function hasSameClock(firstZone: string, secondZone: string): boolean {
  const formatDates = (timeZone: string): string =>
    SAMPLE_DATES.map(date => date.toLocaleString('en-US', { timeZone })).join();
  return firstZone === secondZone || formatDates(firstZone) === formatDates(secondZone);
}

function needsCorrection(town: SourceTown, towns: SourceTown[]): boolean {
  const lookedUpZone = lookUpTimeZone(town.lat, town.lng);
  if (hasSameClock(lookedUpZone, town.timeZone)) {
    return false;
  }
  const countryCode = getCountryCode(town);
  const zoneCountryCodes = towns
    .filter(other => other.timeZone === lookedUpZone)
    .map(getCountryCode);
  const isForeignZone = zoneCountryCodes.length > 0 && !zoneCountryCodes.includes(countryCode);
  return isForeignZone || RELIABLE_COUNTRIES.has(countryCode);
}

/** The coastal towns where tz-lookup gives the wrong clock, and their neighbours across the border. */
export function listBorderTowns(towns: SourceTown[]): BorderTownRow[] {
  const measureCoastDistanceKm = createCoastDistanceMeasure();
  const correctedTowns = towns.filter(
    town => needsCorrection(town, towns) && measureCoastDistanceKm(town) <= MAX_COAST_DISTANCE_KM,
  );
  const neighbours = towns.filter(
    town =>
      !correctedTowns.includes(town) &&
      correctedTowns.some(
        corrected =>
          computeDistanceKm(corrected, town) <= 2 * BORDER_TOWN_RADIUS_KM &&
          !hasSameClock(corrected.timeZone, town.timeZone),
      ),
  );
  const createRow = ({ lat, lng }: SourceTown, timeZone: string | null): BorderTownRow => [
    Number(lat.toFixed(3)),
    Number(lng.toFixed(3)),
    timeZone,
  ];
  return [
    ...correctedTowns.map(town => createRow(town, town.timeZone)),
    ...neighbours.map(town => createRow(town, null)),
  ];
}
