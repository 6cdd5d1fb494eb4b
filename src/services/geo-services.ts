import type { Geo } from "./geo";
import type { Locator } from "./locator";
import type { Maps } from "./maps";

export interface GeoServices {
  geo: Geo;
  locator: Locator;
  maps: Maps;
}
