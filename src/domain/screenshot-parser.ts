// Finds a profile by its layout, so that no interface language is assumed. The anchor is the row of post, follower
// and following counts: the handle is in the title bar above it, and the name is either directly above the counts
// or the first line below them. Distances are in line heights, so the screen size does not matter.
import { parseInstagramHandle } from "./instagram";
import { cleanDisplayName } from "./screenshot-name";
import {
  type CountsFrame,
  findCountsFrame,
  type Frame,
  groupIntoRows,
  type RecognizedLine,
} from "./screenshot-rows";

export interface ScreenshotProfile {
  name: string | null;
  handle: string | null;
}

const CLOCK_OR_BATTERY_PATTERN = /(^|\s)\d{1,2}[:.h]\d\d(?![\w.])|\d ?%|% ?\d/;

/** Returns the line's only word, ignoring the stray characters that an arrow, a badge or a menu icon reads as. */
function findOnlyWord(text: string): string | null {
  const [word = null, ...otherWords] = text
    .replace(/(?<=\w) ?([._]) ?(?=\w)/g, "$1")
    .split(/[^\p{L}\p{N}._…]+/u)
    .filter((part) => part.length > 1 && /\p{Ll}/u.test(part));
  return otherWords.length === 0 ? word : null;
}

/** The title is set in the largest type. A note over the avatar and a link back to another app are smaller. */
function findTitle(lines: RecognizedLine[]): RecognizedLine | undefined {
  return lines
    .filter(({ text }) => findOnlyWord(text) !== null)
    .sort((first, second) => second.frame.height - first.frame.height)[0];
}

function getBottom({ top, height }: Frame): number {
  return top + height;
}

function findNameAboveCounts(linesAbove: RecognizedLine[], counts: CountsFrame): RecognizedLine | undefined {
  // A wide layout has no title bar, and aligns the handle with the counts too.
  const title = counts.isInline ? findTitle(linesAbove) : undefined;
  return linesAbove
    .filter((line) => line !== title)
    .findLast(
      ({ frame }) =>
        Math.abs(frame.left - counts.left) <= 2 * frame.height &&
        counts.top - getBottom(frame) <= 1.8 * frame.height,
    );
}

/** The name starts at the margin. A button's label is centred, and shares its row with another. */
function findNameBelowCounts(rows: RecognizedLine[][], counts: CountsFrame): RecognizedLine | undefined {
  const [line, nextLine] = rows.find((row) => row.every(({ frame }) => frame.top >= getBottom(counts))) ?? [];
  if (!line) return undefined;

  const { left, top, width, height } = line.frame;
  const isAtMargin = counts.isInline ? Math.abs(left - counts.left) <= height : left < counts.left / 4;
  const isNearCounts = top - getBottom(counts) <= 6 * height;
  const isButtonRow = nextLine !== undefined && nextLine.frame.left - (left + width) > 3 * height;
  return isAtMargin && isNearCounts && !isButtonRow ? line : undefined;
}

function parseLeftToRight(lines: RecognizedLine[]): ScreenshotProfile & { counts: CountsFrame | null } {
  const rows = groupIntoRows(lines);
  const counts = findCountsFrame(rows);
  if (!counts) return { name: null, handle: null, counts };

  const linesAbove = rows
    .filter((row) => !row.some(({ text }) => CLOCK_OR_BATTERY_PATTERN.test(text)))
    .flat()
    .filter(({ frame }) => frame.top + frame.height / 2 < counts.top);
  const nameLine = findNameAboveCounts(linesAbove, counts) ?? findNameBelowCounts(rows, counts);
  const title = findTitle(linesAbove.filter((line) => line !== nameLine));
  return {
    name: cleanDisplayName(nameLine?.text ?? ""),
    handle: parseInstagramHandle(findOnlyWord(title?.text ?? "") ?? ""),
    counts,
  };
}

function mirrorLines(lines: RecognizedLine[]): RecognizedLine[] {
  const rightEdge = Math.max(...lines.map(({ frame }) => frame.left + frame.width));
  return lines.map(({ text, frame }) => ({
    text,
    frame: { ...frame, left: rightEdge - frame.left - frame.width },
  }));
}

export function parseProfileScreenshot(lines: RecognizedLine[]): ScreenshotProfile {
  const { name, handle, counts } = parseLeftToRight(lines);
  // With no room for the avatar to the left of the counts, the interface runs from right to left.
  const isRightToLeft = counts !== null && counts.left < counts.width / 4;
  return { name: name ?? (isRightToLeft ? parseLeftToRight(mirrorLines(lines)).name : null), handle };
}
