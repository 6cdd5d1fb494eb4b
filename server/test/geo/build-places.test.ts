import { describe, expect, it } from "vitest";

import { formatStreetLine, parseHouseNumber } from "../../src/geo/address-format";
import { buildPlaces } from "../../src/geo/import/build-places";
import { parseOsmTags } from "../../src/geo/import/osm-tags";
import { createTown } from "./support";

const TOWNS = [
  createTown({ name: "Northby", lat: 40.1, lng: -77 }),
  createTown({ name: "Southby", lat: 40, lng: -77 }),
];

function createFeatures(lat: number, tags: Record<string, string>) {
  return parseOsmTags(tags).map((properties) => ({ ...properties, lat, lng: -77 }));
}

function createHouse(lat: number, houseNumber: string, tags: Record<string, string> = {}) {
  return createFeatures(lat, { "addr:street": "High Street", "addr:housenumber": houseNumber, ...tags });
}

describe("buildPlaces", () => {
  it("gives streets without addr:city the nearest town", () => {
    const places = buildPlaces([createHouse(40.01, "1"), createHouse(40.09, "1")].flat(), TOWNS);

    expect(places.map(({ townName }) => townName)).toEqual(["Southby", "Northby"]);
  });

  it("gives a remote address a town", () => {
    expect(buildPlaces(createHouse(60, "1"), TOWNS)).toMatchObject([{ townName: "Northby" }]);
  });

  it("keeps the outskirts of a city from a slightly nearer village", () => {
    const towns = [TOWNS[0], createTown({ name: "Metro", lat: 40, lng: -77, population: 500_000 })];

    expect(buildPlaces(createHouse(40.06, "1"), towns)).toMatchObject([{ townName: "Metro" }]);
  });

  it("extends addr:city to the untagged houses of the street", () => {
    const features = [createHouse(40.01, "1", { "addr:city": "Postville" }), createHouse(40.011, "3")].flat();

    expect(buildPlaces(features, TOWNS)).toMatchObject([
      { townName: "Postville", houses: [{ label: "1" }, { label: "3" }] },
    ]);
  });

  it("distinguishes namesake streets of one town by district", () => {
    const features = [
      createHouse(39.97, "1"),
      createHouse(40.03, "1"),
      createFeatures(39.971, { place: "suburb", name: "Docks" }),
      createFeatures(40.031, { place: "suburb", name: "Old Town" }),
    ].flat();

    expect(buildPlaces(features, TOWNS).map(({ detail }) => detail)).toEqual([
      "Docks, Southby, Pennsylvania",
      "Old Town, Southby, Pennsylvania",
    ]);
  });

  it("indexes a list of house numbers whole and one by one", () => {
    const [street] = buildPlaces(createHouse(40, "2; 4"), TOWNS);

    expect(street.houses.map(({ label }) => label)).toEqual(["2; 4", "2", "4"]);
  });

  it("adds only the towns that GeoNames lacks", () => {
    const features = ["Southby", "Westby"].flatMap((name) =>
      createFeatures(40.01, { place: "village", name }),
    );

    expect(buildPlaces(features, TOWNS)).toMatchObject([
      { name: "Westby", detail: "Pennsylvania, United States" },
    ]);
  });

  it.each<Record<string, string>>([
    { amenity: "cafe" },
    { amenity: "post_box", name: "Box 12" },
    { highway: "bus_stop", name: "Depot" },
  ])("ignores an element tagged %j", (tags) => {
    expect(buildPlaces(createFeatures(40, tags), TOWNS)).toEqual([]);
  });
});

it.each([
  ["12 A", "12a"],
  ["212-05", "212 5"],
  ["48/5", "48 5"],
  ["Rose Cottage", undefined],
  ["01633123456", undefined],
])("parses the house number %j as the key %j", (label, expectedKey) => {
  expect(parseHouseNumber(label)?.key).toBe(expectedKey);
});

it.each([
  ["GB", "High Street", "5 High Street"],
  ["DE", "Hauptstraße", "Hauptstraße 5"],
])("orders a street line by the convention of %s", (countryCode, name, expectedLine) => {
  expect(formatStreetLine("5", { name, countryCode })).toBe(expectedLine);
});
