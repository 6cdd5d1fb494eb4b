import { existsSync } from "node:fs";

import type { GeoCoordinates, GeoRoute } from "@fondly/api-contract";
import { isEqual } from "es-toolkit";

import type { Queryable } from "../../database";
import { listEnclosingRegionIds } from "../regions";
import { getRoadGraphDirectory } from "./road-graph";
import {
  createActorConfig,
  loadValhalla,
  requestRoute,
  RoutingUnavailableError,
  type ValhallaActor,
  type ValhallaLoader,
} from "./valhalla";

interface RouterOptions {
  database: Queryable;
  geoDirectory: string;
  loadEngine?: ValhallaLoader;
}

// Never evicted: the native binding caches its state by an actor's memory address, so a new actor at the
// address of a garbage-collected one would route on the old graph.
const actorsByDirectory = new Map<string, ValhallaActor>();

async function getActor(tileDirectory: string, loadEngine: ValhallaLoader): Promise<ValhallaActor> {
  const { Actor } = await loadEngine();
  const actor = actorsByDirectory.get(tileDirectory) ?? new Actor(createActorConfig(tileDirectory));
  actorsByDirectory.set(tileDirectory, actor);
  return actor;
}

/**
 * Returns the drive between two points of one imported region, or null when no region's roads connect them.
 * Throws RoutingUnavailableError when the engine or the road graph is missing.
 */
export async function findRoute(
  options: RouterOptions,
  from: GeoCoordinates,
  to: GeoCoordinates,
): Promise<GeoRoute | null> {
  const { database, geoDirectory, loadEngine = loadValhalla } = options;
  const regionIds = await listEnclosingRegionIds(database, from, to);
  const tileDirectories = regionIds.map((id) => getRoadGraphDirectory(geoDirectory, id)).filter(existsSync);

  let route: GeoRoute | null = null;
  for (const tileDirectory of tileDirectories) {
    route ??= await requestRoute(await getActor(tileDirectory, loadEngine), from, to);
  }

  // An import deletes the replaced graph after it commits, and a route over missing tiles could be a detour.
  if (!isEqual(regionIds, await listEnclosingRegionIds(database, from, to))) {
    return findRoute(options, from, to);
  }
  if (regionIds.length > 0 && tileDirectories.length === 0) {
    throw new RoutingUnavailableError(
      `GEO_DIRECTORY (${geoDirectory}) lacks the road graph of an imported region`,
    );
  }
  return route;
}
