import type { AccountServices } from "@/services/account-services";
import { createGeo } from "@/services/geo";
import type { GeoServices } from "@/services/geo-services";
import type { CoreServices } from "@/services/services";

import { createSampleTownLocator } from "./locator";
import { createSampleTownMaps } from "./maps";

export function createGeoStandIns({ apiClient, isOnline }: CoreServices & AccountServices): GeoServices {
  return {
    geo: createGeo(apiClient),
    locator: createSampleTownLocator(isOnline),
    maps: createSampleTownMaps(),
  };
}
