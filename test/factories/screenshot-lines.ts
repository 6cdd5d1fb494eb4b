// Invented text-recognition output for the layouts that Instagram uses. Model-written, not captured from a phone.
import type { RecognizedLine } from "@/domain/screenshot-rows";

/** A line as wide as its text, in points on a screen 390 wide. */
export function createLine(text: string, left: number, top: number, height = 13): RecognizedLine {
  return { text, frame: { left, top, width: text.length * height * 0.5, height } };
}

export function createProfileLines({
  title = "ines.daily",
  name = "Inês Carvalho",
  namePosition = "above counts",
  counts = ["87", "1,204", "356"],
  labels = ["posts", "followers", "following"],
  bio = ["Porto, mostly"],
  buttons = ["Follow", "Message"],
  statusBar = ["18:22", "5G", "61%"],
} = {}) {
  const linesUnderAvatar = (namePosition === "under avatar" ? [name, ...bio] : bio).filter(Boolean);
  return [
    ...statusBar.map((text, index) => createLine(text, 24 + index * 150, 16)),
    createLine(title, 56, 60, 19),
    ...(namePosition === "above counts" ? [createLine(name, 128, 108)] : []),
    ...counts.map((text, index) => createLine(text, 128 + index * 84, 131, 15)),
    ...labels.map((text, index) => createLine(text, 128 + index * 84, 150, 12)),
    ...linesUnderAvatar.map((text, index) => createLine(text, 16, 196 + index * 18)),
    ...buttons.map((text, index) => createLine(text, 70 + index * 170, 208 + linesUnderAvatar.length * 18)),
  ];
}
