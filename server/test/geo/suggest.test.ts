import { MAX_SUGGEST_QUERY_LENGTH, MAX_SUGGESTION_COUNT } from "@fondly/api-contract";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { SAMPLE_TOWN } from "../../../dev/geo/sample-town";
import { getHousePosition } from "../../../dev/geo/town-plan";
import { calculateDistanceKm } from "../../src/geo/geometry";
import { indexWorldTowns } from "../../src/geo/town-index";
import { type GeoServer, startGeoServer } from "./support";

let server: GeoServer;

beforeAll(async () => {
  server = await startGeoServer();
  await indexWorldTowns(server.pool);
  await server.importPlan(SAMPLE_TOWN);
}, 180_000);
afterAll(() => server.close());

async function getFirstSuggestion(text: string, near?: { lat: number; lng: number }) {
  return (await server.getSuggestions(text, near))[0];
}

describe("addresses", () => {
  it("returns an address with its town, postcode and position", async () => {
    const { lat, lng } = getHousePosition(SAMPLE_TOWN, "Walnut Street", 210);

    expect(await server.getSuggestions("210 Walnut Street")).toEqual([
      {
        kind: "address",
        name: "210 Walnut Street",
        detail: "Alderbrook, Pennsylvania, 17799",
        address: "210 Walnut Street, Alderbrook, 17799",
        lat: expect.closeTo(lat, 6),
        lng: expect.closeTo(lng, 6),
      },
    ]);
  });

  it.each([
    "210",
    "210 w",
    "210 walnut st",
    "210 Walnut Stre",
    "  210   WALNUT ST. ",
    "Walnut Street 210",
    "Walnut Street, No. 210",
    "Walnut Street #210",
    "210Walnut Street",
    "２１０ Wálnut Street",
    "210 Walnut Street, Alderbrook, 17799",
    "210 walnut st alderb",
    "Alderbrook, Walnut Street 210",
    "210 Walnut St\nAlderbrook, PA 17799-1234\nUSA",
    "Flat 2, 210 Walnut Street",
    "210 Walnut St Apt. 4B",
    "210 Walnut St #12",
    "210 Walnut Street 90210",
    "210 Walnut Street, Alderbrook, Clinton County",
    "210 Walnut Boulevard",
  ])("finds the address in %j", async (text) => {
    expect(await getFirstSuggestion(text)).toMatchObject({ kind: "address", name: "210 Walnut Street" });
  });

  it.each([
    "210 walnit st",
    "210 wlanut st",
    "210 wanut street",
    "210 wallnut street",
    "210 qalnut st",
    "210 walnut stret",
    "210 walnutstreet",
    "210 wal nut st",
    "210 walnu tstreet",
    "210 wlanu",
  ])("corrects the typo in %j", async (text) => {
    expect(await getFirstSuggestion(text)).toMatchObject({ kind: "address", name: "210 Walnut Street" });
  });

  it.each([
    ["5 bronte ave", "5 Brontë Avenue"],
    ["5 Bronte\u0308 Avenue", "5 Brontë Avenue"],
    ["5 saint annes rd", "5 St. Anne's Road"],
    ["5 St Anne’s Road", "5 St. Anne's Road"],
    ["14 second ave", "14 2nd Avenue"],
    ["14 2 ave", "14 2nd Avenue"],
    ["2nd Avenue 14", "14 2nd Avenue"],
  ])("matches %j to %j", async (text, name) => {
    expect(await getFirstSuggestion(text)).toMatchObject({ kind: "address", name });
  });

  it("offers longer numbers while a trailing house number is typed", async () => {
    const suggestions = await server.getSuggestions("Walnut Street 21");

    expect(suggestions.slice(0, 2).map(({ name }) => name)).toEqual([
      "21 Walnut Street",
      "210 Walnut Street",
    ]);
  });

  it("keeps an unmapped house number, at the closest mapped one", async () => {
    const suggestion = await getFirstSuggestion("250B Walnut Street");

    expect(suggestion).toMatchObject({ kind: "street", address: "250B Walnut Street, Alderbrook" });
    expect(calculateDistanceKm(suggestion, getHousePosition(SAMPLE_TOWN, "Walnut Street", 240))).toBeCloseTo(
      0,
    );
  });

  it("ranks the typed street above a longer name that has the house number", async () => {
    const suggestions = await server.getSuggestions("90 Mill Road");

    expect(suggestions.map(({ name }) => name)).toEqual(["90 Mill Road", "90 Millfield Road"]);
  });
});

