import { createFakeGeo } from "./geo";
import { createFakeLocator } from "./locator";
import { createFakeMaps } from "./maps";

export function createGeoFakes() {
  return { geo: createFakeGeo(), locator: createFakeLocator(), maps: createFakeMaps() };
}
