import { FIXED_SUGGESTIONS } from "@test/fakes/geo";

import { createAddressValue, formatVisits, mergeSuggestions } from "./place-suggestions";

const [WALNUT_STREET, WINE_BAR] = FIXED_SUGGESTIONS;

function createPastPlace(name: string, address = "") {
  return { name, address, lat: null, lng: null, visitCount: 1, personNames: ["Theo"] };
}

it.each([
  [1, ["Theo"], "Once, with Theo"],
  [2, ["Theo", "Noor"], "Twice, with Theo and Noor"],
  [3, ["Theo", "Noor", "Maya"], "3 times, with Theo, Noor and Maya"],
  [9, ["Theo", "Noor", "Maya", "Kai"], "9 times, with Theo, Noor and 2 others"],
  [1, [], "Once"],
])("describes %d visits with %j", (visitCount, personNames, expectedText) => {
  expect(formatVisits({ visitCount, personNames })).toBe(expectedText);
});

it("lists past places first and omits the search results that repeat them", () => {
  const pastPlace = createPastPlace("riviera wine bar", WINE_BAR.address);

  const suggestions = mergeSuggestions([pastPlace], [WALNUT_STREET, WINE_BAR], "alderbrook");

  expect(suggestions.map(({ kind }) => kind)).toEqual(["past", "address"]);
});

it("shows the addresses of past places that share a name", () => {
  const pastPlaces = [createPastPlace("Pret", "1 High Street"), createPastPlace("Pret", "9 Quay Street")];

  expect(mergeSuggestions(pastPlaces, [], "").map(({ detail }) => detail)).toEqual([
    "Once, with Theo · 1 High Street",
    "Once, with Theo · 9 Quay Street",
  ]);
});

it.each([
  ["lond", "London", "London, Region"],
  ["London, UK", "London", "London, Region"],
  ["walla walla", "Walla Walla", "Walla Walla, Region"],
  ["san s", "San Salvador", "San Salvador, Region"],
  ["10 Downing Street, Lond", "London", "10 Downing Street, London, Region"],
  ["10 Downing Street london", "London", "10 Downing Street, London, Region"],
  ["10 Downing Street, Londn", "London", "10 Downing Street, London, Region"],
  ["Flat 2, 12 London Road, London, UK", "London", "Flat 2, 12 London Road, London, Region"],
  ["Spui 70 Hague", "The Hague", "Spui 70, The Hague, Region"],
  ["10 Downing Street Londn", "London", "10 Downing Street, London, Region"],
  ["Londn", "London", "London, Region"],
  ["350 5th Ave, New York, NY", "New York City", "350 5th Ave, New York City, Region"],
])("completes %j with the town %s", (text, name, expectedAddress) => {
  const town = { kind: "town", name, detail: "Region", address: `${name}, Region`, lat: 1, lng: 2 } as const;

  const [suggestion] = mergeSuggestions([], [town], text);

  expect(createAddressValue(suggestion)).toEqual({ address: expectedAddress, lat: 1, lng: 2 });
});

it("keeps a venue's name when it is chosen as an address", () => {
  const [suggestion] = mergeSuggestions([], [WINE_BAR], "riv");

  expect(createAddressValue(suggestion).address).toBe("Riviera Wine Bar, 18 Station Road, Alderbrook, 17799");
});
