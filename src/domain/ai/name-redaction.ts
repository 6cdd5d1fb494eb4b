// An ambiguous word is removed: losing "rose" from a note costs less than sending the name Rose.
import { normalizeSearchText } from "../search";
import { replacePhrases } from "./replace-phrases";

const NAME_PLACEHOLDER = "[name]";
const PLACEHOLDER_RUN = /\[name\](?:[ -]?\[name\])+/g;
const SURNAME_PREFIX = /\b[OD]['’](?=\[name\])/g;

const CASED_WORD = /[\p{Lu}\p{Ll}][\p{Lu}\p{Ll}\p{M}]*/gu;
const CAMEL_CASE_PART = /\p{Lu}?[\p{Ll}\p{M}]+/gu;
const CASELESS_WORD = /\p{Lo}[\p{Lo}\p{Lm}\p{M}]*/gu;
const EAST_ASIAN_RUN =
  /\p{Script=Han}+|\p{Script=Hangul}+|[\p{Script=Hiragana}ー]+|[\p{Script=Katakana}ー]+/gu;
// Chinese, Japanese and Korean write the family name and the given name without a space between them.
const SYLLABLE_PAIR = /(?=([\p{Script=Han}\p{Script=Hangul}]{2}))/gu;

/** The connecting words of a profile name such as "Sam from the gym". */
const STOP_WORDS = new Set(["the", "from", "of", "and", "at", "in", "on", "with"]);

const MIN_SHORT_FORM_LENGTH = 3;
const MAX_CASE_ENDING_LENGTH = 3;
// A shorter Latin stem, such as "mar" of Mara, would match many English words.
const MIN_LATIN_STEM_LENGTH = 4;
const MIN_STEM_LENGTH = 2;

interface NameIndex {
  words: Set<string>;
  stems: Set<string>;
  shortForms: Set<string>;
}

/** Returns "mary", "jane" and "maryjane" for "Mary-Jane", and "jurgen" and "juergen" for "Jürgen". */
function listCasedWords(name: string): string[] {
  const spellings = [
    name,
    name.replace(/\p{P}|\p{Lm}/gu, ""),
    name.replace(/\P{L}/gu, ""),
    name.replace(/[äöüø]/gi, "$&e").replace(/å/gi, "aa"),
  ];
  const words = spellings.flatMap((spelling) => spelling.match(CASED_WORD) ?? []).map(normalizeSearchText);
  const significantWords = words.filter((word) => word.length > 1 && !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

function listCaselessParts(name: string): string[] {
  return [
    ...(name.match(CASELESS_WORD) ?? []),
    ...(name.match(EAST_ASIAN_RUN) ?? []),
    ...[...name.matchAll(SYLLABLE_PAIR)].flatMap(([, pair]) => pair ?? []),
  ];
}

function listPrefixes(word: string, minLength: number, maxLength: number): string[] {
  return Array.from({ length: maxLength - minLength + 1 }, (_, index) => word.slice(0, minLength + index));
}

function createNameIndex(names: string[]): NameIndex {
  const words = [...new Set(names.flatMap(listCasedWords))];
  const stems = words
    .flatMap((word) => [word, word.replace(/(?:[aeiouyаеиоуыьяαεηιου]σ?)$/, "")])
    .filter((stem) => stem.length >= (/[a-z]/.test(stem) ? MIN_LATIN_STEM_LENGTH : MIN_STEM_LENGTH));
  const shortForms = words
    .flatMap((word) => listPrefixes(word, MIN_SHORT_FORM_LENGTH, word.length - 1))
    .filter((prefix) => !STOP_WORDS.has(prefix));
  return { words: new Set(words), stems: new Set(stems), shortForms: new Set(shortForms) };
}

function isName(word: string, { words, stems, shortForms }: NameIndex): boolean {
  const key = normalizeSearchText(word);
  // "maya", "mayas" and "mayaaa".
  if ([key, key.replace(/s$/, ""), key.replace(/(.)\1{2,}/g, "$1")].some((form) => words.has(form)))
    return true;

  const isCapitalized = /^\p{Lu}/u.test(word);
  // "Alex" for Alexandra.
  if (isCapitalized && shortForms.has(key)) return true;
  // "Łukaszem" for Łukasz and "Машей" for Маша.
  const minStemLength = Math.max(isCapitalized ? 1 : 3, key.length - MAX_CASE_ENDING_LENGTH);
  return listPrefixes(key, minStemLength, key.length).some((stem) => stems.has(stem));
}

/** Returns a function that removes every part of `names` from a text. */
export function createNameRedactor(names: string[]): (text: string) => string {
  const index = createNameIndex(names);
  // A whole name also covers initials with periods, digits and emoji.
  const phrases = [...names, ...names.flatMap(listCaselessParts)];
  const redactWord = (word: string): string => (isName(word, index) ? NAME_PLACEHOLDER : word);

  return function redactNames(text) {
    const textWithoutWords = text.replace(CASED_WORD, (word) =>
      isName(word, index) ? NAME_PLACEHOLDER : word.replace(CAMEL_CASE_PART, redactWord),
    );
    return replacePhrases(textWithoutWords, phrases, NAME_PLACEHOLDER)
      .replace(SURNAME_PREFIX, "")
      .replace(PLACEHOLDER_RUN, NAME_PLACEHOLDER);
  };
}
