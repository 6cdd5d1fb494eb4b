/** Draws the preview's sample profile screenshot. Usage: npx tsx scripts/images/render-sample-screenshot.ts */
import path from "node:path";
import sharp from "sharp";

import { PORTRAIT_GRADIENTS } from "@/theme/colors";

import { SAMPLE_SCREENSHOT_LINES, SAMPLE_SCREENSHOT_SIZE } from "../../dev/demo/sample-screenshot-lines";

const OUTPUT_PATH = path.resolve(__dirname, "../../dev/demo/samples/profile-screenshot.jpg");
const MIN_BOLD_HEIGHT = 40;

const gradients = Object.values(PORTRAIT_GRADIENTS).map(
  ([startColor, endColor], index) =>
    `<linearGradient id="gradient-${index}" x2="0.4" y2="1">
       <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
     </linearGradient>`,
);

const posts = Array.from(
  { length: 9 },
  (_, index) =>
    `<g transform="translate(${(index % 3) * 361} ${830 + Math.floor(index / 3) * 487})">
       <rect width="358" height="484" fill="url(#gradient-${(index + 1) % gradients.length})"/>
       <circle cx="${90 + index * 22}" cy="140" r="44" fill="white" opacity="0.7"/>
       <path d="M0 400 L${220 - index * 16} 250 L260 370 L358 310 V484 H0 Z" fill="#211E29" opacity="0.22"/>
     </g>`,
);

const texts = SAMPLE_SCREENSHOT_LINES.map(
  ({ text, frame: { left, top, height } }) =>
    `<text x="${left}" y="${top + height * 0.8}" font-size="${height}" fill="${text === "Follow" ? "white" : "#111"}"
       font-weight="${height >= MIN_BOLD_HEIGHT ? "bold" : "normal"}">${text}</text>`,
);

const { width, height } = SAMPLE_SCREENSHOT_SIZE;
const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Arial, sans-serif">
  ${gradients.join("")}
  <rect width="100%" height="100%" fill="white"/>
  <path d="M82 160 L54 188 L82 216" fill="none" stroke="#111" stroke-width="7" stroke-linecap="round"/>
  <rect x="930" y="48" width="66" height="32" rx="9" fill="#111"/>
  <circle cx="168" cy="395" r="120" fill="url(#gradient-0)"/>
  <circle cx="168" cy="365" r="44" fill="white"/><path d="M93 470 a75 52 0 0 1 150 0 Z" fill="white"/>
  <rect x="48" y="664" width="484" height="96" rx="22" fill="#4A5DF9"/>
  <rect x="548" y="664" width="484" height="96" rx="22" fill="#EFEFF2"/>
  ${posts.join("")}${texts.join("")}
</svg>`;

void sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toFile(OUTPUT_PATH);
