export type ColorScheme = "light" | "dark";
export type Gradient = readonly [string, string, ...string[]];

export interface Colors {
  background: Gradient;
  textPrimary: string;
  textSecondary: string;
  textDisabled: string;
  surface: string;
  surfaceBorder: string;
  /** The denser surface that marks a selection. */
  surfaceSelected: string;
  /** Laid over blur in the tab bar and header buttons. */
  glassTint: string;
  /** Laid over blur in sheets. */
  sheetTint: string;
  /** Opaque, for wherever blur is unavailable. */
  sheetBackground: string;
  inputBackground: string;
  divider: string;
  buttonBackground: Gradient;
  buttonText: string;
  positive: string;
  negative: string;
  accent: string;
  scrim: string;
  cardShadow: string;
  raisedShadow: string;
  selectionShadow: string;
}

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    background: ["#FAF6F2", "#E9EEF3"],
    textPrimary: "rgba(33, 30, 41, 0.94)",
    textSecondary: "rgba(33, 30, 41, 0.7)",
    textDisabled: "rgba(33, 30, 41, 0.38)",
    surface: "rgba(255, 255, 255, 0.46)",
    surfaceBorder: "rgba(255, 255, 255, 0.75)",
    surfaceSelected: "rgba(255, 255, 255, 0.92)",
    glassTint: "rgba(255, 255, 255, 0.66)",
    sheetTint: "rgba(243, 238, 248, 0.78)",
    sheetBackground: "#F1ECF5",
    inputBackground: "rgba(255, 255, 255, 0.62)",
    divider: "rgba(33, 30, 41, 0.1)",
    buttonBackground: ["#3B3644", "#26222E"],
    buttonText: "#F7F5FA",
    positive: "#23694A",
    negative: "#A5352F",
    accent: "#7A56BE",
    scrim: "rgba(33, 30, 41, 0.36)",
    cardShadow: "0 8px 20px rgba(60, 50, 84, 0.08)",
    raisedShadow: "0 6px 14px rgba(38, 34, 46, 0.22)",
    selectionShadow: "0 2px 6px rgba(60, 50, 84, 0.14)",
  },
  dark: {
    background: ["#131118", "#131118"],
    textPrimary: "rgba(247, 245, 250, 0.96)",
    textSecondary: "rgba(247, 245, 250, 0.7)",
    textDisabled: "rgba(247, 245, 250, 0.34)",
    surface: "rgba(255, 255, 255, 0.07)",
    surfaceBorder: "rgba(255, 255, 255, 0.14)",
    surfaceSelected: "rgba(255, 255, 255, 0.16)",
    glassTint: "rgba(52, 47, 64, 0.76)",
    sheetTint: "rgba(37, 32, 47, 0.78)",
    sheetBackground: "#231F2C",
    inputBackground: "rgba(255, 255, 255, 0.11)",
    divider: "rgba(255, 255, 255, 0.12)",
    buttonBackground: ["#FFFFFF", "#E6E1EE"],
    buttonText: "#26222E",
    positive: "#8FD8B0",
    negative: "#F5A39C",
    accent: "#B79CF0",
    scrim: "rgba(0, 0, 0, 0.56)",
    cardShadow: "0 8px 20px rgba(0, 0, 0, 0.2)",
    raisedShadow: "0 6px 14px rgba(0, 0, 0, 0.36)",
    selectionShadow: "0 2px 6px rgba(0, 0, 0, 0.2)",
  },
};

/** Colours for content that lies on a photo or a gradient, the same in both schemes. */
export const PHOTO_COLORS = {
  text: "#FFFFFF",
  labelBackground: "rgba(33, 30, 41, 0.68)",
  initial: "rgba(33, 30, 41, 0.78)",
  frame: "rgba(255, 255, 255, 0.92)",
};

/** Backgrounds for people without a photo. */
export const PORTRAIT_GRADIENTS = {
  peach: ["#F9D3B4", "#EE9DA8"],
  periwinkle: ["#C6DCF2", "#A99BE0"],
  sage: ["#CFE6D2", "#8BBEC4"],
  apricot: ["#F7E2AE", "#F0AC8A"],
  orchid: ["#E6CDF0", "#E39BBE"],
  sky: ["#BFE0E6", "#8FA8DE"],
} as const satisfies Record<string, Gradient>;

export const BRAND_GRADIENT: Gradient = ["#F3BFA3", "#C9809F", "#9677DB"];
