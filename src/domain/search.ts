import removeAccents from "remove-accents";

// Everything but printable ASCII, so line breaks and tabs too.
const NON_ASCII_RUN = /[^ -~]+/g;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible formatting characters.
// Other combining marks, such as Devanagari vowels and Japanese voicing marks, distinguish words.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u0652]|[\u00ad\u200b\u200e\u200f]|\ufe0f/g;

function foldNonAsciiText(text: string): string {
  const baseLetters = text.normalize("NFKD").replace(IGNORED_MARKS, "").normalize("NFC");
  return removeAccents(baseLetters)
    .toLowerCase()
    .replaceAll("ß", "ss")
    .replaceAll("ς", "σ")
    .replace(/[‘’‚ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\s/g, " ");
}

// In Latin scripts nearly every run is one accented letter, and a sync or restore folds thousands of notes.
const foldedCharacters = new Map<string, string>();

function foldNonAsciiRun(run: string): string {
  if (run.length > 1) return foldNonAsciiText(run);
  const foldedText = foldedCharacters.get(run) ?? foldNonAsciiText(run);
  foldedCharacters.set(run, foldedText);
  return foldedText;
}

/** Folds case, accents, curly quotes and white space, so that text and queries compare by substring. */
export function normalizeSearchText(text: string): string {
  const foldedText = text.normalize("NFC").replace(NON_ASCII_RUN, foldNonAsciiRun).toLowerCase().trim();
  return foldedText.includes("  ") ? foldedText.replace(/ +/g, " ") : foldedText;
}

const SNIPPET_LEAD_LENGTH = 22;
const SNIPPET_LENGTH = 120;

/** Returns the part of `text` that starts just before the first match of `query`, as one line. */
export function createSearchSnippet(text: string, query: string): string {
  const normalizedQuery = normalizeSearchText(query);
  const characters = [...text.replace(/\s+/g, " ").trim()];

  // Normalization changes lengths, so bisect for the shortest prefix of `text` that holds the match.
  let lowerBound = 0;
  let matchEnd = characters.length;
  while (lowerBound < matchEnd) {
    const middle = Math.floor((lowerBound + matchEnd) / 2);
    if (normalizeSearchText(characters.slice(0, middle).join("")).includes(normalizedQuery)) {
      matchEnd = middle;
    } else {
      lowerBound = middle + 1;
    }
  }

  const matchStart = matchEnd - normalizedQuery.length;
  const leadStart = matchStart - SNIPPET_LEAD_LENGTH;
  if (leadStart <= 0) return characters.slice(0, SNIPPET_LENGTH).join("");

  const wordStart = leadStart + characters.slice(leadStart, matchStart).indexOf(" ") + 1;
  return `…${characters.slice(wordStart, wordStart + SNIPPET_LENGTH).join("")}`;
}
