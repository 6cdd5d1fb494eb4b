import { randomUUID } from "node:crypto";
import path from "node:path";

import type pg from "pg";

import { insertPlaces, runGeoTransaction } from "../places";
import { deleteRegion, insertRegion, type Region } from "../regions";
import { buildRoadGraph, deleteRoadGraph } from "../routing/road-graph";
import { loadValhalla, RoutingUnavailableError, type ValhallaLoader } from "../routing/valhalla";
import { readWorldTowns, type Town } from "../world-towns";
import { buildPlaces } from "./build-places";
import { type ProgressListener, readFeatures } from "./features";

interface ImportOptions {
  pool: pg.Pool;
  geoDirectory: string;
  filePath: string;
  /** A region of this name is replaced. Defaults to the name derived from `filePath`. */
  name?: string;
  worldTowns?: Town[];
  loadEngine?: ValhallaLoader;
  onProgress?: ProgressListener;
  onWarning?: (message: string) => void;
}

/** Drops the suffix that differs between downloads of one region: "wales-latest", "wales-270108 (1)". */
export function deriveRegionName(filePath: string): string {
  return path
    .basename(filePath)
    .toLowerCase()
    .replace(/ ?\(\d+\)/, "")
    .replace(/(-latest|-\d{6,8})?(\.osm)?\.pbf(\.\d+)?$/, "");
}

/** Returns false when the routing engine is unavailable, in which case addresses are still imported. */
async function buildOptionalRoadGraph(regionId: string, options: ImportOptions): Promise<boolean> {
  const { geoDirectory, filePath, loadEngine = loadValhalla, onProgress, onWarning } = options;
  try {
    await loadEngine();
  } catch (error) {
    if (!(error instanceof RoutingUnavailableError)) throw error;
    onWarning?.(`No road graph is built, so the region has no routes. ${error.message}`);
    return false;
  }
  await buildRoadGraph(geoDirectory, regionId, filePath, (fraction) =>
    onProgress?.("Building the road graph", fraction),
  );
  return true;
}

/**
 * Imports a PBF extract. The road graph is built in a new directory, and one transaction then switches
 * running servers to the new addresses and roads, so a failure at any step leaves the previous data serving.
 */
export async function importRegion(
  options: ImportOptions,
): Promise<{ region: Region; isReplacement: boolean }> {
  const { pool, geoDirectory, filePath, name = deriveRegionName(filePath), onProgress } = options;
  const features = await readFeatures(filePath, (stage, fraction) => onProgress?.(stage, fraction));
  // A file cut exactly between two blocks decodes without an error, but its roads come after its nodes.
  if (!features.some((feature) => feature.kind === "road")) {
    throw new Error(`${filePath} contains no named road; it is incomplete or filtered`);
  }
  onProgress?.("Grouping addresses by street", 0);
  const places = buildPlaces(features, options.worldTowns ?? readWorldTowns());

  const id = randomUUID();
  const hasRoadGraph = await buildOptionalRoadGraph(id, options);
  const { region, replacedId } = await runGeoTransaction(pool, async (client) => {
    const replacedId = await deleteRegion(client, name);
    const region = await insertRegion(client, { id, name, hasRoadGraph }, places);
    await insertPlaces(client, id, places, (fraction) => onProgress?.("Writing to PostgreSQL", fraction));
    return { region, replacedId };
  }).catch(async (error: unknown) => {
    await deleteRoadGraph(geoDirectory, id);
    throw error;
  });

  if (replacedId) {
    await deleteRoadGraph(geoDirectory, replacedId);
  }
  return { region, isReplacement: replacedId !== null };
}

/** Removes the addresses and road graph of the region called `name`. */
export async function removeRegion(pool: pg.Pool, geoDirectory: string, name: string): Promise<void> {
  const regionId = await runGeoTransaction(pool, (client) => deleteRegion(client, name));
  if (!regionId) {
    throw new Error(`No region is named "${name}"`);
  }
  await deleteRoadGraph(geoDirectory, regionId);
}
