import { truncateSync } from "node:fs";
import { readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";

import { encodeTownPlan } from "../../../dev/geo/encode-town-plan";
import { SAMPLE_TOWN } from "../../../dev/geo/sample-town";
import { getHousePosition, type TownPlan } from "../../../dev/geo/town-plan";
import { deriveRegionName, removeRegion } from "../../src/geo/import/import-region";
import { RoutingUnavailableError } from "../../src/geo/routing/valhalla";
import { EAST_BANK, type GeoServer, SAMPLE_TOWN_PATH, startGeoServer, WEST_BANK } from "./support";

const SAMPLE_BYTES = await readFile(SAMPLE_TOWN_PATH);
const SECOND_TOWN: TownPlan = { ...SAMPLE_TOWN, name: "Birchford", center: { lat: 41.45, lng: -77.45 } };
const UPDATED_TOWN: TownPlan = {
  ...SAMPLE_TOWN,
  streets: [
    ...SAMPLE_TOWN.streets,
    { name: "South Bridge", from: [-200, -1600], to: [200, -1600], houseCount: 0 },
  ],
  venues: [],
};

let server: GeoServer;

async function startServerWithSampleTown() {
  server = await startGeoServer();
  await server.importPlan(SAMPLE_TOWN);
}

const getCrossingKm = async () => (await server.requestRoute(WEST_BANK, EAST_BANK)).json().driveKm;
const listRoadGraphs = () => readdir(server.config.GEO_DIRECTORY);

describe("an import while the server runs", () => {
  beforeEach(startServerWithSampleTown);
  afterEach(() => server.close());

  it("suggests from a second region as well as the first, nearest first", async () => {
    await server.importPlan(SECOND_TOWN);

    const suggestions = await server.getSuggestions("210 Walnut Street", SECOND_TOWN.center);

    expect(suggestions.map(({ address }) => address)).toEqual([
      "210 Walnut Street, Birchford, 17799",
      "210 Walnut Street, Alderbrook, 17799",
    ]);
  });

  it("routes within each of two regions, but not between them", async () => {
    await server.importPlan(SECOND_TOWN);
    const house = getHousePosition(SECOND_TOWN, "Walnut Street", 210);

    expect(await getCrossingKm()).toBeCloseTo(3.47, 1);
    expect((await server.requestRoute(house, SECOND_TOWN.center)).statusCode).toBe(200);
    expect((await server.requestRoute(house, WEST_BANK)).json().error.code).toBe("no_route");
  });

  it("lists an address of two overlapping regions once", async () => {
    await server.importFile("overlap, copy.pbf.1", SAMPLE_BYTES);

    expect(await server.getSuggestions("210 Walnut Street")).toHaveLength(1);
  });

  it("replaces the places of a region with the same name", async () => {
    await server.importPlan(UPDATED_TOWN);

    expect(await server.getSuggestions("Little Owl Coffee")).toEqual([]);
    expect(await server.getSuggestions("South Bridge")).toHaveLength(1);
  });

  it("switches to the new road graph and deletes the old one", async () => {
    expect(await getCrossingKm()).toBeCloseTo(3.47, 1);

    await server.importPlan(UPDATED_TOWN);

    expect(await getCrossingKm()).toBeCloseTo(0.53, 1);
    expect(await listRoadGraphs()).toHaveLength(1);
  });

  it("answers every request during a replacement", async () => {
    let isImporting = true;
    const pendingImport = server.importPlan(SAMPLE_TOWN).finally(() => (isImporting = false));

    while (isImporting) {
      expect(await server.getSuggestions("Osteria Nove")).toHaveLength(1);
      expect(await server.getSuggestions("210 Walnut Street")).toMatchObject([{ kind: "address" }]);
      expect(await getCrossingKm()).toBeCloseTo(3.47, 1);
    }
    await pendingImport;
  });

  it("returns no_route between the banks once the bridge is gone", async () => {
    await server.importPlan({
      ...SAMPLE_TOWN,
      streets: SAMPLE_TOWN.streets.filter(({ tags }) => !tags?.bridge),
    });

    expect((await server.requestRoute(WEST_BANK, EAST_BANK)).json()).toMatchObject({
      error: { code: "no_route" },
    });
  });

  it("imports addresses with a warning when the routing engine is missing", async () => {
    const onWarning = vi.fn();
    const loadEngine = () => Promise.reject(new RoutingUnavailableError("Unsupported platform"));

    await server.importPlan(UPDATED_TOWN, { loadEngine, onWarning });

    expect(onWarning).toHaveBeenCalledWith(expect.stringContaining("Unsupported platform"));
    expect(await server.getSuggestions("South Bridge")).toHaveLength(1);
  });

  it("returns routing_unavailable and logs the cause when the road graph is missing", async () => {
    await rm(server.config.GEO_DIRECTORY, { recursive: true });

    const response = await server.requestRoute(WEST_BANK, EAST_BANK);

    expect([response.statusCode, response.json().error.code]).toEqual([404, "routing_unavailable"]);
    expect(server.logLines.join()).toContain("GEO_DIRECTORY");
  });

  it("removes a region's places and road graph", async () => {
    await removeRegion(server.pool, server.config.GEO_DIRECTORY, "alderbrook");

    expect(await server.getSuggestions("210 Walnut Street")).toEqual([]);
    expect(await listRoadGraphs()).toEqual([]);
  });
});

describe("a failed import", () => {
  beforeAll(startServerWithSampleTown);
  afterAll(() => server.close());

  async function expectSampleTownServing() {
    expect(await server.getSuggestions("Osteria Nove")).toHaveLength(1);
    expect(await getCrossingKm()).toBeCloseTo(3.47, 1);
    expect(await listRoadGraphs()).toHaveLength(1);
  }

  it.each([
    ["empty", "", /not an OpenStreetMap PBF file/],
    ["XML", '<?xml version="1.0"?><osm version="0.6"></osm>', /not an OpenStreetMap PBF file/],
    ["truncated", SAMPLE_BYTES.subarray(0, -100), /truncated, corrupt/],
    ["corrupt in the middle", Buffer.from(SAMPLE_BYTES).fill(0, 5000, 5100), /truncated, corrupt/],
    ["without roads", encodeTownPlan({ ...SAMPLE_TOWN, streets: [], venues: [] }), /no named road/],
  ])("keeps the previous data when the file is %s", async (_, content, expectedMessage) => {
    await expect(server.importFile("alderbrook.osm.pbf", content)).rejects.toThrow(expectedMessage);

    await expectSampleTownServing();
  });

  it("keeps the previous data when the road graph builder fails", async () => {
    const onProgress = (stage: string) => {
      if (stage === "Building the road graph")
        truncateSync(path.join(server.dataDirectory, "Alderbrook.osm.pbf"), 5000);
    };

    await expect(server.importPlan(UPDATED_TOWN, { onProgress })).rejects.toThrow("valhalla_build_tiles");

    await expectSampleTownServing();
  });

  it("keeps the previous data when the transaction fails", async () => {
    const onProgress = (stage: string) => {
      if (stage === "Writing to PostgreSQL") throw new Error("No space left on device");
    };

    await expect(server.importPlan(UPDATED_TOWN, { onProgress })).rejects.toThrow("No space left");

    await expectSampleTownServing();
  });
});

it.each([
  "wales.osm.pbf",
  "/maps/wales-latest.osm.pbf",
  "Wales-270108.osm.pbf",
  "wales-latest (1).osm.pbf",
  "wales-latest.osm.pbf.1",
])("derives the region name wales from %s", (filePath) => {
  expect(deriveRegionName(filePath)).toBe("wales");
});
