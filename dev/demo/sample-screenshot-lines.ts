import type { RecognizedLine } from "@/domain/screenshot-rows";

export const SAMPLE_SCREENSHOT_SIZE = { width: 1080, height: 2290 };

function createLine(text: string, left: number, top: number, width: number, height: number): RecognizedLine {
  return { text, frame: { left, top, width, height } };
}

/** The text of samples/profile-screenshot.jpg, which is drawn from these lines. They are not recorded ML Kit output. */
export const SAMPLE_SCREENSHOT_LINES = [
  createLine("9:41", 90, 44, 84, 42),
  createLine("wren.outside", 140, 160, 350, 58),
  createLine("Wren Okafor", 350, 300, 240, 40),
  createLine("128", 350, 368, 74, 44),
  createLine("2,304", 570, 368, 112, 44),
  createLine("517", 830, 368, 74, 44),
  createLine("posts", 350, 422, 88, 36),
  createLine("followers", 570, 422, 146, 36),
  createLine("following", 830, 422, 144, 36),
  createLine("Trail runs, film photos, very long brunches", 48, 570, 700, 37),
  createLine("Follow", 228, 694, 124, 40),
  createLine("Message", 706, 694, 170, 40),
];
