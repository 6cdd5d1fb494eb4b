import type { AccountServices } from "@/services/account-services";
import { createGeo } from "@/services/geo";
import type { GeoServices } from "@/services/geo-services";
import type { CoreServices } from "@/services/services";

import { locator } from "./locator";
import { createMaps } from "./maps";

export function createGeoAdapters({ apiClient, device }: CoreServices & AccountServices): GeoServices {
  return { geo: createGeo(apiClient), locator, maps: createMaps(device) };
}
