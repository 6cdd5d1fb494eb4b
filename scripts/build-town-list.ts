// Usage: npx tsx scripts/build-town-list.ts
// Writes the town list that the app bundles. assets/towns/README.md describes its format.
import { writeFileSync } from "node:fs";
import path from "node:path";

import { normalizeAddressText } from "@fondly/api-contract";

import { formatTownDetail, readWorldTowns } from "../server/src/geo/world-towns";

const OUTPUT_PATH = path.join(__dirname, "../assets/towns/towns.json");
const MIN_POPULATION = 15_000;
// About 100 m, which is finer than a town's centre is defined.
const COORDINATE_DECIMAL_COUNT = 3;

/** Returns the normalized name from each of its words on, with "St" also spelled "Saint" and the reverse. */
function listSearchKeys(name: string): string[] {
  const nameKey = normalizeAddressText(name);
  const suffixes = nameKey.split(" ").map((_, index, words) => words.slice(index).join(" "));
  return [...new Set([...suffixes, nameKey.replace(/^st /, "saint "), nameKey.replace(/^saint /, "st ")])];
}

const towns = readWorldTowns()
  .filter((town) => town.population >= MIN_POPULATION)
  .sort((first, second) => second.population - first.population);
const townRegions = towns.map(formatTownDetail);
const regions = [...new Set(townRegions)];
const keyEntries = towns
  .flatMap((town, townIndex) => listSearchKeys(town.name).map((key) => ({ key, townIndex })))
  .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));

const json = JSON.stringify({
  names: towns.map((town) => town.name),
  lats: towns.map((town) => Number(town.lat.toFixed(COORDINATE_DECIMAL_COUNT))),
  lngs: towns.map((town) => Number(town.lng.toFixed(COORDINATE_DECIMAL_COUNT))),
  regionIndexes: townRegions.map((region) => regions.indexOf(region)),
  regions,
  keys: keyEntries.map((entry) => entry.key),
  keyTownIndexes: keyEntries.map((entry) => entry.townIndex),
});
writeFileSync(OUTPUT_PATH, `${json}\n`);
console.log(`Wrote ${towns.length} towns (${Buffer.byteLength(json)} bytes) to ${OUTPUT_PATH}`);
