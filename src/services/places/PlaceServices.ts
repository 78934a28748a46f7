export type PlaceServices = object;
