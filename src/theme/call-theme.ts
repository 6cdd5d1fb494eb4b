// A Rescue Call imitates the system's own phone screens, so it uses none of the app's colours or fonts.
import type { Gradient } from "./colors";

export const CALL_FONT_FAMILIES = { ios: "System", android: "sans-serif" };

export const CALL_TEXT_COLORS = { primary: "#FFFFFF", secondary: "rgba(255, 255, 255, 0.74)" };

export const IOS_CALL_COLORS = {
  background: ["#4C5463", "#2A2E35", "#15161A"],
  /** Keeps the name and the controls readable on any photo. */
  photoScrim: [
    "rgba(0, 0, 0, 0.76)",
    "rgba(0, 0, 0, 0.56)",
    "rgba(0, 0, 0, 0.4)",
    "rgba(0, 0, 0, 0.58)",
    "rgba(0, 0, 0, 0.8)",
  ],
} satisfies Record<string, Gradient>;

export const ANDROID_CALL_COLORS = { background: "#111318", panel: "#22252C", avatar: "#5C6BC0" };

export const NEUTRAL_SCREEN_COLORS = {
  background: "#000000",
  text: "#8E8E93",
  control: "#1C1C1E",
};

export type CallButtonVariant = "accept" | "end" | "off" | "on" | "plain";

export const CALL_BUTTON_COLORS = {
  ios: {
    accept: { background: "#30C455", icon: "#FFFFFF" },
    end: { background: "#F2453A", icon: "#FFFFFF" },
    off: { background: "rgba(255, 255, 255, 0.18)", icon: "#FFFFFF" },
    on: { background: "#FFFFFF", icon: "#1C1C1E" },
    plain: { background: "transparent", icon: "#FFFFFF" },
  },
  android: {
    accept: { background: "#1E8E3E", icon: "#FFFFFF" },
    end: { background: "#DC362E", icon: "#FFFFFF" },
    off: { background: "#111318", icon: "#E2E2E9" },
    on: { background: "#D8E2FF", icon: "#102F60" },
    plain: { background: "transparent", icon: "#E2E2E9" },
  },
} satisfies Record<string, Record<CallButtonVariant, { background: string; icon: string }>>;
