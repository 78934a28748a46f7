import * as v from 'valibot';

export const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}
