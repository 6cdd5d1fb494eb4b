import Constants from "expo-constants";
import { DeviceType, deviceType } from "expo-device";
import { openSettings, openURL } from "expo-linking";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { Appearance } from "react-native";

import type { Device } from "@/services/device";

export const device: Device = {
  isTablet: deviceType === DeviceType.TABLET,
  appVersion: Constants.expoConfig?.version ?? "",
  getRegionalFormats() {
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    const [{ measurementSystem }] = getLocales();
    return {
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      uses24HourClock: uses24hourClock ?? false,
      usesMiles: measurementSystem === "us" || measurementSystem === "uk",
    };
  },
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
