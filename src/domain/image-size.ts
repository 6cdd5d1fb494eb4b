export interface Size {
  width: number;
  height: number;
}

/** Returns the width at which the image has at most `maxPixelCount` pixels. Never enlarges. */
export function calculateScaledWidth({ width, height }: Size, maxPixelCount: number): number {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return Math.max(1, Math.floor(width * scale));
}
