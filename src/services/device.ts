import type { Appearance } from "@/domain/app-settings";

export interface RegionalFormats {
  /** 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  usesMiles: boolean;
}

export interface Device {
  /** The hardware type. Layouts depend on the window width instead. */
  isTablet: boolean;
  appVersion: string;
  getRegionalFormats(): RegionalFormats;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Makes system UI, such as pickers and the share sheet, match the app. */
  setAppearance(appearance: Appearance): void;
}
