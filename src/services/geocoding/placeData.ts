/** The format of assets/places/places.json, shared by its builder and its reader. */
import type { Coordinates } from '../../models/Coordinates';

export const PLACE_KINDS = ['inland', 'coastal', 'beach'] as const;

export interface Place extends Coordinates {
  name: string;
  /** The town that a listed beach belongs to, or an empty string. */
  town: string;
  kind: (typeof PLACE_KINDS)[number];
  /** Rounded to a third of a power of ten. */
  population: number;
  /** From 0 to MAX_PROMINENCE. It orders places that match the text equally well. */
  prominence: number;
  region: Region;
}

export interface Region {
  countryCode: string;
  /** Shown after the place: "FL", "Kent" or "Zeeland". */
  areaName: string;
  /** Shown last. It is empty for the United States. */
  countryName: string;
  /** Search keys of the county, the state and the country, with their abbreviations. */
  keys: string[];
}

/**
 * Tables are long ASCII strings, which load much faster than arrays and which Hermes stores in one
 * byte a character. Numbers are fixed-width base 36. Places are in the order of their keys.
 */
export interface PlaceData {
  /** One search key a line. */
  keys: string;
  /** One URI-encoded "name" or "name|town" a line; empty where the capitalised key is the name. */
  names: string;
  /** One digit a place, apart from the records so that a range can be ranked without decoding. */
  prominences: string;
  /** PLACE_FIELD_WIDTHS for each place. */
  records: string;
  /** Indexes of places from south to north, without aliases. */
  latitudeOrder: string;
  /** ZIP_FIELD_WIDTHS for each US ZIP code, in ascending order. */
  zipCodes: string;
  /** One URI-encoded "stateIndex|shown name|key|key…" a line. */
  counties: string;
  states: { countryCode: string; name: string; keys: string[] }[];
  countries: Record<string, { name: string; keys: string[] }>;
  /** Search keys of countries and of well-known states, which rule out places elsewhere. */
  exclusiveKeys: string[];
}

export const RADIX = 36;
export const MAX_PROMINENCE = RADIX - 1;
export const INDEX_WIDTH = 4;
export const COORDINATE_WIDTH = 4;
/** Latitude, longitude, county index, kind and size class. */
export const PLACE_FIELD_WIDTHS = [COORDINATE_WIDTH, COORDINATE_WIDTH, 3, 1, 1];
/** ZIP code, place index, latitude and longitude. */
export const ZIP_FIELD_WIDTHS = [4, INDEX_WIDTH, COORDINATE_WIDTH, COORDINATE_WIDTH];

const STEPS_PER_DEGREE = 1000;
const SIZE_CLASSES_PER_DECADE = 3;

export const encodeDegrees = (degrees: number): number =>
  Math.round((degrees + 180) * STEPS_PER_DEGREE);

export const decodeDegrees = (steps: number): number =>
  (steps - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

export const encodePopulation = (population: number): number =>
  Math.round(SIZE_CLASSES_PER_DECADE * Math.log10(Math.max(1, population)));

export const decodePopulation = (sizeClass: number): number =>
  10 ** (sizeClass / SIZE_CLASSES_PER_DECADE);

export function capitalizeKey(key: string): string {
  return key.replace(/\b[a-z]/g, letter => letter.toUpperCase());
}
