import path from "node:path";

import type pg from "pg";

import { importRegion } from "../../server/src/geo/import/import-region";
import { listRegions } from "../../server/src/geo/regions";

/** Imports the sample town into a migrated database that has no region yet. */
export async function importSampleTown(pool: pg.Pool, geoDirectory: string): Promise<void> {
  if ((await listRegions(pool)).length === 0) {
    const filePath = path.join(__dirname, "sample-town.osm.pbf");
    await importRegion({ pool, geoDirectory, filePath, onWarning: console.warn });
  }
}
