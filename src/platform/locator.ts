import {
  Accuracy,
  geocodeAsync,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  type LocationGeocodedAddress,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from "expo-location";
import { Platform } from "react-native";

import { formatCoordinates } from "@/domain/address";
import { type LocatedAddress, type Locator, LocatorError } from "@/services/locator";
import { runSystemDialog } from "@/services/system-dialog";

async function requirePermission(): Promise<void> {
  const { granted } = await runSystemDialog(requestForegroundPermissionsAsync);
  if (!granted) throw new LocatorError("permission-denied");
}

/** Only Android formats an address. On iOS, `name` is the street with its number in local order, or a landmark. */
function formatAddress({ formattedAddress, name, city, postalCode }: LocationGeocodedAddress): string {
  return formattedAddress ?? [...new Set([name, city, postalCode])].filter(Boolean).join(", ");
}

async function describePosition({
  latitude,
  longitude,
}: {
  latitude: number;
  longitude: number;
}): Promise<LocatedAddress> {
  const coordinates = { lat: latitude, lng: longitude };
  // Reverse geocoding needs a connection, and the position is useful without its result.
  const [address] = await reverseGeocodeAsync({ latitude, longitude }).catch(() => []);
  return { ...coordinates, address: (address && formatAddress(address)) || formatCoordinates(coordinates) };
}

export const locator: Locator = {
  async findAddress(text) {
    // expo-location refuses to geocode on Android without the location permission.
    if (Platform.OS === "android") await requirePermission();
    const [position] = await geocodeAsync(text);
    if (!position) throw new LocatorError("not-found");
    return describePosition(position);
  },

  async findCurrentAddress() {
    if (!(await hasServicesEnabledAsync())) throw new LocatorError("location-disabled");
    await requirePermission();
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return describePosition(coords);
  },
};
