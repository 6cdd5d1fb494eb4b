import type { GeoServices } from "@/services/geo-services";
import type { CoreServices } from "@/services/services";

export function createGeoStandIns(_core: CoreServices): GeoServices {
  return {};
}
