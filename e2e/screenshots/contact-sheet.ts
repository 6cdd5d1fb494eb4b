import sharp from "sharp";

import type { Variant } from "./variants";

const GAP = 12;
const MAX_SHEET_WIDTH = 2400;
const ROW_COUNT = 2;

/** Tiles one variant's screenshots into `<outputPrefix>-<n>.png`, for reviewing many at once. */
export async function writeContactSheets(
  imagePaths: string[],
  { width, height }: Variant,
  outputPrefix: string,
) {
  const columnCount = Math.floor(MAX_SHEET_WIDTH / (width + GAP));
  const imagesPerSheet = columnCount * ROW_COUNT;

  for (let start = 0; start < imagePaths.length; start += imagesPerSheet) {
    const tiles = imagePaths.slice(start, start + imagesPerSheet).map((input, index) => ({
      input,
      left: (index % columnCount) * (width + GAP),
      top: Math.floor(index / columnCount) * (height + GAP),
    }));
    const sheetSize = {
      width: Math.max(...tiles.map(({ left }) => left)) + width,
      height: Math.max(...tiles.map(({ top }) => top)) + height,
    };
    await sharp({ create: { ...sheetSize, channels: 3, background: "#888888" } })
      .composite(tiles)
      .toFile(`${outputPrefix}-${start / imagesPerSheet + 1}.png`);
  }
}
