import { uniq } from "es-toolkit";

import type { Queryable } from "../../database";
import { createTerms, type QueryTerm } from "./parse-query";
import { isStreetType, listSynonyms } from "./vocabulary";

const ALPHABETS = [
  "abcdefghijklmnopqrstuvwxyz",
  "абвгдежзиклмнопрстуфхцчшщъыьэюяєіј",
  "αβγδεζηθικλμνξοπρστυφχψως",
];
// A shorter prefix is one edit away from a large part of the dictionary.
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const MIN_CORRECTED_WORD_LENGTH = 2;
const MAX_CORRECTED_WORD_COUNT = 3;
const MAX_RESPACING_COUNT = 3;

function listSplits(word: string): [head: string, tail: string][] {
  return Array.from({ length: word.length + 1 }, (_, index) => [word.slice(0, index), word.slice(index)]);
}

function findAlphabet(word: string): string | undefined {
  return ALPHABETS.find((alphabet) => [...word].every((letter) => alphabet.includes(letter)));
}

/** Returns every string one deletion, transposition, substitution or insertion away from `word`. */
function listEdits(word: string): string[] {
  const alphabet = findAlphabet(word) ?? "";
  const edits = listSplits(word).flatMap(([head, tail]) => [
    head + tail.slice(1),
    head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    ...[...alphabet].flatMap((letter) => [head + letter + tail.slice(1), head + letter + tail]),
  ]);
  return [...new Set(edits)].filter((edit) => edit !== word && edit.length >= MIN_CORRECTED_WORD_LENGTH);
}

/** Returns each variant of `words` with one space removed, inserted or moved, and the words that it creates. */
function listRespacings(words: string[]): { words: string[]; newWords: string[] }[] {
  return words.flatMap((word, index) => {
    if (!findAlphabet(word)) return [];
    const splits = listSplits(word).slice(2, -2);
    const nextWord = words[index + 1] ?? "";
    const shiftedSplits = listSplits(word + nextWord).filter(
      ([head]) => Math.abs(head.length - word.length) === 1,
    );
    const joins = nextWord && findAlphabet(nextWord) ? [[word + nextWord], ...shiftedSplits] : [];
    return [
      ...joins.map((newWords) => ({ words: words.toSpliced(index, 2, ...newWords), newWords })),
      ...splits.map((newWords) => ({ words: words.toSpliced(index, 1, ...newWords), newWords })),
    ];
  });
}

async function findKnownWords(database: Queryable, words: string[]): Promise<Set<string>> {
  const { rows } = await database.query<{ word: string }>("SELECT word FROM geo_words WHERE word = ANY($1)", [
    words,
  ]);
  return new Set([...rows.map((row) => row.word), ...words.filter(isStreetType)]);
}

async function findKnownPrefixes(database: Queryable, prefixes: string[]): Promise<string[]> {
  const { rows } = await database.query<{ prefix: string }>(
    `SELECT prefix FROM unnest($1::text[]) AS prefix
     WHERE starts_with((SELECT min(word) FROM geo_words WHERE word >= prefix), prefix)`,
    [prefixes],
  );
  return rows.map((row) => row.prefix);
}

/**
 * Returns the words of `words` that may hold the typo: those that the dictionary lacks, or else any,
 * because among 135,000 towns many a typo is the name of another place.
 */
async function findSuspectWords(database: Queryable, words: string[]): Promise<string[]> {
  const correctableWords = words.filter(
    (word) => word.length >= MIN_CORRECTED_WORD_LENGTH && findAlphabet(word) && !isStreetType(word),
  );
  const knownWords = await findKnownWords(database, correctableWords);
  const unknownWords = correctableWords.filter((word) => !knownWords.has(word));
  const longWords = correctableWords.filter((word) => word.length > MIN_CORRECTED_WORD_LENGTH);
  // The last word may be unknown only because it is incomplete.
  const hasUnknownWord = unknownWords.some((word) => word !== words.at(-1));
  return uniq(hasUnknownWord ? unknownWords : [...unknownWords, ...longWords]).slice(
    0,
    MAX_CORRECTED_WORD_COUNT,
  );
}

/** Returns the terms of `words`, with the dictionary words that are one edit away from a suspected typo. */
export async function correctSpelling(database: Queryable, words: string[]): Promise<QueryTerm[]> {
  const suspectWords = await findSuspectWords(database, words);
  const editsByIndex = words.map((word) => (suspectWords.includes(word) ? listEdits(word) : []));
  const knownWords = await findKnownWords(database, editsByIndex.flat());
  const lastWordEdits = editsByIndex.at(-1) ?? [];
  const knownPrefixes = await findKnownPrefixes(
    database,
    lastWordEdits.filter((edit) => edit.length >= MIN_CORRECTED_PREFIX_LENGTH),
  );
  return createTerms(words).map((term, index) => ({
    ...term,
    corrections: [
      ...(editsByIndex[index] ?? []).filter((edit) => knownWords.has(edit)),
      // The digits of a mistyped ordinal such as "93dr".
      ...(/^\d+(?=[a-z]+$)/.exec(term.word) ?? []),
    ].flatMap(listSynonyms),
    prefixCorrections: index === words.length - 1 ? knownPrefixes : [],
  }));
}

/** Returns the likeliest variants of `words` with a misplaced space corrected: "walnutstreet", "river side". */
export async function correctSpacing(database: Queryable, words: string[]): Promise<QueryTerm[][]> {
  const respacings = listRespacings(words);
  const knownWords = await findKnownWords(
    database,
    respacings.flatMap((respacing) => respacing.newWords),
  );
  const getShortestLength = (newWords: string[]): number => Math.min(...newWords.map((word) => word.length));
  return respacings
    .filter(({ newWords }) => newWords.every((word) => knownWords.has(word)))
    .sort((first, second) => getShortestLength(second.newWords) - getShortestLength(first.newWords))
    .slice(0, MAX_RESPACING_COUNT)
    .map((respacing) => createTerms(respacing.words));
}
