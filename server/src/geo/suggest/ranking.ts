import type { GeoSuggestion } from "@fondly/api-contract";
import { meanBy, uniqBy } from "es-toolkit";

import {
  formatStreetLine,
  HOUSE_NUMBER_SEPARATOR,
  type HouseNumber,
  joinAddressParts,
} from "../address-format";
import { calculateDistanceKm } from "../geometry";
import type { House, Place } from "../places";
import type { Candidate } from "./candidates";
import type { Interpretation, QueryTerm } from "./parse-query";
import { isStopWord, isStreetType } from "./vocabulary";

export interface Match {
  suggestion: GeoSuggestion;
  candidate: Candidate;
  interpretation: Interpretation;
  score: number;
}

const WORD_SCORES = { exact: 1, prefix: 0.7, correction: 0.65, prefixCorrection: 0.45 };
const WEIGHTS = { nameCoverage: 3, termCoverage: 1, firstWord: 0.8, completeName: 1, completeTownName: 2 };
// Below the gain of a complete name: an unmapped "25 High Street" outranks a mapped "25 Highfield Street".
const MAPPED_NUMBER_BONUS = 1.2;
const LONGER_NUMBER_PENALTY = 0.1;
// "21215" is a common spelling of "212-15", but "13" is not one of "1-3".
const MIN_UNHYPHENATED_NUMBER_LENGTH = 4;
const SAME_STREET_DISTANCE_KM = 5;

function scoreWord(term: QueryTerm, word: string): number {
  if (term.synonyms.includes(word)) return WORD_SCORES.exact;
  if (term.isPrefix && word.startsWith(term.word)) return WORD_SCORES.prefix;
  if (term.corrections.includes(word)) return WORD_SCORES.correction;
  return term.prefixCorrections.some((prefix) => word.startsWith(prefix)) ? WORD_SCORES.prefixCorrection : 0;
}

function listNameWords({ nameKey }: Candidate): string[] {
  return nameKey.split(" ").filter((word) => !isStopWord(word));
}

function scoreName(candidate: Candidate, terms: QueryTerm[]): number {
  const nameWords = listNameWords(candidate);
  if (!terms[0] || !nameWords[0]) {
    return 0;
  }
  const nameCoverage = meanBy(nameWords, (word) => Math.max(...terms.map((term) => scoreWord(term, word))));
  const termCoverage = meanBy(terms, (term) => Number(nameWords.some((word) => scoreWord(term, word) > 0)));
  const completeNameWeight = candidate.kind === "town" ? WEIGHTS.completeTownName : WEIGHTS.completeName;
  return (
    WEIGHTS.nameCoverage * nameCoverage +
    WEIGHTS.termCoverage * termCoverage +
    WEIGHTS.firstWord * Number(scoreWord(terms[0], nameWords[0]) > 0) +
    completeNameWeight * Number(nameCoverage === 1)
  );
}

/** Whether the query has a term for each word of the matched name, its street type aside. */
export function isWholeNameMatched({ candidate, interpretation }: Match): boolean {
  return listNameWords(candidate).every(
    (word) => isStreetType(word) || interpretation.terms.some((term) => scoreWord(term, word) > 0),
  );
}

export function formatPlace({ kind, name, detail, townName, lat, lng }: Place): GeoSuggestion {
  const addressParts = { street: [name, townName], venue: [detail], town: [name, detail] }[kind];
  return { kind, name, detail, address: joinAddressParts(addressParts), lat, lng };
}

function formatHouse(street: Place, { label, postcode, lat, lng }: House): GeoSuggestion {
  const name = formatStreetLine(label, street);
  const address = joinAddressParts([name, street.townName, postcode]);
  return { kind: "address", name, detail: joinAddressParts([street.detail, postcode]), address, lat, lng };
}

/** Many streets are mapped without all their houses, so the typed number is kept, at the closest known one. */
function formatUnmappedHouse(street: Place, { label }: HouseNumber): GeoSuggestion {
  const { lat, lng } = street.houses[0] ?? street;
  return formatPlace({ ...street, name: formatStreetLine(label, street), lat, lng });
}

function findMappedHouse(houses: House[], { key }: HouseNumber): House | undefined {
  return (
    houses.find((house) => house.key === key) ??
    houses.find((house) => key.length >= MIN_UNHYPHENATED_NUMBER_LENGTH && house.key.replace(" ", "") === key)
  );
}

/** Returns the scored suggestions that `candidate` gives under `interpretation`. */
export function createMatches(candidate: Candidate, interpretation: Interpretation): Match[] {
  const { terms, houseNumber } = interpretation;
  const score = candidate.baseScore + scoreName(candidate, terms);
  const createMatch = (suggestion: GeoSuggestion, bonus = 0): Match => ({
    suggestion,
    candidate,
    interpretation,
    score: score + bonus,
  });
  if (!houseNumber) {
    return [createMatch(formatPlace(candidate))];
  }

  const mappedHouse = findMappedHouse(candidate.houses, houseNumber);
  const longerHouses = candidate.houses
    .filter((house) => house !== mappedHouse && house.key.startsWith(houseNumber.key))
    .filter((house) => !HOUSE_NUMBER_SEPARATOR.test(house.label))
    .filter((house) => houseNumber.isPrefix || !/\d/.test(house.key.charAt(houseNumber.key.length)));
  return [
    mappedHouse
      ? createMatch(formatHouse(candidate, mappedHouse), MAPPED_NUMBER_BONUS)
      : createMatch(formatUnmappedHouse(candidate, houseNumber)),
    ...longerHouses.map((house) => createMatch(formatHouse(candidate, house), -LONGER_NUMBER_PENALTY)),
  ];
}

/** Whether `match` only guesses at a house that `other` locates, or at a number that `other` explains. */
function isSupersededBy(match: Match, other: Match): boolean {
  if (match.suggestion.kind !== "street" || !match.interpretation.houseNumber) {
    return false;
  }
  if (other.candidate.id === match.candidate.id) {
    return (
      other.interpretation !== match.interpretation &&
      (!other.interpretation.houseNumber || other.score > match.score)
    );
  }
  // A street that crosses a town border is indexed once for each town.
  return (
    other.suggestion.kind === "address" &&
    other.candidate.nameKey === match.candidate.nameKey &&
    findMappedHouse(other.candidate.houses, match.interpretation.houseNumber) !== undefined &&
    calculateDistanceKm(match.suggestion, other.suggestion) <= SAME_STREET_DISTANCE_KM
  );
}

/** Sorts `matches` best first, without duplicates such as those from overlapping regions. */
export function rankMatches(matches: Match[]): Match[] {
  const sortedMatches = matches
    .filter((match) => !matches.some((other) => isSupersededBy(match, other)))
    .sort((first, second) => second.score - first.score);
  return uniqBy(sortedMatches, ({ suggestion }) => `${suggestion.name}\n${suggestion.detail}`);
}
