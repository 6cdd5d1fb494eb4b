/** In pixels from the image's top left corner. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  frame: Frame;
}

export interface CountsFrame extends Frame {
  /** Each label is beside its count, not under it. */
  isInline: boolean;
}

const COUNT_COLUMN_COUNT = 3;

/** A number with any separators and an optional short unit: "1,482", "10.4K", "1 234", "12,5 mil", "1.2万". */
const COUNTS_PATTERN = /^(?:\p{Nd}[\p{Nd}.,'’٫٬\s]*(?:[\p{L}\p{M}]{1,4}\.?\s*|$)){1,3}$/u;
const NUMBER_PATTERN = /\p{Nd}+(?:[.,'’٫٬]\p{Nd}+)*/gu;
/** Splits "87 posts 1 204 followers" into its labels. */
const SPACED_NUMBER_PATTERN = /\p{Nd}+(?:[.,'’\s]\p{Nd}+)*/gu;
const LABEL_PATTERN = /\p{L}\p{M}*\p{L}/u;

function getCenterY({ frame }: RecognizedLine): number {
  return frame.top + frame.height / 2;
}

/** Returns rows from top to bottom, each from left to right. Recognition returns lines in no fixed order. */
export function groupIntoRows(lines: RecognizedLine[]): RecognizedLine[][] {
  const sortedLines = lines
    // Recognition can read a lone 0 as the letter O.
    .map((line) => ({ ...line, text: line.text.trim().replace(/^[oO]$/, "0") }))
    .filter(({ text }) => text !== "")
    .sort((first, second) => getCenterY(first) - getCenterY(second) || first.frame.left - second.frame.left);

  const rows: [RecognizedLine, ...RecognizedLine[]][] = [];
  for (const line of sortedLines) {
    const row = rows.at(-1);
    if (row && getCenterY(line) - getCenterY(row[0]) < row[0].frame.height / 2) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((first, second) => first.frame.left - second.frame.left));
}

export function getBoundingFrame(lines: RecognizedLine[]): Frame {
  const frames = lines.map(({ frame }) => frame);
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

function countMatches(lines: RecognizedLine[], pattern: RegExp): number {
  return lines.flatMap(({ text }) => text.match(pattern) ?? []).length;
}

function isCountLine({ text }: RecognizedLine): boolean {
  return COUNTS_PATTERN.test(text);
}

/** Recognition can skip a lone digit, or merge neighbouring columns into one line. */
function findStackedCounts(row: RecognizedLine[], linesBelow: RecognizedLine[]): RecognizedLine[] | null {
  const numbers = row.filter(isCountLine);
  if (countMatches(numbers, NUMBER_PATTERN) < COUNT_COLUMN_COUNT - 1) return null;

  const { top, height } = getBoundingFrame(numbers);
  const labels = linesBelow.filter(
    ({ text, frame }) => frame.top < top + 2 * height && !/\p{Nd}/u.test(text),
  );
  const labelWordCount = countMatches(labels, /[\p{L}\p{M}]+/gu);
  const isTable = numbers.length > COUNT_COLUMN_COUNT;
  return labelWordCount >= COUNT_COLUMN_COUNT && !isTable
    ? [...numbers, ...labels.slice(-COUNT_COLUMN_COUNT)]
    : null;
}

/** A wide layout sets each label beside its count, and recognition can merge the two in any layout. */
function findInlineCounts(row: RecognizedLine[]): RecognizedLine[] | null {
  const counts = row.filter(({ text }) => /\p{Nd}/u.test(text));
  const labels = counts
    .flatMap(({ text }) => text.split(SPACED_NUMBER_PATTERN))
    .filter((part) => LABEL_PATTERN.test(part));
  const numberCount = countMatches(counts, SPACED_NUMBER_PATTERN);
  if (numberCount !== COUNT_COLUMN_COUNT || labels.length < COUNT_COLUMN_COUNT) return null;

  // A sentence that holds three numbers is one line, and leaves no space for the avatar on its left.
  const { left, height } = getBoundingFrame(counts);
  return counts.length === COUNT_COLUMN_COUNT || left > 3 * height ? counts : null;
}

/** Returns the frame around the post, follower and following counts and their labels. */
export function findCountsFrame(rows: RecognizedLine[][]): CountsFrame | null {
  for (const [rowIndex, row] of rows.entries()) {
    const stackedLines = findStackedCounts(row, rows.slice(rowIndex + 1, rowIndex + 3).flat());
    const lines = stackedLines ?? findInlineCounts(row);
    if (lines) return { ...getBoundingFrame(lines), isInline: !stackedLines };
  }

  // Labels in a script that the recognizer lacks are missing, which leaves a single row of three numbers.
  const [numberRow, ...otherNumberRows] = rows.filter(
    (row) => row.length === COUNT_COLUMN_COUNT && row.every(isCountLine),
  );
  return numberRow && otherNumberRows.length === 0
    ? { ...getBoundingFrame(numberRow), isInline: false }
    : null;
}
