import type { GeoServices } from "@/services/geo-services";
import type { CoreServices } from "@/services/services";

export function createGeoFakes(_core: CoreServices): GeoServices {
  return {};
}
