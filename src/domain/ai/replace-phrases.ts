import { normalizeSearchText } from "../search";

const WORD_INTERIOR = /^[\p{Ll}\d]{2}$/u;

/** Folds each character separately. `sourceIndexes` maps an offset in `foldedText` to its index in `characters`. */
function foldCharacters(characters: string[]): { foldedText: string; sourceIndexes: number[] } {
  const foldedParts = characters.map((character) =>
    character === " " ? " " : normalizeSearchText(character),
  );
  return {
    foldedText: foldedParts.join(""),
    sourceIndexes: foldedParts.flatMap((part, index) => Array.from({ length: part.length }, () => index)),
  };
}

/**
 * Replaces each occurrence of `phrases`, ignoring case and accents, and merges overlapping ones. In a script without
 * letter case a phrase also matches inside a word, because such scripts attach particles or use no spaces.
 */
export function replacePhrases(text: string, phrases: string[], placeholder: string): string {
  const characters = [...text];
  const { foldedText, sourceIndexes } = foldCharacters(characters);
  const isInsideWord = (offset: number): boolean =>
    offset > 0 && WORD_INTERIOR.test(foldedText.slice(offset - 1, offset + 1));
  const isMatched = characters.map(() => false);

  for (const phrase of new Set(phrases.map(normalizeSearchText).filter(Boolean))) {
    for (let start = foldedText.indexOf(phrase); start >= 0; start = foldedText.indexOf(phrase, start + 1)) {
      const end = start + phrase.length;
      if (!isInsideWord(start) && !isInsideWord(end))
        isMatched.fill(true, sourceIndexes[start], sourceIndexes[end]);
    }
  }
  return characters
    .map((character, index) => {
      if (!isMatched[index]) return character;
      return isMatched[index - 1] ? "" : placeholder;
    })
    .join("");
}
