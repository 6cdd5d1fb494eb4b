/** Renders the app icons and the illustrated portraits. Usage: npx tsx scripts/images/render-images.ts */
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

import {
  BACKGROUND_LAYER,
  createIconSvg,
  MONOCHROME_ORB_LAYER,
  ORB_LAYER,
  ORB_SHADOW_LAYER,
  scaleLayer,
} from "./icon-artwork";
import { createPortraitSvg, type FrameName, type PaletteName } from "./portrait-artwork";
import { type PersonName, PORTRAIT_FEATURES } from "./portrait-features";

const IMAGE_DIRECTORY = path.resolve(__dirname, "../../assets/images");
const DEMO_PORTRAIT_DIRECTORY = path.resolve(__dirname, "../../dev/demo/portraits");

// Android displays the central 72 dp of a 108 dp adaptive icon.
const ADAPTIVE_ICON_SCALE = 72 / 108;

/** In file order: centre, left, right. */
const ONBOARDING_PORTRAITS: [PersonName, PaletteName][] = [
  ["maya", "peach"],
  ["theo", "periwinkle"],
  ["noor", "mint"],
];

const DEMO_PORTRAITS: [PersonName, PaletteName[]][] = [
  ["maya", ["peach", "sky", "apricot", "orchid"]],
  ["theo", ["periwinkle", "apricot"]],
  ["noor", ["mint", "orchid"]],
  ["jules", ["apricot"]],
  ["iris", ["orchid"]],
  ["sam", ["sky"]],
  ["elena", ["peach"]],
  ["kai", ["periwinkle"]],
  ["alvaro", ["mint"]],
  ["soren", ["periwinkle"]],
  ["priya", ["apricot"]],
  ["lukasz", ["orchid"]],
];

function rasterizeIcon(...layers: string[]): Sharp {
  return sharp(Buffer.from(createIconSvg(layers))).png({ compressionLevel: 9, adaptiveFiltering: true });
}

function rasterizePortrait(personName: PersonName, paletteName: PaletteName, frameName: FrameName): Sharp {
  const svg = createPortraitSvg(PORTRAIT_FEATURES[personName], paletteName, frameName);
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, mozjpeg: true });
}

async function renderIcons(): Promise<void> {
  const icons = {
    // App Store Connect rejects an icon that has an alpha channel.
    "icon.png": rasterizeIcon(BACKGROUND_LAYER, ORB_SHADOW_LAYER, ORB_LAYER).removeAlpha(),
    // 432 px is 108 dp at xxxhdpi, the highest density.
    "adaptive-icon-background.png": rasterizeIcon(BACKGROUND_LAYER).resize(432).removeAlpha(),
    "adaptive-icon-foreground.png": rasterizeIcon(
      scaleLayer(ORB_SHADOW_LAYER + ORB_LAYER, ADAPTIVE_ICON_SCALE),
    ),
    "adaptive-icon-monochrome.png": rasterizeIcon(scaleLayer(MONOCHROME_ORB_LAYER, ADAPTIVE_ICON_SCALE)),
    "splash-icon.png": rasterizeIcon(ORB_SHADOW_LAYER, ORB_LAYER),
    "notification-icon.png": rasterizeIcon(scaleLayer(MONOCHROME_ORB_LAYER, 1.25)).resize(96),
  };
  for (const [fileName, image] of Object.entries(icons)) {
    await image.toFile(path.join(IMAGE_DIRECTORY, fileName));
  }
}

async function renderPortraits(): Promise<void> {
  for (const [index, [personName, paletteName]] of ONBOARDING_PORTRAITS.entries()) {
    const outputPath = path.join(IMAGE_DIRECTORY, `onboarding-portrait-${index + 1}.jpg`);
    await rasterizePortrait(personName, paletteName, "card").toFile(outputPath);
  }
  for (const [personName, paletteNames] of DEMO_PORTRAITS) {
    for (const [index, paletteName] of paletteNames.entries()) {
      const outputPath = path.join(DEMO_PORTRAIT_DIRECTORY, `${personName}-${index + 1}.jpg`);
      await rasterizePortrait(personName, paletteName, "square").toFile(outputPath);
    }
  }
}

async function renderImages(): Promise<void> {
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  await mkdir(DEMO_PORTRAIT_DIRECTORY, { recursive: true });
  await renderIcons();
  await renderPortraits();
}

void renderImages();
