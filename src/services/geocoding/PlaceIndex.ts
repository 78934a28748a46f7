import type { Coordinates } from '../../models/Coordinates';
import {
  capitalizeKey,
  COORDINATE_WIDTH,
  decodeDegrees,
  decodePopulation,
  encodeDegrees,
  INDEX_WIDTH,
  MAX_PROMINENCE,
  type Place,
  PLACE_FIELD_WIDTHS,
  PLACE_KINDS,
  type PlaceData,
  RADIX,
  type Region,
  ZIP_FIELD_WIDTHS,
} from './placeData';

const sumWidths = (widths: number[]): number => widths.reduce((sum, width) => sum + width);

const PLACE_WIDTH = sumWidths(PLACE_FIELD_WIDTHS);
const ZIP_WIDTH = sumWidths(ZIP_FIELD_WIDTHS);
/** The characters of a search key sort within these two. */
const MIN_KEY_CHARACTER = ' ';
const MAX_KEY_CHARACTER = '~';

interface ZipCode extends Coordinates {
  place: Place;
}

function readNumber(table: string, offset: number, width: number): number {
  return parseInt(table.slice(offset, offset + width), RADIX);
}

function readFields(table: string, offset: number, widths: number[]): number[] {
  let fieldEnd = offset;
  return widths.map(width => {
    fieldEnd += width;
    return readNumber(table, fieldEnd - width, width);
  });
}

/** The first index below `count` for which `isReached` holds, or `count`. */
function findLowerBound(count: number, isReached: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    // The Hermes optimiser miscompiles a bisection that assigns its bounds in an if/else.
    const isAtOrAfter = isReached(middle);
    high = isAtOrAfter ? middle : high;
    low = isAtOrAfter ? low : middle + 1;
  }
  return low;
}

/** Looks places up in the packed tables, and decodes only those that it returns. */
export class PlaceIndex {
  readonly exclusiveKeys: ReadonlySet<string>;
  private readonly keys: string[];
  private readonly names: string[];
  private readonly counties: string[];

  constructor(private readonly data: PlaceData) {
    this.exclusiveKeys = new Set(data.exclusiveKeys);
    this.keys = data.keys.split('\n');
    this.names = data.names.split('\n');
    this.counties = data.counties.split('\n');
  }

  findByKey(key: string): Place[] {
    const places: Place[] = [];
    for (let index = this.findKeyIndex(key); this.keys[index] === key; index++) {
      places.push(this.readPlace(index));
    }
    return places;
  }

  /** The `maxCount` most prominent places whose key is longer than `prefix` and starts with it. */
  findByPrefix(prefix: string, maxCount: number): Place[] {
    const start = this.findKeyIndex(prefix + MIN_KEY_CHARACTER);
    const digits = this.data.prominences.slice(
      start,
      this.findKeyIndex(prefix + MAX_KEY_CHARACTER),
    );
    const places: Place[] = [];
    for (let prominence = MAX_PROMINENCE; prominence >= 0; prominence--) {
      const digit = prominence.toString(RADIX);
      let offset = digits.indexOf(digit);
      while (offset !== -1 && places.length < maxCount) {
        places.push(this.readPlace(start + offset));
        offset = digits.indexOf(digit, offset + 1);
      }
    }
    return places;
  }

  findInBounds(southWest: Coordinates, northEast: Coordinates): Place[] {
    const { latitudeOrder, records } = this.data;
    const getPlaceIndex = (rank: number): number =>
      readNumber(latitudeOrder, rank * INDEX_WIDTH, INDEX_WIDTH);
    const findRank = (lat: number): number =>
      findLowerBound(
        latitudeOrder.length / INDEX_WIDTH,
        rank =>
          readNumber(records, getPlaceIndex(rank) * PLACE_WIDTH, COORDINATE_WIDTH) >=
          encodeDegrees(lat),
      );

    const places: Place[] = [];
    const endRank = findRank(northEast.lat);
    for (let rank = findRank(southWest.lat); rank < endRank; rank++) {
      const index = getPlaceIndex(rank);
      const lngOffset = index * PLACE_WIDTH + COORDINATE_WIDTH;
      const lng = decodeDegrees(readNumber(records, lngOffset, COORDINATE_WIDTH));
      // The modulo lets the bounds span the antimeridian.
      if ((lng - southWest.lng + 720) % 360 <= northEast.lng - southWest.lng) {
        places.push(this.readPlace(index));
      }
    }
    return places;
  }

  findZipCode(code: number): ZipCode | null {
    const { zipCodes } = this.data;
    const readRow = (row: number): number[] =>
      readFields(zipCodes, row * ZIP_WIDTH, ZIP_FIELD_WIDTHS);
    const [foundCode, placeIndex, lat, lng] = readRow(
      findLowerBound(zipCodes.length / ZIP_WIDTH, row => readRow(row)[0] >= code),
    );
    return foundCode === code
      ? { place: this.readPlace(placeIndex), lat: decodeDegrees(lat), lng: decodeDegrees(lng) }
      : null;
  }

  private findKeyIndex(key: string): number {
    return findLowerBound(this.keys.length, index => this.keys[index] >= key);
  }

  private readPlace(index: number): Place {
    const [lat, lng, countyIndex, kindIndex, sizeClass] = readFields(
      this.data.records,
      index * PLACE_WIDTH,
      PLACE_FIELD_WIDTHS,
    );
    const [name, town = ''] = decodeURIComponent(this.names[index]).split('|');
    return {
      name: name || capitalizeKey(this.keys[index]),
      town,
      lat: decodeDegrees(lat),
      lng: decodeDegrees(lng),
      kind: PLACE_KINDS[kindIndex],
      population: decodePopulation(sizeClass),
      prominence: readNumber(this.data.prominences, index, 1),
      region: this.readRegion(countyIndex),
    };
  }

  private readRegion(countyIndex: number): Region {
    const [stateIndex, countyName, ...countyKeys] = decodeURIComponent(
      this.counties[countyIndex],
    ).split('|');
    const state = this.data.states[Number(stateIndex)];
    const country = this.data.countries[state.countryCode];
    return {
      countryCode: state.countryCode,
      areaName: countyName || state.name,
      countryName: country.name,
      keys: [...state.keys, ...country.keys, ...countyKeys],
    };
  }
}
