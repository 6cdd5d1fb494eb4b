import { writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { type GeoCoordinates, geoSuggestResponseSchema } from "@fondly/api-contract";

import { encodeTownPlan } from "../../../dev/geo/encode-town-plan";
import { SAMPLE_TOWN } from "../../../dev/geo/sample-town";
import { getHousePosition, type TownPlan } from "../../../dev/geo/town-plan";
import { importRegion } from "../../src/geo/import/import-region";
import type { Town } from "../../src/geo/world-towns";
import { createSessionHeaders } from "../support/test-app";
import { startTestServer } from "../support/test-server";

export type GeoServer = Awaited<ReturnType<typeof startGeoServer>>;
type ImportOverrides = Partial<Parameters<typeof importRegion>[0]>;

export const SAMPLE_TOWN_PATH = fileURLToPath(
  new URL("../../../dev/geo/sample-town.osm.pbf", import.meta.url),
);

/** Two houses that face each other across the river, 1.6 km south of the bridge. */
export const WEST_BANK = getHousePosition(SAMPLE_TOWN, "Riverside Drive", 2);
export const EAST_BANK = getHousePosition(SAMPLE_TOWN, "Quay Street", 1);

export function createTown(overrides: Partial<Town> = {}): Town {
  return {
    name: "Renovo",
    population: 1200,
    lat: 41.326,
    lng: -77.751,
    stateName: "Pennsylvania",
    stateCode: "PA",
    countryName: "United States",
    countryCode: "US",
    ...overrides,
  };
}

const formatCoordinates = ({ lat, lng }: GeoCoordinates) => `${lat},${lng}`;

export async function startGeoServer() {
  const server = await startTestServer();
  const { app, pool, config } = server;
  const headers = await createSessionHeaders(app);
  const dataDirectory = path.dirname(config.GEO_DIRECTORY);

  const sendQuery = (url: string, query: Record<string, string>) => app.inject({ url, query, headers });

  async function getSuggestions(q: string, near?: GeoCoordinates) {
    const response = await sendQuery("/geo/suggest", near ? { q, near: formatCoordinates(near) } : { q });
    return geoSuggestResponseSchema.parse(response.json()).suggestions;
  }

  const requestRoute = (from: GeoCoordinates, to: GeoCoordinates) =>
    sendQuery("/geo/route", { from: formatCoordinates(from), to: formatCoordinates(to) });

  async function importFile(fileName: string, content: Uint8Array | string, overrides?: ImportOverrides) {
    const filePath = path.join(dataDirectory, fileName);
    await writeFile(filePath, content);
    return importRegion({
      pool,
      geoDirectory: config.GEO_DIRECTORY,
      filePath,
      worldTowns: [createTown()],
      ...overrides,
    });
  }

  const importPlan = (plan: TownPlan, overrides?: ImportOverrides) =>
    importFile(`${plan.name}.osm.pbf`, encodeTownPlan(plan), overrides);

  return { ...server, dataDirectory, sendQuery, getSuggestions, requestRoute, importFile, importPlan };
}
