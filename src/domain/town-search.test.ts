import towns from "@assets/towns/towns.json";
import fc from "fast-check";

import { searchTowns } from "./town-search";

function listAddresses(text: string, near = null) {
  return searchTowns(towns, text, near).map(({ address }) => address);
}

it.each([
  ["lond", /^London, England/],
  ["  SAO PAULO ", /^São Paulo/],
  ["lodz", /^Łódź/],
  ["hague", /^The Hague/],
  ["Paris, Texas", /^Paris, Texas/],
  ["london ont", /^London, Ontario/],
  ["London, UK", /^London, England/],
  ["10 Downing Street London SW1A 2AA", /^London, England/],
  ["12 London Road, Bristol", /^Bristol, England/],
  ["Flat 2, 48 Elm Avenue, Manche", /^Manchester, England/],
  ["350 5th Ave, New York, NY 10118", /^New York City/],
  ["1100 Congress Ave, Austin, TX 78701, USA", /^Austin, Texas/],
  ["Unter den Linden 77, 10117 Berlin", /^Berlin/],
  ["Bahnhofstrasse 1, 8001 Züri", /^Zürich/],
  ["75001 Paris", /^Paris, .*France/],
])("finds the town of %j first", (text, expectedAddress) => {
  expect(listAddresses(text)[0]).toMatch(expectedAddress);
});

it.each([
  "lo",
  "...",
  "her place",
  "210 Walnut",
  "Flat 2, 48 Elm",
  "Flat 2, 48b Elm Ave",
  "12 London Road",
  "zzzzzz",
])("finds nothing for %j", (text) => {
  expect(listAddresses(text)).toEqual([]);
});

it.each([
  ["portland", /^Portland, Maine/],
  ["london", /^London, Ontario/],
])("lists a town closer to a home in Maine before a larger one: %s", (text, expectedAddress) => {
  expect(listAddresses(text, { lat: 43.9, lng: -70 })[0]).toMatch(expectedAddress);
});

it("returns at most four distinct towns for any text", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.tuple(fc.constantFrom("san", "walla", "paris "), fc.string()).map((parts) => parts.join("")),
  );
  fc.assert(
    fc.property(text, (typedText) => {
      const results = searchTowns(towns, typedText, null).map((town) => JSON.stringify(town));
      expect(results).toEqual([...new Set(results)].slice(0, 4));
    }),
    { seed: 1 },
  );
});
