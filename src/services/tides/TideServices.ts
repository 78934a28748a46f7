export type TideServices = object;
