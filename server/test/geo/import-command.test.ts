import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { afterEach, beforeEach, expect, it } from "vitest";

import { SAMPLE_TOWN } from "../../../dev/geo/sample-town";
import { type GeoServer, startGeoServer } from "./support";

const ROOT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));

let server: GeoServer;

beforeEach(async () => {
  server = await startGeoServer();
});
afterEach(() => server.close());

function runImportCommand(...commandArguments: string[]) {
  const { DATABASE_URL, GEO_DIRECTORY } = server.config;
  return promisify(execFile)(
    "npm",
    ["run", "--silent", "geo:import", "-w", "server", "--", ...commandArguments],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, DATABASE_URL, GEO_DIRECTORY },
    },
  );
}

it("imports a file relative to the caller's directory and reports progress", async () => {
  const { stdout } = await runImportCommand("dev/geo/sample-town.osm.pbf");

  expect(stdout).toContain("Building the road graph");
  expect(stdout).toContain('Added region "sample-town": 2000 addresses, 19 streets, 5 venues');
  expect(await server.getSuggestions("210 Walnut St")).toMatchObject([
    { detail: "Alderbrook, Pennsylvania, 17799" },
  ]);
});

it("lists the imported regions", async () => {
  await server.importPlan(SAMPLE_TOWN);

  expect((await runImportCommand("--list")).stdout).toContain("alderbrook");
});

it.each([
  [[], "Usage:"],
  [["missing.osm.pbf"], "no such file"],
  [["package.json"], "not an OpenStreetMap PBF file"],
  [["--remove", "unknown"], 'No region is named "unknown"'],
])("exits with code 1 for the arguments %j", async (commandArguments, expectedMessage) => {
  await expect(runImportCommand(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
