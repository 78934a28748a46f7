import type { Coordinates } from '../../../src/models/Coordinates';
import type { Place } from '../../../src/services/geocoding/placeData';
import { createSearchKey } from '../../../src/services/geocoding/tokenize';
import { computeDistanceKm } from '../../../src/utils/geo';
import { createCoastDistanceMeasure } from './coastline';
import type { SourceBeach, SourcePlace, SourceTown, SourceZipCode } from './readSources';

const MAX_COASTAL_DISTANCE_KM = 25;
const MAX_SHORE_DISTANCE_KM = 8;
const MIN_COASTAL_POPULATION = 5000;
const MIN_INLAND_POPULATION = 75_000;
const MIN_ALIASED_POPULATION = 30_000;
/** Countries with many tooth hunters keep every town. */
const COMPLETE_COUNTRIES = new Set(['US', 'GB', 'IE', 'NL', 'BE', 'AU', 'NZ', 'CA', 'ZA']);
/** Two rows with one name within this distance are the same town. */
const MAX_SAME_TOWN_DISTANCE_KM = 40;
/** Ranks a town that only the ZIP code list has. */
const POPULATION_PER_ZIP_CODE = 500;

/** Local names of large European cities that `findLocalNames` cannot derive from the county. */
const LOCAL_NAMES = new Set(
  `Athina Bruxelles Dunkerque Genève Göteborg København Lisboa München Oostende Praha Warszawa
  Wien`.split(/\s+/),
);

export interface SelectedPlace extends SourcePlace, Pick<Place, 'kind' | 'town'> {
  /** Other names under which it is found. */
  aliases: string[];
  hasFossilBeach: boolean;
}

export interface Selection {
  places: SelectedPlace[];
  zipCodes: (SourceZipCode & { place: SelectedPlace })[];
}

function findNearest<Item extends Coordinates>(items: Item[], to: Coordinates): Item {
  return items.reduce((nearest, item) =>
    computeDistanceKm(item, to) < computeDistanceKm(nearest, to) ? item : nearest,
  );
}

/**
 * GeoNames has English names for some cities, and its alternate names carry no language. The local
 * name is the alternate that the county's name ends in: "Den Haag" in "Gemeente Den Haag".
 * Irish towns are listed in either of two languages, so they keep every alternate.
 */
function findLocalNames(town: SourceTown, countyName = ''): string[] {
  const latinNames = town.alternateNames.filter(name => /^[A-Z]\p{Ll}/u.test(name));
  if (town.regionCode.startsWith('IE')) {
    return latinNames;
  }
  const countyKey = ` ${createSearchKey(countyName)}`;
  return town.population < MIN_ALIASED_POPULATION
    ? []
    : latinNames.filter(
        name => LOCAL_NAMES.has(name) || countyKey.endsWith(` ${createSearchKey(name)}`),
      );
}

/** Merges the three lists into one without duplicates, and drops small inland towns. */
export function selectPlaces(
  towns: SourceTown[],
  zipCodes: SourceZipCode[],
  beaches: SourceBeach[],
  regionNames: Map<string, string>,
): Selection {
  const measureCoastDistanceKm = createCoastDistanceMeasure();
  const placesByKey = new Map<string, SelectedPlace[]>();

  function addPlace(source: SourcePlace, coastDistanceKm: number): SelectedPlace {
    const kind = coastDistanceKm <= MAX_COASTAL_DISTANCE_KM ? 'coastal' : 'inland';
    const place: SelectedPlace = { ...source, kind, town: '', aliases: [], hasFossilBeach: false };
    const key = createSearchKey(source.name);
    placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
    return place;
  }

  function findPlace(name: string, region: string, near: Coordinates): SelectedPlace | undefined {
    const namesakes = (placesByKey.get(createSearchKey(name)) ?? []).filter(
      place =>
        place.regionCode.startsWith(region) &&
        computeDistanceKm(place, near) <= MAX_SAME_TOWN_DISTANCE_KM,
    );
    return namesakes.length === 0 ? undefined : findNearest(namesakes, near);
  }

  for (const town of towns) {
    const coastDistanceKm = measureCoastDistanceKm(town);
    const isSelected =
      COMPLETE_COUNTRIES.has(town.regionCode.slice(0, 2)) ||
      coastDistanceKm <= MAX_SHORE_DISTANCE_KM ||
      town.population >=
        (coastDistanceKm <= MAX_COASTAL_DISTANCE_KM
          ? MIN_COASTAL_POPULATION
          : MIN_INLAND_POPULATION);
    if (isSelected && createSearchKey(town.name) !== '') {
      const place = addPlace(town, coastDistanceKm);
      place.aliases = findLocalNames(town, regionNames.get(town.regionCode));
    }
  }

  const zipOnlyPlaces = new Set<SelectedPlace>();
  const zipCodesWithPlaces = zipCodes.map(zipCode => {
    const { townName: name, regionCode } = zipCode;
    const state = regionCode.slice(0, 'US.FL'.length);
    let place = findPlace(name, state, zipCode) ?? findPlace(`${name} City`, state, zipCode);
    if (place === undefined) {
      place = addPlace({ ...zipCode, name, population: 0 }, measureCoastDistanceKm(zipCode));
      zipOnlyPlaces.add(place);
    }
    place.population += zipOnlyPlaces.has(place) ? POPULATION_PER_ZIP_CODE : 0;
    // The post office's name for New York City is "New York".
    place.aliases.push(name);
    return { ...zipCode, place };
  });

  for (const beach of beaches) {
    const regionTowns = towns.filter(town => town.regionCode.startsWith(beach.region));
    const { regionCode } = findNearest(regionTowns, beach);
    const place =
      findPlace(beach.name, beach.region, beach) ??
      addPlace({ ...beach, regionCode, population: 0 }, 0);
    const { name, town, lat, lng, aliases } = beach;
    Object.assign(place, { name, town, lat, lng, aliases, kind: 'beach' });
    const hostTown = findPlace(town, beach.region, beach);
    if (hostTown) {
      hostTown.hasFossilBeach = true;
    } else if (town !== '') {
      // The sources lack the town, so its name finds the beach.
      place.aliases.push(town);
    }
  }

  return { places: [...placesByKey.values()].flat(), zipCodes: zipCodesWithPlaces };
}
