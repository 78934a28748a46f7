export type CollectionServices = object;
