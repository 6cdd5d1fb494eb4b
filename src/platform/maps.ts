import Constants from "expo-constants";
import { Platform } from "react-native";

import { getCoordinates } from "@/domain/address";
import type { PlaceFields } from "@/domain/place";
import type { Device } from "@/services/device";
import type { Maps } from "@/services/maps";

import { MarkerMap } from "./MarkerMap";

/**
 * A named place opens as a marker at its coordinates. An address opens as a search around them, because they can be
 * those of its street or its town.
 */
function createMapsUrl(place: PlaceFields): string {
  const coordinates = getCoordinates(place);
  const position = coordinates && `${coordinates.lat.toFixed(6)},${coordinates.lng.toFixed(6)}`;

  if (position && !place.address.startsWith(place.name)) {
    // A geo URI ends the label at a parenthesis.
    const label = encodeURIComponent(place.name.replace(/[()]/g, ""));
    return Platform.OS === "ios"
      ? `https://maps.apple.com/?q=${label}&ll=${position}`
      : `geo:0,0?q=${position}(${label})`;
  }

  const query = encodeURIComponent(place.address || place.name);
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?q=${query}${position ? `&sll=${position}` : ""}`
    : `geo:${position ?? "0,0"}?q=${query}`;
}

export function createMaps(device: Pick<Device, "openUrl">): Maps {
  // Google's map crashes the app when it mounts without an API key. Apple's needs none.
  const canDrawMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return {
    MapView: canDrawMap ? MarkerMap : null,
    openPlace: (place) => device.openUrl(createMapsUrl(place)),
  };
}
