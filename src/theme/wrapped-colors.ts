import type { StoryPageId } from "@/domain/wrapped-story";

import type { ColorScheme, Gradient } from "./colors";

/** A page looks the same in both app themes. `scheme` selects the text and control colours that suit it. */
export interface StoryTheme {
  scheme: ColorScheme;
  background: Gradient;
  /** Radial gradients. Centres are percentages of the page. */
  glows: { color: string; cx: number; cy: number }[];
  accent: string;
}

export const STORY_THEMES: Record<StoryPageId, StoryTheme> = {
  opening: {
    scheme: "dark",
    background: ["#1F1240", "#4A1B63", "#7C2462"],
    glows: [
      { color: "#6A45D8", cx: 0, cy: 24 },
      { color: "#E0566B", cx: 100, cy: 82 },
    ],
    accent: "#FFC9B0",
  },
  noDates: {
    scheme: "dark",
    background: ["#27295E", "#57408A", "#8E4A7C"],
    glows: [{ color: "#E0805E", cx: 60, cy: 66 }],
    accent: "#FFDDB0",
  },
  totals: {
    scheme: "dark",
    background: ["#B5325F", "#76308A", "#3D2478"],
    glows: [{ color: "#F0704A", cx: 104, cy: 26 }],
    accent: "#FFFFFF",
  },
  people: {
    scheme: "light",
    background: ["#FFDDB8", "#FDB7A8", "#F59CB8"],
    glows: [
      { color: "#FFF0B8", cx: 92, cy: 30 },
      { color: "#D9A6F2", cx: 0, cy: 92 },
    ],
    accent: "#8F1744",
  },
  bestDate: {
    scheme: "dark",
    background: ["#3A0A24", "#7A1230", "#A32432"],
    glows: [{ color: "#F0713C", cx: 50, cy: 62 }],
    accent: "#FFD58A",
  },
  places: {
    scheme: "dark",
    background: ["#0E5A4A", "#0B4444", "#0B2C3C"],
    glows: [
      { color: "#4E9A3C", cx: 104, cy: 20 },
      { color: "#127A8A", cx: 0, cy: 86 },
    ],
    accent: "#DDF59A",
  },
  flags: {
    scheme: "light",
    background: ["#FFF7DE", "#FBF0DC", "#E2F0D6"],
    glows: [
      { color: "#B4E2B4", cx: 0, cy: 60 },
      { color: "#FCC4B4", cx: 104, cy: 42 },
    ],
    accent: "#23694A",
  },
  newFaces: {
    scheme: "dark",
    background: ["#1B5E8C", "#254484", "#292C70"],
    glows: [{ color: "#2FA596", cx: -4, cy: 72 }],
    accent: "#A8F0E4",
  },
  badges: {
    scheme: "dark",
    background: ["#14101F", "#221740", "#171126"],
    glows: [{ color: "#5B35B0", cx: 50, cy: 60 }],
    accent: "#FAD36E",
  },
  summary: {
    scheme: "light",
    background: ["#FDEBDD", "#F3D9EE", "#D3D8F8"],
    glows: [
      { color: "#FBBFCB", cx: 100, cy: 14 },
      { color: "#BFE4E4", cx: 0, cy: 92 },
    ],
    accent: "#8B2C78",
  },
};

/** The ticket and the photo cards, which look like paper on any page. */
export const PAPER_COLORS = {
  background: "#FFFAF1",
  text: "#26222E",
  secondaryText: "#655E6E",
  accent: "#A32432",
  shadow: "0 8px 18px rgba(20, 10, 36, 0.28)",
};

export const PENNANT_COLORS = { green: "#3FA36C", red: "#E2574C" };

export const SPHERE_GRADIENTS = {
  rose: ["#FCA0B0", "#E03C6C"],
  gold: ["#FAD06A", "#E2812A"],
  green: ["#94DA9C", "#23906C"],
  blue: ["#86CBF4", "#4668DA"],
  violet: ["#D0A8F8", "#7A4CD6"],
} as const satisfies Record<string, Gradient>;
