import { uniq } from "es-toolkit";

import { type HouseNumber, parseHouseNumber, splitWords } from "../address-format";
import { isStopWord, isStreetType, listSynonyms } from "./vocabulary";

/** One typed word, with the indexed words that it may stand for. */
export interface QueryTerm {
  word: string;
  synonyms: string[];
  /** Whether longer words that start with `word` match. */
  isPrefix: boolean;
  corrections: string[];
  prefixCorrections: string[];
}

/** One way to read a query. In "12 5th Avenue 10001", either "12" or nothing is the house number. */
export interface Interpretation {
  terms: QueryTerm[];
  houseNumber: (HouseNumber & { isPrefix: boolean }) | null;
}

const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 40;
const MIN_INNER_PREFIX_LENGTH = 3;
const MAX_HOUSE_NUMBER_CANDIDATE_COUNT = 4;

const UNIT_PATTERN =
  /\b(apartment|apt|flat|floor|room|suite|unit)\b[.\s#]*(\d+[a-z]?|[a-z]\d*)\b|(?<=\d.*)#\s*\w+/gi;
const NUMBER_SIGN_PATTERN = /\b(no|nr)\b\.?\s*(?=\d)/gi;
const HOUSE_NUMBER_PATTERN = /^\d{1,6}( \d{1,4})* ?(\p{L}|bis|ter)?$/u;

/** Returns the searchable words of `text`. The map has no flat or suite numbers, so those are dropped. */
export function tokenizeQuery(text: string): string[] {
  const addressText = text
    .replace(UNIT_PATTERN, " ")
    .replace(NUMBER_SIGN_PATTERN, " ")
    // Separates "210Walnut" and "Hauptstraße5", but not "93rd" or a postcode such as "NP20".
    .replace(/(?<=\d)(?=\p{L}{4})|(?<=\p{L}{3})(?=\d)/gu, " ");
  return splitWords(addressText)
    .filter((word, index, words) => !isStopWord(word) || index === words.length - 1)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(""));
}

export function createTerms(words: string[]): QueryTerm[] {
  return words.map((word, index) => ({
    word,
    synonyms: listSynonyms(word),
    isPrefix:
      index === words.length - 1 ||
      (word.length >= MIN_INNER_PREFIX_LENGTH && !/\d/.test(word) && !isStreetType(word)),
    corrections: [],
    prefixCorrections: [],
  }));
}

/** Reads `terms[startIndex..endIndex)` as the house number, or returns null if they cannot be one. */
function interpretAsHouseNumber(
  text: string,
  terms: QueryTerm[],
  startIndex: number,
  endIndex: number,
): Interpretation | null {
  const numberWords = terms.slice(startIndex, endIndex).map((term) => term.word);
  const numberText = numberWords.join(" ");
  const previousWord = terms[startIndex - 1]?.word;
  // "Main Street 90210" and "NP20 4A" end with a postcode.
  const isPostcode =
    previousWord !== undefined && (/^\d{5}/.test(numberText) || /^[a-z]+\d/.test(previousWord));
  if (endIndex > terms.length || isPostcode || !HOUSE_NUMBER_PATTERN.test(numberText)) {
    return null;
  }
  // Recovers the punctuation that normalization removed from "48/5" or "212-15", and rejects a half of either.
  const labelPattern = new RegExp(`(?<!\\d[-/]?)${numberWords.join("\\W+")}(?![-/]?\\d)`, "i");
  const houseNumber = parseHouseNumber(labelPattern.exec(text.normalize("NFKC"))?.[0] ?? "");
  return (
    houseNumber && {
      terms: terms.toSpliced(startIndex, numberWords.length),
      houseNumber: { ...houseNumber, isPrefix: endIndex === terms.length },
    }
  );
}

/** Returns the reading without a house number, then one for each run of `terms` that could be one. */
export function listInterpretations(text: string, terms: QueryTerm[]): Interpretation[] {
  // One building can carry a list of numbers: "13; 14; 15 Mill Road".
  const leadingNumberCount = Math.max(
    1,
    terms.findIndex((term) => !/^\d+$/.test(term.word)),
  );
  const numberedInterpretations = terms
    .flatMap((_, index) =>
      uniq([1, 2, index === 0 ? leadingNumberCount : 1]).map((wordCount) =>
        interpretAsHouseNumber(text, terms, index, index + wordCount),
      ),
    )
    .filter((interpretation) => interpretation !== null)
    .slice(0, MAX_HOUSE_NUMBER_CANDIDATE_COUNT);
  return [{ terms, houseNumber: null }, ...numberedInterpretations];
}
