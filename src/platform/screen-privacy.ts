import { randomUUID } from "expo-crypto";
import { Image } from "expo-image";
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenPrivacy } from "@/services/screen-privacy";

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  // Android captures its preview before JavaScript learns of the switch, so the window stays FLAG_SECURE.
  // A recreated activity has a new window, and the library ignores a key that it has seen.
  protectAppSwitcher: () =>
    Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(`app-switcher-${randomUUID()}`),
  blockScreenCapture: (key) => preventScreenCaptureAsync(key),
  allowScreenCapture: (key) => allowScreenCaptureAsync(key),
  async clearImageCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
