import {
  capitalizeKey,
  encodeDegrees,
  encodePopulation,
  INDEX_WIDTH,
  MAX_PROMINENCE,
  PLACE_FIELD_WIDTHS,
  PLACE_KINDS,
  type PlaceData,
  RADIX,
  ZIP_FIELD_WIDTHS,
} from '../../../src/services/geocoding/placeData';
import { createSearchKey } from '../../../src/services/geocoding/tokenize';
import { encodeAscii, packRegions } from './packRegions';
import type { SelectedPlace, Selection } from './selectPlaces';

/** Prominence grows by 3 for ten times the population, so the coast is worth a factor of 1,000. */
const COASTAL_BONUS = 9;
const FOSSIL_TOWN_BONUS = 5;
const BEACH_PROMINENCE = 28;
/** GeoNames gives 0 where the population is unknown. */
const MIN_POPULATION = 200;

interface Row {
  key: string;
  name: string;
  place: SelectedPlace;
  isAlias: boolean;
}

function encodeFields(values: number[], widths: number[]): string {
  return values
    .map((value, index) => {
      const digits = value.toString(RADIX).padStart(widths[index], '0');
      if (!Number.isInteger(value) || value < 0 || digits.length > widths[index]) {
        throw new Error(`Value ${value} does not fit a field of width ${widths[index]}`);
      }
      return digits;
    })
    .join('');
}

const getSizeClass = (place: SelectedPlace): number =>
  encodePopulation(Math.max(MIN_POPULATION, place.population));

function computeProminence(place: SelectedPlace): number {
  if (place.kind === 'beach') {
    return BEACH_PROMINENCE;
  }
  const coastalBonus = place.kind === 'coastal' ? COASTAL_BONUS : 0;
  const fossilBonus = place.hasFossilBeach ? FOSSIL_TOWN_BONUS : 0;
  return Math.min(MAX_PROMINENCE, getSizeClass(place) + coastalBonus + fossilBonus);
}

function listRows(place: SelectedPlace): Row[] {
  const names = [place.name, ...place.aliases];
  const keys = names.map(createSearchKey);
  return keys
    .map((key, index) => ({
      key,
      // A town's alias is a name in its own right. A beach's alias can be a nickname or a misspelling.
      name: place.kind === 'beach' ? place.name : names[index],
      place,
      isAlias: index > 0,
    }))
    .filter(({ key }, index) => keys.indexOf(key) === index);
}

function encodeName({ key, name, place }: Row): string {
  const storedName = name === capitalizeKey(key) ? '' : name;
  return encodeAscii(place.town === '' ? storedName : `${storedName}|${place.town}`);
}

export function packPlaces(selection: Selection, regionNames: Map<string, string>): PlaceData {
  const rows = selection.places
    .flatMap(listRows)
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
  const placeIndexes = new Map(
    rows.flatMap(({ place, isAlias }, index) => (isAlias ? [] : [[place, index] as const])),
  );
  const regions = packRegions(
    rows.map(row => row.place),
    regionNames,
  );

  const records = rows.map(({ place }, index) => [
    encodeDegrees(place.lat),
    encodeDegrees(place.lng),
    regions.countyIndexes[index],
    PLACE_KINDS.indexOf(place.kind),
    getSizeClass(place),
  ]);
  const zipRecords = selection.zipCodes.map(({ code, place, lat, lng }) => [
    code,
    placeIndexes.get(place) as number,
    encodeDegrees(lat),
    encodeDegrees(lng),
  ]);
  return {
    keys: rows.map(row => row.key).join('\n'),
    names: rows.map(encodeName).join('\n'),
    prominences: rows.map(({ place }) => encodeFields([computeProminence(place)], [1])).join(''),
    records: records.map(values => encodeFields(values, PLACE_FIELD_WIDTHS)).join(''),
    latitudeOrder: [...placeIndexes]
      .sort(([first], [second]) => first.lat - second.lat)
      .map(([, index]) => encodeFields([index], [INDEX_WIDTH]))
      .join(''),
    zipCodes: zipRecords.map(values => encodeFields(values, ZIP_FIELD_WIDTHS)).join(''),
    ...regions.tables,
  };
}
