import { afterAll, beforeAll, expect, it } from "vitest";

import { buildPlaces } from "../../src/geo/import/build-places";
import { insertPlaces } from "../../src/geo/places";
import { createTown, type GeoServer, startGeoServer } from "./support";

const ADDRESSES = [
  { countryCode: "DE", streetName: "Hauptstraße", houseNumbers: "5a", postcode: "10827" },
  { countryCode: "FR", streetName: "Rue de l'Église", houseNumbers: "12 bis", postcode: "75015" },
  { countryCode: "UA", streetName: "вулиця Шевченка", houseNumbers: "48/5", postcode: "79039" },
  { countryCode: "US", streetName: "93rd Avenue", houseNumbers: "212-15", postcode: "11428" },
  { countryCode: "GB", streetName: "Mill Close", houseNumbers: "13; 14; 15", postcode: "AB1 2CD" },
];

let server: GeoServer;

beforeAll(async () => {
  server = await startGeoServer();
  const places = ADDRESSES.flatMap(({ countryCode, ...address }) => {
    const town = createTown({ countryCode });
    return buildPlaces([{ kind: "house", townName: "", lat: town.lat, lng: town.lng, ...address }], [town]);
  });
  await insertPlaces(server.pool, null, places);
});
afterAll(() => server.close());

it.each([
  ["Hauptstr. 5 a, 10827", "Hauptstraße 5a"],
  ["haupt strasse 5A", "Hauptstraße 5a"],
  ["12 bis rue de l’eglise", "12 bis Rue de l'Église"],
  ["12bis rue eglise", "12 bis Rue de l'Église"],
  ["12 bis rue de l eglise", "12 bis Rue de l'Église"],
  ["вул. Шевченка, 48/5", "вулиця Шевченка 48/5"],
  ["шевчинка 48/5", "вулиця Шевченка 48/5"],
  ["212-15 93rd ave", "212-15 93rd Avenue"],
  ["212 15 93 ave", "212-15 93rd Avenue"],
  ["21215 93rd ave", "212-15 93rd Avenue"],
  ["212-15 93dr ave", "212-15 93rd Avenue"],
  ["14 mill cl", "14 Mill Close"],
  ["14 AB12CD", "14 Mill Close"],
  ["13; 14; 15 mill close", "13; 14; 15 Mill Close"],
])("matches %j to the address %j", async (text, name) => {
  const [suggestion] = await server.getSuggestions(text);

  expect(suggestion).toMatchObject({ kind: "address", name });
});
