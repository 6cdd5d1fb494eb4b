import type { RegionalFormats } from "@/services/device";

const MILE_REGIONS = ["US", "GB"];

/** In a browser, expo-localization reports neither the week, the clock nor the measurement system. */
export function getBrowserRegionalFormats(): RegionalFormats {
  const locale = new Intl.Locale(navigator.language);
  return {
    firstWeekday: locale.getWeekInfo().firstDay % 7,
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions().hour12,
    usesMiles: MILE_REGIONS.includes(locale.region ?? ""),
  };
}