describe("streets and venues", () => {
  it.each([
    ["wal", "street", "Walnut Street"],
    ["alder bri", "street", "Alder Bridge"],
    ["ost", "venue", "Osteria Nove"],
    ["the little owl cafe", "venue", "Little Owl Coffee"],
    ["cinema alderbrook", "venue", "Riverside Cinema"],
    ["wine bar", "venue", "Riviera Wine Bar"],
    ["botanical gardens", "venue", "Botanical Garden"],
  ])("matches %j to the nearby %s %j", async (text, kind, name) => {
    expect(await getFirstSuggestion(text, SAMPLE_TOWN.center)).toMatchObject({ kind, name });
  });

  it.each(SAMPLE_TOWN.venues)("locates $name, which is mapped as a $elementType", async (venue) => {
    const suggestion = await getFirstSuggestion(venue.name);

    expect(suggestion.address).toBe(`${venue.houseNumber} ${venue.streetName}, Alderbrook, 17799`);
    expect(
      calculateDistanceKm(suggestion, getHousePosition(SAMPLE_TOWN, venue.streetName, venue.houseNumber)),
    ).toBeCloseTo(0);
  });

  it("lists a limited number of streets for a postcode", async () => {
    const suggestions = await server.getSuggestions("17799");

    expect(suggestions.map(({ kind }) => kind)).toEqual(Array(MAX_SUGGESTION_COUNT).fill("street"));
  });
});

describe("towns", () => {
  it.each([
    ["lond", "London, England, United Kingdom"],
    ["paris tx", "Paris, Texas, United States"],
    ["sao paulo", "São Paulo, Brazil"],
    ["tromso", "Tromsø, Troms, Norway"],
    ["hanoi", "Hanoi, Vietnam"],
    ["philadelhpia", "Philadelphia, Pennsylvania, United States"],
    ["alderbrook", "Alderbrook, Pennsylvania, United States"],
  ])("matches %j to %j", async (text, address) => {
    expect(await getFirstSuggestion(text)).toMatchObject({ kind: "town", address });
  });

  it("prefers the namesake closest to near", async () => {
    const toronto = { lat: 43.65, lng: -79.38 };

    expect(await getFirstSuggestion("London", toronto)).toMatchObject({ detail: "Ontario, Canada" });
  });

  it.each([
    ["10 Downing Street, London SW1A 2AA", "London"],
    ["350 5th Ave, New York, NY 10118", "New York City"],
    ["10115 Berlin", "Berlin"],
    ["210 Walnut Street, Philadelphia", "Philadelphia"],
  ])("offers the town of %j, which is outside the imported region", async (text, name) => {
    expect(await getFirstSuggestion(text)).toMatchObject({ kind: "town", name });
  });

  it("indexes the world's towns only once", async () => {
    const countPlaces = async () => (await server.pool.query("SELECT count(*) FROM geo_places")).rows;
    const initialCount = await countPlaces();

    await indexWorldTowns(server.pool);

    expect(await countPlaces()).toEqual(initialCount);
  });
});

describe("unusual input", () => {
  it.each([
    "%%%",
    "___",
    "':* & !(",
    "\\\\\\",
    "🌹🌹🌹",
    "qzxqzx",
    "little italy pizzeria",
    "㌖".repeat(200),
  ])("finds nothing for input %#", async (text) => {
    expect(await server.getSuggestions(text)).toEqual([]);
  });

  it.each(["osteria%", "osteria_nove", "!osteria & (nove:*)", "osteria' <-> 'nove", "osteria\0"])(
    "treats the operators in %j as punctuation",
    async (text) => {
      expect(await getFirstSuggestion(text, SAMPLE_TOWN.center)).toMatchObject({ name: "Osteria Nove" });
    },
  );

  it("answers any text within the length limits", async () => {
    const addressPart = fc.constantFrom(
      "210 ",
      "st ",
      "walnut ",
      "-",
      "/",
      "#",
      "flat ",
      "2nd ",
      "'",
      ", ",
      "0",
    );
    const unit = fc.oneof(addressPart, fc.string({ unit: "binary", minLength: 1, maxLength: 2 }));
    const text = fc.string({ unit, maxLength: 20 }).filter((value) => [...value.trim()].length >= 3);

    await fc.assert(
      fc.asyncProperty(text, async (q) => {
        expect((await server.sendQuery("/geo/suggest", { q })).statusCode).toBe(200);
      }),
      { seed: 7, numRuns: 100 },
    );
  });

  it.each<Record<string, string>>([
    {},
    { q: " ab " },
    { q: "a".repeat(MAX_SUGGEST_QUERY_LENGTH + 1) },
    { q: "walnut", near: "91,0" },
  ])("rejects invalid query %#", async (query) => {
    const response = await server.sendQuery("/geo/suggest", query);

    expect([response.statusCode, response.json().error.code]).toEqual([400, "invalid_request"]);
  });
});
