import {
  type GeoCoordinates,
  type GeoSuggestion,
  MIN_SUGGEST_QUERY_LENGTH,
  normalizeAddressText,
} from "@fondly/api-contract";

/** The format of assets/towns/towns.json, which the README beside it describes. */
export interface TownList {
  names: string[];
  lats: number[];
  lngs: number[];
  regionIndexes: number[];
  regions: string[];
  keys: string[];
  keyTownIndexes: number[];
}

/** A town with its region and country ends an address, so earlier words are not searched. */
const MAX_WORD_COUNT = 10;
const MAX_ABBREVIATION_LENGTH = 3;
/** About 150 km and 2,000 km. Towns within each radius rank before those beyond it. */
const NEARBY_RADII_DEGREES = [1.5, 20];
/** More rows would push the device's own lookup, which follows them, far behind the keyboard. */
const MAX_TOWN_COUNT = 4;

/** A house number and the next word, which names the street. After a comma, four digits can be a postcode. */
const STREET_START = /(?:^\s*\d{1,4}|,\s*\d{1,3})[a-z]?\s+[^\s,]+/gi;

/** Returns the index of the first key that is not less than `text`. */
function findLowerBound(keys: string[], text: string): number {
  let lowerBound = 0;
  let upperBound = keys.length;
  while (lowerBound < upperBound) {
    const middle = Math.floor((lowerBound + upperBound) / 2);
    if ((keys[middle] ?? "") < text) lowerBound = middle + 1;
    else upperBound = middle;
  }
  return lowerBound;
}

/** Returns the town index of each key from `firstKey` up to, but not including, `endKey`. */
function findKeyRange({ keys, keyTownIndexes }: TownList, firstKey: string, endKey: string): number[] {
  return keyTownIndexes.slice(findLowerBound(keys, firstKey), findLowerBound(keys, endKey));
}

function findByPrefix(towns: TownList, prefix: string): number[] {
  return prefix.length < MIN_SUGGEST_QUERY_LENGTH ? [] : findKeyRange(towns, prefix, `${prefix}\uffff`);
}

/** Several words may be part of a name ("new york"). One word must be all of it, or "road" would find Road Town. */
function findByName(towns: TownList, words: string[]): number[] {
  const name = words.join(" ");
  // "!" sorts directly after the space, so the range holds the keys that continue with a new word.
  return findKeyRange(towns, name, words.length > 1 ? `${name}!` : `${name} `).filter(
    (townIndex) => words.length > 1 || normalizeAddressText(towns.names[townIndex] ?? "") === name,
  );
}

function getRegion({ regions, regionIndexes }: TownList, townIndex: number): string {
  return regions[regionIndexes[townIndex] ?? 0] ?? "";
}

/** Each word must start a word of `region`, or abbreviate it: "tx", "uk". */
function matchesRegion(region: string, words: string[]): boolean {
  const regionText = ` ${normalizeAddressText(region)}`;
  return words.every((word) =>
    word.length > MAX_ABBREVIATION_LENGTH
      ? regionText.includes(` ${word}`)
      : new RegExp(` ${[...word].join(".*")}`).test(regionText),
  );
}

/** Returns the normalized words of `text`, without house numbers and postcodes. */
function listNameWords(text: string): string[] {
  return normalizeAddressText(text)
    .split(" ")
    .filter((word) => /^\D+$/.test(word));
}

/** Finds a town name that only its region follows: "10 Downing Street London", "Austin, TX 78701". */
function findInAddress(towns: TownList, text: string): number[] {
  const words = listNameWords(text).slice(-MAX_WORD_COUNT);
  for (let start = 0; start < words.length; start++) {
    for (let end = words.length; end > start; end--) {
      const townIndexes = findByName(towns, words.slice(start, end)).filter((townIndex) =>
        matchesRegion(getRegion(towns, townIndex), words.slice(end)),
      );
      if (townIndexes.length > 0) return townIndexes;
    }
  }
  return [];
}

function findTownIndexes(towns: TownList, text: string): number[] {
  const prefixMatches = findByPrefix(towns, normalizeAddressText(text));
  if (prefixMatches.length > 0) return prefixMatches;

  const addressMatches = findInAddress(towns, text.replace(STREET_START, ""));
  const [lastPart] = /,[^,]*$/.exec(text) ?? [""];
  if (addressMatches.length > 0 || lastPart.match(STREET_START)) return addressMatches;

  return findByPrefix(towns, listNameWords(lastPart).join(" "));
}

/** Suggests towns for a partial name or a whole address: those around `near` first, then by population. */
export function searchTowns(towns: TownList, text: string, near: GeoCoordinates | null): GeoSuggestion[] {
  const { names, lats, lngs } = towns;
  const townIndexes = findTownIndexes(towns, text).sort((first, second) => first - second);
  const isWithin = (townIndex: number, degrees: number): boolean =>
    near !== null &&
    Math.abs((lats[townIndex] ?? 0) - near.lat) < degrees &&
    Math.abs((lngs[townIndex] ?? 0) - near.lng) < degrees;
  const nearbyIndexes = NEARBY_RADII_DEGREES.flatMap((degrees) =>
    townIndexes.filter((townIndex) => isWithin(townIndex, degrees)),
  );

  return [...new Set([...nearbyIndexes, ...townIndexes])].slice(0, MAX_TOWN_COUNT).map((townIndex) => {
    const name = names[townIndex] ?? "";
    const detail = getRegion(towns, townIndex);
    const address = `${name}, ${detail}`;
    return { kind: "town", name, detail, address, lat: lats[townIndex] ?? 0, lng: lngs[townIndex] ?? 0 };
  });
}
