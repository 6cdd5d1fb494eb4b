import { createAvatar } from "@dicebear/core";
import * as lorelei from "@dicebear/lorelei";

const PALETTES = {
  peach: { gradientStart: "#F9D3B4", gradientEnd: "#EE9FA9", shirt: "#FBF3EA" },
  periwinkle: { gradientStart: "#C6DDF3", gradientEnd: "#A99BE0", shirt: "#46507F" },
  mint: { gradientStart: "#CFE6D2", gradientEnd: "#8DBFC4", shirt: "#F3D48C" },
  apricot: { gradientStart: "#F7E2AF", gradientEnd: "#EFAE8C", shirt: "#5F8C7E" },
  orchid: { gradientStart: "#E6CDF0", gradientEnd: "#E29BBF", shirt: "#7A5A9E" },
  sky: { gradientStart: "#BFE0E6", gradientEnd: "#90A9DF", shirt: "#F6E9DC" },
};

export type PaletteName = keyof typeof PALETTES;

/** View boxes are in Lorelei's coordinates, where the avatar occupies (0, 0) to (980, 980). */
const FRAMES = {
  // The margin keeps the head inside a centred 4:3, 3:4 or circular crop.
  square: { pixelWidth: 900, pixelHeight: 900, x: -105, y: -95, width: 1200, height: 1200 },
  card: { pixelWidth: 480, pixelHeight: 640, x: 75, y: -50, width: 840, height: 1120 },
};

export type FrameName = keyof typeof FRAMES;

// Lorelei ends at the collarbone. Drawn behind it, this path turns that edge into a neckline.
const SHIRT_PATH = `M330 806 C270 852 190 862 140 910 C84 964 66 1040 58 1120 H902
  C896 1030 880 950 828 900 C780 854 700 840 610 796 Z`;

const DEFAULT_FEATURES: lorelei.Options = {
  hairColor: ["2F2733"],
  beardProbability: 0,
  earringsProbability: 0,
  frecklesProbability: 0,
  glassesProbability: 0,
  hairAccessoriesProbability: 0,
};

export function createPortraitSvg(
  features: lorelei.Options,
  paletteName: PaletteName,
  frameName: FrameName,
): string {
  const { gradientStart, gradientEnd, shirt } = PALETTES[paletteName];
  const { pixelWidth, pixelHeight, x, y, width, height } = FRAMES[frameName];
  const avatar = createAvatar(lorelei, { ...DEFAULT_FEATURES, ...features, size: 980 });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}" viewBox="${x} ${y} ${width} ${height}">
      <linearGradient id="background" x1="0.25" x2="0.75" y2="1">
        <stop stop-color="${gradientStart}"/>
        <stop offset="1" stop-color="${gradientEnd}"/>
      </linearGradient>
      <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="url(#background)"/>
      <path d="${SHIRT_PATH}" fill="${shirt}"/>
      ${avatar.toString()}
    </svg>`;
}
