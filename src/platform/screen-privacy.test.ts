import { Image } from "expo-image";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { screenPrivacy } from "./screen-privacy";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it("blurs the iOS app switcher fully, and still allows screenshots", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await screenPrivacy.protectAppSwitcher();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
});

it("secures each Android window under its own key", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await screenPrivacy.protectAppSwitcher();
  await screenPrivacy.protectAppSwitcher();

  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
  expect(enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});

it("clears the memory and disk caches", async () => {
  await screenPrivacy.clearImageCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
