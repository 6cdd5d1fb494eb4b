import type { GeoCoordinates } from "@fondly/api-contract";
import type { ComponentType } from "react";

import type { PlaceFields } from "@/domain/place";

export interface Maps {
  /** A display-only map with one marker, which fills its parent. Null on a device that cannot draw one. */
  MapView: ComponentType<GeoCoordinates> | null;
  /** Shows `place` in the device's maps app. Rejects when there is none. */
  openPlace(place: PlaceFields): Promise<void>;
}
