import { type GeoCoordinates, type GeoSuggestion, MAX_SUGGESTION_COUNT } from "@fondly/api-contract";
import { difference } from "es-toolkit";
import type pg from "pg";

import { runTransaction } from "../../database";
import { calculateDistanceKm } from "../geometry";
import { findCandidates, findTownsByName, type SearchContext } from "./candidates";
import { createTerms, listInterpretations, type QueryTerm, tokenizeQuery } from "./parse-query";
import { createMatches, formatPlace, isWholeNameMatched, type Match, rankMatches } from "./ranking";
import { correctSpacing, correctSpelling } from "./spelling";
import { isStreetType } from "./vocabulary";

const MIN_LEADING_TERM_COUNT = 2;
const MAX_LEADING_TERM_COUNT = 6;
const TOWN_NAME_WORD_COUNTS = [1, 2, 3, 4];
const MAX_MENTIONED_TOWN_COUNT = 3;
const SAME_AREA_DISTANCE_KM = 15;

async function findMatches(context: SearchContext, termLists: QueryTerm[][]): Promise<Match[]> {
  const matches: Match[] = [];
  for (const interpretation of termLists.flatMap((terms) => listInterpretations(context.text, terms))) {
    const candidates = await findCandidates(context, interpretation);
    matches.push(...candidates.flatMap((candidate) => createMatches(candidate, interpretation)));
  }
  return rankMatches(matches);
}

/** Drops trailing terms, such as a county or postcode that the map lacks, until a street or venue matches. */
async function findLeadingMatches(context: SearchContext, terms: QueryTerm[]): Promise<Match[]> {
  const maxTermCount = Math.min(terms.length - 1, MAX_LEADING_TERM_COUNT);
  // A street type is dropped only as the last word, where it may be a mistake for another.
  const streetTypeIndex = terms.slice(0, -1).findIndex((term) => isStreetType(term.word));
  const minTermCount = Math.max(MIN_LEADING_TERM_COUNT, streetTypeIndex + 1);
  for (let termCount = maxTermCount; termCount >= minTermCount; termCount--) {
    const leadingTerms = terms.slice(0, termCount).map((term) => ({ ...term, isPrefix: false }));
    const matches = await findMatches(context, [leadingTerms]);
    const wholeMatches = matches.filter(
      (match) => match.candidate.kind !== "town" && isWholeNameMatched(match),
    );
    if (wholeMatches.length > 0) return wholeMatches;
  }
  return [];
}

/** Returns the towns named in an address, which is the best available answer outside the imported regions. */
async function findMentionedTowns(
  context: SearchContext,
  words: string[],
  streetWords: string[],
): Promise<GeoSuggestion[]> {
  const streetTypeIndex = words.findIndex(isStreetType);
  if (streetTypeIndex < 0 && !/[\d,]/.test(context.text)) {
    return [];
  }
  const townWords = streetTypeIndex < 0 ? difference(words, streetWords) : words.slice(streetTypeIndex + 1);
  const nameKeys = townWords.flatMap((_, index) =>
    TOWN_NAME_WORD_COUNTS.map((wordCount) => townWords.slice(index, index + wordCount).join(" ")),
  );
  // GeoNames has "New York City" where an address has "New York".
  const cityKeys = nameKeys.map((nameKey) => `${nameKey} city`);
  return (await findTownsByName(context, [...nameKeys, ...cityKeys], townWords)).map(formatPlace);
}

/** Puts a town that `words` name before `matches`, unless one of them lies in it. */
async function prependMentionedTowns(
  context: SearchContext,
  words: string[],
  matches: Match[],
): Promise<GeoSuggestion[]> {
  const places = matches.map((match) => match.suggestion);
  const towns = await findMentionedTowns(context, words, matches[0]?.candidate.nameKey.split(" ") ?? []);
  const placesInTowns = places.filter((place) =>
    towns.some((town) => calculateDistanceKm(town, place) <= SAME_AREA_DISTANCE_KM),
  );
  // "10 High Street, Bristol" must not lead with the High Street of another town.
  return placesInTowns.length > 0 ? placesInTowns : [...towns.slice(0, MAX_MENTIONED_TOWN_COUNT), ...places];
}

async function listSuggestions(context: SearchContext, words: string[]): Promise<GeoSuggestion[]> {
  const exactMatches = await findMatches(context, [createTerms(words)]);
  if (exactMatches.length > 0) {
    return exactMatches.map((match) => match.suggestion);
  }
  const correctedTerms = await correctSpelling(context.database, words);
  const respacedTermLists = await correctSpacing(context.database, words);
  const correctedMatches = await findMatches(context, [correctedTerms, ...respacedTermLists]);
  if (correctedMatches[0] && correctedMatches[0].suggestion.kind !== "street") {
    return correctedMatches.map((match) => match.suggestion);
  }
  const matches =
    correctedMatches.length > 0 ? correctedMatches : await findLeadingMatches(context, correctedTerms);
  return prependMentionedTowns(context, words, matches);
}

/** Searches for `text` as typed, else with typos corrected, else for the part of it that is known. */
export async function suggestAddresses(
  pool: pg.Pool,
  text: string,
  near?: GeoCoordinates,
): Promise<GeoSuggestion[]> {
  const words = tokenizeQuery(text);
  if (words.length === 0) {
    return [];
  }
  return runTransaction(pool, async (database) => {
    // One snapshot, so that an import cannot replace a street between the reads of it and of its houses.
    // Compiling a statement takes longer than any of these runs.
    await database.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY; SET LOCAL jit = off");
    const suggestions = await listSuggestions({ database, text, near }, words);
    return suggestions.slice(0, MAX_SUGGESTION_COUNT);
  });
}
