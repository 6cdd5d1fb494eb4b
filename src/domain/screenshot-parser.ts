// Finds a profile by its layout, so that no interface language is assumed. The anchor is the row of post, follower
// and following counts: the handle is in the title bar above it, and the name is either directly above the counts
// or the first line under the avatar. Distances are in line heights, so the screen size does not matter.
import { parseInstagramHandle } from "./instagram";
import { cleanDisplayName } from "./screenshot-name";
import { findCountsFrame, type Frame, groupIntoRows, type RecognizedLine } from "./screenshot-rows";

export interface ScreenshotProfile {
  name: string | null;
  handle: string | null;
}

/** Returns the handle in a title-bar line, where the back arrow, badges and menu icons read as stray characters. */
function parseTitle(text: string): string | null {
  const words = text
    .replace(/(\.{2,}|…)/g, (dots, _group, offset) => (/\w/.test(text.charAt(offset - 1)) ? dots : " "))
    .replace(/(?<=\w) ?([._]) ?(?=\w)/g, "$1")
    .split(/[^\p{L}\p{N}._:%…]+/u)
    .filter((word) => word.length > 1);
  const [word] = words;
  if (word === undefined || words.length > 1 || !/[a-z]/.test(word)) return null;
  return parseInstagramHandle(word);
}

function isStatusBar(row: RecognizedLine[]): boolean {
  return row.some(({ text }) => /(^|\s)\d{1,2}[:.h]\d\d(?![\w.])|\d ?%|% ?\d/.test(text));
}

function getBottom({ top, height }: Frame): number {
  return top + height;
}

function findNameAboveCounts(rowsAbove: RecognizedLine[][], counts: Frame): RecognizedLine | undefined {
  return rowsAbove
    .flat()
    .findLast(
      ({ frame }) =>
        Math.abs(frame.left - counts.left) <= frame.height &&
        counts.top - getBottom(frame) <= 1.8 * frame.height,
    );
}

/** The name starts at the screen's margin. A button's label is centred, and shares its row with another. */
function findNameUnderAvatar(rows: RecognizedLine[][], counts: Frame): RecognizedLine | undefined {
  const rowsBelow = rows.filter((row) => row.every(({ frame }) => frame.top >= getBottom(counts)));
  const [line, nextLine] = rowsBelow[0] ?? [];
  if (!line) return undefined;

  const { left, top, width, height } = line.frame;
  const isAtMargin = left < counts.left / 4;
  const isNearAvatar = top - getBottom(counts) <= 6 * height;
  const isButtonRow = nextLine !== undefined && nextLine.frame.left - (left + width) > 3 * height;
  return isAtMargin && isNearAvatar && !isButtonRow ? line : undefined;
}

export function parseProfileScreenshot(lines: RecognizedLine[]): ScreenshotProfile {
  const rows = groupIntoRows(lines);
  const counts = findCountsFrame(rows);
  if (!counts) return { name: null, handle: null };

  const rowsAbove = rows
    .map((row) => row.filter(({ frame }) => frame.top + frame.height / 2 < counts.top))
    .filter((row) => !isStatusBar(row));
  const nameLine = findNameAboveCounts(rowsAbove, counts) ?? findNameUnderAvatar(rows, counts);
  // The title is set in the largest type. A note over the avatar and a link back to another app are smaller.
  const [handle = null] = rowsAbove
    .flat()
    .filter((line) => line !== nameLine)
    .sort((first, second) => second.frame.height - first.frame.height)
    .flatMap(({ text }) => parseTitle(text) ?? []);

  return { name: nameLine ? cleanDisplayName(nameLine.text) : null, handle };
}
