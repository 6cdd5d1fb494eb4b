import { render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { ColorSchemeContext } from "@/theme/theme-context";

import { createMaps } from "./maps";
import { MarkerMap } from "./MarkerMap";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));

const IS_IOS = Platform.OS === "ios";
const COORDINATES = { lat: 41.25, lng: -77.75 };

it.each([
  [true, MarkerMap],
  [false, IS_IOS ? MarkerMap : null],
])("provides a map on Android only with a key (hasAndroidMapsKey: %s)", (hasAndroidMapsKey, expectedView) => {
  Constants.expoConfig.extra = { hasAndroidMapsKey };

  expect(createMaps({ openUrl: jest.fn() }).MapView).toBe(expectedView);
});

it("draws a fixed map around one marker, in the app's colour scheme", () => {
  render(
    <ColorSchemeContext value="dark">
      <MarkerMap {...COORDINATES} />
    </ColorSchemeContext>,
  );

  const coordinate = { latitude: 41.25, longitude: -77.75 };
  expect(screen.toJSON()).toMatchObject({
    props: {
      initialRegion: coordinate,
      userInterfaceStyle: "dark",
      scrollEnabled: false,
      zoomEnabled: false,
    },
    children: [{ type: "Marker", props: { coordinate } }],
  });
});

it.each([
  [
    "a named place as a marker",
    { name: "Fish & Chips (Quay)", address: "9 Quay St", ...COORDINATES },
    "https://maps.apple.com/?q=Fish%20%26%20Chips%20Quay&ll=41.250000,-77.750000",
    "geo:0,0?q=41.250000,-77.750000(Fish%20%26%20Chips%20Quay)",
  ],
  [
    "an address as a search around its coordinates",
    { name: "9 Quay St", address: "9 Quay St #2", ...COORDINATES },
    "https://maps.apple.com/?q=9%20Quay%20St%20%232&sll=41.250000,-77.750000",
    "geo:41.250000,-77.750000?q=9%20Quay%20St%20%232",
  ],
  [
    "text without coordinates as a search",
    { name: "Café", address: "", lat: null, lng: null },
    "https://maps.apple.com/?q=Caf%C3%A9",
    "geo:0,0?q=Caf%C3%A9",
  ],
])("opens %s", async (_description, place, iosUrl, androidUrl) => {
  const openUrl = jest.fn();

  await createMaps({ openUrl }).openPlace(place);

  expect(openUrl).toHaveBeenCalledWith(IS_IOS ? iosUrl : androidUrl);
});
