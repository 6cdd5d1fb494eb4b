export type GeoServices = object;
