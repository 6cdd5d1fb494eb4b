import * as Location from "expo-location";
import { Platform } from "react-native";

import { createObservable } from "@/services/observable";
import { subscribeToVisibility } from "@/services/system-dialog";

import { locator } from "./locator";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  geocodeAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const POSITION = { latitude: 41.24703, longitude: -77.76172 };
const PLACEMARK = { name: "48 Elm Avenue", city: "Alderbrook", postalCode: "17799" };
const EXPECTED_ADDRESS = { address: "48 Elm Avenue, Alderbrook, 17799", lat: 41.24703, lng: -77.76172 };

beforeEach(() => {
  jest.clearAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  library.getCurrentPositionAsync.mockResolvedValue({ coords: POSITION });
  library.geocodeAsync.mockResolvedValue([POSITION]);
  library.reverseGeocodeAsync.mockResolvedValue([PLACEMARK]);
});

describe("findAddress", () => {
  it("returns the first match with the address at its position", async () => {
    expect(await locator.findAddress("48 elm")).toEqual(EXPECTED_ADDRESS);
    expect(library.geocodeAsync).toHaveBeenCalledWith("48 elm");
  });

  it("requests permission only on Android", async () => {
    await locator.findAddress("48 elm");

    expect(library.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(
      Platform.OS === "android" ? 1 : 0,
    );
  });

  it("reports an empty result as not-found", async () => {
    library.geocodeAsync.mockResolvedValue([]);

    await expect(locator.findAddress("her place")).rejects.toMatchObject({ reason: "not-found" });
  });
});

describe("findCurrentAddress", () => {
  it("reads one accurate position without Android's settings dialog", async () => {
    expect(await locator.findCurrentAddress()).toEqual(EXPECTED_ADDRESS);
    expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  it("marks the permission prompt as a system dialog", async () => {
    const appStatus = createObservable("active");
    const listener = jest.fn();
    subscribeToVisibility(appStatus, listener);
    library.requestForegroundPermissionsAsync.mockImplementation(async () => {
      appStatus.setValue("background");
      return { granted: true };
    });

    await locator.findCurrentAddress();

    expect(listener).toHaveBeenCalledWith("behind-dialog");
  });

  it("reports a denied permission without reading the position", async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(locator.findCurrentAddress()).rejects.toMatchObject({ reason: "permission-denied" });
    expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it("reports disabled location services", async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(locator.findCurrentAddress()).rejects.toMatchObject({ reason: "location-disabled" });
  });

  it.each([
    [
      [{ ...PLACEMARK, name: "48", formattedAddress: "48 Elm Ave, Alderbrook, PA" }],
      "48 Elm Ave, Alderbrook, PA",
    ],
    [[{ name: "Alderbrook", city: "Alderbrook", postalCode: null }], "Alderbrook"],
    [[{ name: null, city: null, postalCode: null }], "41.24703 -77.76172"],
    [[], "41.24703 -77.76172"],
  ])("formats the placemarks %j", async (placemarks, address) => {
    library.reverseGeocodeAsync.mockResolvedValue(placemarks);

    expect(await locator.findCurrentAddress()).toMatchObject({ address });
  });

  it("keeps the position when reverse geocoding fails", async () => {
    library.reverseGeocodeAsync.mockRejectedValue(new Error("The network is unavailable"));

    expect(await locator.findCurrentAddress()).toEqual({
      ...EXPECTED_ADDRESS,
      address: "41.24703 -77.76172",
    });
  });
});
