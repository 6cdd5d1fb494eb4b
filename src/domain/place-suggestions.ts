import { type GeoSuggestion, MIN_SUGGEST_QUERY_LENGTH, normalizeAddressText } from "@fondly/api-contract";

import type { AddressValue } from "./address";
import { getPlaceKey, type PlaceFields } from "./place";
import { formatCount, joinDetails } from "./text-format";

export interface PastPlace extends PlaceFields {
  visitCount: number;
  /** One name per person, most recent date first. */
  personNames: string[];
}

export interface PlaceSelection {
  /** "geocoded" and "current" come from the device's own maps. */
  kind: GeoSuggestion["kind"] | "past" | "geocoded" | "current";
  place: PlaceFields;
}

interface PlaceSuggestion extends PlaceSelection {
  /** The second line of the suggestion's row. The first is the place's name. */
  detail: string;
}

const MAX_NAMED_PERSON_COUNT = 3;
const MAX_DATE_TOWN_COUNT = 2;

/** Returns "Twice, with Theo and Noor" or "9 times, with Maya, Theo and 3 others". */
export function formatVisits({
  visitCount,
  personNames,
}: Pick<PastPlace, "visitCount" | "personNames">): string {
  const frequency = ["Once", "Twice"][visitCount - 1] ?? formatCount(visitCount, "time");
  const names =
    personNames.length > MAX_NAMED_PERSON_COUNT
      ? [...personNames.slice(0, 2), formatCount(personNames.length - 2, "other")]
      : personNames;
  const people = [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
  return people === "" ? frequency : `${frequency}, with ${people}`;
}

/** Returns the index in `text` at which the user began to type `town`. */
function findTownStart(text: string, town: GeoSuggestion): number {
  const townText = normalizeAddressText(`${town.name} ${town.detail}`);
  const nameWords = normalizeAddressText(town.name).split(" ");
  const suffixes = [...text.matchAll(/[^\s,]+/g)].map(({ index }) => ({
    index,
    suffix: normalizeAddressText(text.slice(index)),
  }));
  const match =
    suffixes.find(({ suffix }) => suffix.length >= MIN_SUGGEST_QUERY_LENGTH && townText.startsWith(suffix)) ??
    suffixes.findLast(({ suffix }) => suffix.split(" ")[0] === nameWords[0]) ??
    suffixes.find(({ suffix }) => suffix !== "" && ` ${nameWords.join(" ")}`.includes(` ${suffix}`));
  // A name that the server corrected has no match, and is taken to be the last words.
  return (match ?? suffixes.at(-nameWords.length))?.index ?? 0;
}

/** A town completes the text before it, so that choosing "London" keeps "10 Downing Street". */
function createSearchSuggestion(result: GeoSuggestion, text: string): PlaceSuggestion {
  const { kind, name, detail, address, lat, lng } = result;
  const street = kind === "town" ? text.slice(0, findTownStart(text, result)).trim().replace(/,$/, "") : "";
  if (street === "") return { kind, detail, place: { name, address, lat, lng } };
  return {
    kind,
    detail: joinDetails(["Town center", detail]),
    place: { name: `${street}, ${name}`, address: `${street}, ${address}`, lat, lng },
  };
}

/** A date's place is rarely a whole town, so only the best towns among `searchResults` are kept for one. */
export function limitTownResults(searchResults: GeoSuggestion[]): GeoSuggestion[] {
  const excessTowns = searchResults.filter(({ kind }) => kind === "town").slice(MAX_DATE_TOWN_COUNT);
  return searchResults.filter((result) => !excessTowns.includes(result));
}

/** Lists `pastPlaces`, and then the `searchResults` for `text` that are not among them. */
export function mergeSuggestions(
  pastPlaces: PastPlace[],
  searchResults: GeoSuggestion[],
  text: string,
): PlaceSuggestion[] {
  const pastSuggestions = pastPlaces.map(({ visitCount, personNames, ...place }): PlaceSuggestion => {
    const isNameAmbiguous = pastPlaces.filter(({ name }) => name === place.name).length > 1;
    const detail = joinDetails([formatVisits({ visitCount, personNames }), isNameAmbiguous && place.address]);
    return { kind: "past", place, detail };
  });
  const pastKeys = new Set(pastPlaces.map(getPlaceKey));
  const searchSuggestions = searchResults
    .map((result) => createSearchSuggestion(result, text))
    .filter(({ place }) => !pastKeys.has(getPlaceKey(place)));
  return [...pastSuggestions, ...searchSuggestions];
}

/** Returns a selection as one line. Geocoded text stays as typed, because a geocoder drops unit numbers. */
export function createAddressValue({ kind, place }: PlaceSelection): AddressValue {
  const { name, address, lat, lng } = place;
  if (kind === "geocoded") return { address: name, lat, lng };
  return { address: kind === "venue" ? [name, address].filter(Boolean).join(", ") : address, lat, lng };
}
