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
/** A number followed by its label, as on a tablet or the website: "1,482 followers". */
const LABELLED_COUNT_PATTERN = /\p{Nd}\S{0,8}\s+\p{L}{2}/gu;

function getCenterY({ frame }: RecognizedLine): number {
  return frame.top + frame.height / 2;
}

/** Returns rows from top to bottom, each from left to right. Recognition returns lines in no fixed order. */
export function groupIntoRows(lines: RecognizedLine[]): RecognizedLine[][] {
  const sortedLines = lines
    .map((line) => ({ ...line, text: line.text.trim() }))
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

function getBoundingFrame(lines: RecognizedLine[]): Frame {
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
  // Recognition can read 0 as the letter O.
  return COUNTS_PATTERN.test(text) || /^[oO]$/.test(text);
}

/** Recognition can skip a lone digit, or merge neighbouring columns into one line. */
function findStackedCounts(row: RecognizedLine[], linesBelow: RecognizedLine[]): RecognizedLine[] | null {
  const numbers = row.filter(isCountLine);
  if (countMatches(numbers, /\S+/g) < COUNT_COLUMN_COUNT - 1) return null;

  const { top, height } = getBoundingFrame(numbers);
  const labels = linesBelow.filter(
    ({ text, frame }) => frame.top < top + 2.2 * height && !/\p{Nd}/u.test(text),
  );
  const labelWordCount = countMatches(labels, /[\p{L}\p{M}]+/gu);
  const isTable = numbers.length > COUNT_COLUMN_COUNT;
  return labelWordCount >= COUNT_COLUMN_COUNT && !isTable
    ? [...numbers, ...labels.slice(-COUNT_COLUMN_COUNT)]
    : null;
}

function findInlineCounts(row: RecognizedLine[]): RecognizedLine[] | null {
  const counts = row.filter(({ text }) => /^\p{Nd}/u.test(text));
  if (countMatches(counts, LABELLED_COUNT_PATTERN) !== COUNT_COLUMN_COUNT) return null;

  // The avatar takes the space on the left, unlike in a sentence that happens to hold three numbers.
  const { left, height } = getBoundingFrame(counts);
  return left > 5 * height ? counts : null;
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
