import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { SAMPLE_TOWN } from "../../../dev/geo/sample-town";
import { convertOffset, getHousePosition } from "../../../dev/geo/town-plan";
import { EAST_BANK, type GeoServer, startGeoServer, WEST_BANK } from "./support";

let server: GeoServer;

beforeAll(async () => {
  server = await startGeoServer();
  await server.importPlan(SAMPLE_TOWN);
});
afterAll(() => server.close());

describe("GET /geo/route", () => {
  it("drives over the only bridge between houses 400 m apart", async () => {
    const { driveKm, driveMinutes } = (await server.requestRoute(WEST_BANK, EAST_BANK)).json();

    expect(driveKm).toBeCloseTo(3.47, 1);
    expect(driveMinutes).toBeGreaterThanOrEqual(4);
    expect(driveMinutes).toBeLessThanOrEqual(10);
  });

  it("drives around the block instead of against a one-way street", async () => {
    const south = convertOffset(SAMPLE_TOWN, [1000, 300]);
    const north = convertOffset(SAMPLE_TOWN, [1000, 500]);

    expect((await server.requestRoute(south, north)).json().driveKm).toBeCloseTo(0.2, 1);
    expect((await server.requestRoute(north, south)).json().driveKm).toBeCloseTo(3, 1);
  });

  it("returns zero between a point and itself", async () => {
    expect((await server.requestRoute(WEST_BANK, WEST_BANK)).json()).toEqual({ driveKm: 0, driveMinutes: 0 });
  });

  it("answers concurrent requests independently", async () => {
    const start = getHousePosition(SAMPLE_TOWN, "Walnut Street", 10);
    const houseNumbers = [30, 50, 70, 90, 110, 130, 150, 190, 210, 230];

    const responses = await Promise.all(
      houseNumbers.map((number) =>
        server.requestRoute(start, getHousePosition(SAMPLE_TOWN, "Walnut Street", number)),
      ),
    );

    const kmPerHouse = 2.8 / 241;
    expect(responses.map((response) => response.json().driveKm)).toEqual(
      houseNumbers.map((number) => expect.closeTo((number - 10) * kmPerHouse, 1)),
    );
  });

  it.each([
    ["1 km beyond the last road", convertOffset(SAMPLE_TOWN, [4000, 0])],
    ["30 km outside the region", convertOffset(SAMPLE_TOWN, [30_000, 0])],
    ["on another continent", { lat: -33.87, lng: 151.21 }],
  ])("returns no_route to or from a point %s", async (_, point) => {
    for (const response of [
      await server.requestRoute(WEST_BANK, point),
      await server.requestRoute(point, WEST_BANK),
    ]) {
      expect([response.statusCode, response.json().error.code]).toEqual([404, "no_route"]);
    }
  });

  it.each(["", ",", "41.25", "41,25,-77,75", "north,west", "NaN,0", "0x10,0", "90.1,0", "0,-180.1"])(
    "rejects the coordinates %j",
    async (from) => {
      const response = await server.sendQuery("/geo/route", { from, to: "41.25,-77.75" });

      expect(response.json().error).toEqual({
        code: "invalid_request",
        message: expect.stringContaining("from"),
      });
    },
  );
});

describe.each<{ url: string; query: Record<string, string> }>([
  { url: "/geo/suggest", query: { q: "210 wallnut street", near: "41.25731234,-77.7567" } },
  { url: "/geo/route", query: { from: "41.25731234,-77.7567", to: "41.25,-77.74" } },
])("privacy of $url", ({ url, query }) => {
  it("requires a session", async () => {
    expect((await server.app.inject({ url, query })).statusCode).toBe(401);
  });

  it("logs the request without its query", async () => {
    await server.sendQuery(url, query);

    expect(server.logLines.join()).toContain(url);
    expect(server.logLines.join()).not.toMatch(/wall?nut|41\.2573|77\.7567/i);
  });

  it("stores no part of the query", async () => {
    await server.sendQuery(url, query);

    expect(await server.dumpDatabase()).not.toMatch(/wallnut|41\.25731234/);
  });

  it("forbids caching of the response", async () => {
    expect((await server.sendQuery(url, query)).headers["cache-control"]).toBe("no-store");
  });
});
