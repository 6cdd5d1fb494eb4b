import type { ScreenPrivacy } from "@/services/screen-privacy";

/** A browser has no app switcher, cannot block screenshots, and gives no access to its image cache. */
export const browserScreenPrivacy: ScreenPrivacy = {
  protectAppSwitcher: () => Promise.resolve(),
  blockScreenCapture: () => Promise.resolve(),
  allowScreenCapture: () => Promise.resolve(),
  clearImageCaches: () => Promise.resolve(),
};
