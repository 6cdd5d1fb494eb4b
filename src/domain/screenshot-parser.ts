// Finds a profile by its layout, so that no interface language is assumed. The anchor is the row of post, follower
// and following counts: the handle is in the title bar above it, and the name is either directly above the counts
// or the first line below them. Distances are in line heights, so the screen size does not matter.
import { parseInstagramHandle } from "./instagram";
import { cleanDisplayName, isLikelyName } from "./screenshot-name";
import {
  type CountsFrame,
  findCountsFrame,
  type Frame,
  getBoundingFrame,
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

function getRight({ left, width }: Frame): number {
  return left + width;
}

function listLinesAboveCounts(rows: RecognizedLine[][], counts: CountsFrame): RecognizedLine[] {
  const hasStatusBar = rows[0]?.some(({ text }) => CLOCK_OR_BATTERY_PATTERN.test(text));
  return rows
    .slice(hasStatusBar ? 1 : 0)
    .flat()
    .filter(({ frame }) => frame.top + frame.height / 2 < counts.top);
}

/** Returns the name's line, and the pronouns' line where recognition has separated them. */
function listNameLinesAboveCounts(linesAbove: RecognizedLine[], counts: CountsFrame): RecognizedLine[] {
  // A wide layout has no title bar, and aligns the handle with the counts too.
  const title = counts.isInline ? findTitle(linesAbove) : undefined;
  return linesAbove
    .filter((line) => line !== title)
    .filter(
      ({ frame }) =>
        Math.abs(frame.left - counts.left) <= 2 * frame.height &&
        counts.top - getBottom(frame) <= 1.8 * frame.height,
    );
}

/** The name starts at the margin. A button's label is centred, and shares its row with another. */
function findLineBelowCounts(rows: RecognizedLine[][], counts: CountsFrame): RecognizedLine | undefined {
  const isCandidate = ({ frame: { left, top, height } }: RecognizedLine): boolean => {
    const isAtMargin = left < counts.left / 5 || (counts.isInline && Math.abs(left - counts.left) <= height);
    const distance = top - getBottom(counts);
    return isAtMargin && distance >= 0 && distance <= 6 * height;
  };
  const [line, nextLine] = rows.find(([firstLine]) => firstLine && isCandidate(firstLine)) ?? [];
  if (!line || !nextLine) return line;

  const isButtonRow = nextLine.frame.left - (line.frame.left + line.frame.width) > 3 * line.frame.height;
  return isButtonRow ? undefined : line;
}

function parseLeftToRight(lines: RecognizedLine[]): ScreenshotProfile {
  const rows = groupIntoRows(lines);
  const counts = findCountsFrame(rows);
  if (!counts) return { name: null, handle: null };

  const linesAbove = listLinesAboveCounts(rows, counts);
  const nameLines = listNameLinesAboveCounts(linesAbove, counts);
  const nameLine = nameLines.findLast(({ text }) => cleanDisplayName(text) !== null) ?? nameLines[0];
  const title = findTitle(linesAbove.filter((line) => line !== nameLine));
  const handle = parseInstagramHandle(findOnlyWord(title?.text ?? "") ?? "");
  if (nameLine) return { name: cleanDisplayName(nameLine.text), handle };

  // The layouts that set the name below the counts move the title away from the back arrow.
  const allowsSingleWord = title !== undefined && title.frame.left > 0.75 * counts.left;
  const text = findLineBelowCounts(rows, counts)?.text ?? "";
  return { name: isLikelyName(text, { handle, allowsSingleWord }) ? cleanDisplayName(text) : null, handle };
}

function mirrorLines(lines: RecognizedLine[]): RecognizedLine[] {
  const rightEdge = getRight(getBoundingFrame(lines));
  return lines.map(({ text, frame }) => ({ text, frame: { ...frame, left: rightEdge - getRight(frame) } }));
}

/** In a right-to-left interface, the space for the avatar is to the right of the counts. */
function isRightToLeft(lines: RecognizedLine[]): boolean {
  const counts = findCountsFrame(groupIntoRows(lines));
  if (!counts || counts.left > counts.width / 2) return false;
  const bounds = getBoundingFrame(lines);
  return getRight(bounds) - getRight(counts) > counts.left - bounds.left;
}

export function parseProfileScreenshot(lines: RecognizedLine[]): ScreenshotProfile {
  return parseLeftToRight(isRightToLeft(lines) ? mirrorLines(lines) : lines);
}
