import { createRequire } from "node:module";
import path from "node:path";

import type { GeoCoordinates, GeoRoute } from "@fondly/api-contract";

export interface ValhallaActor {
  route(request: object): Promise<{ trip: { summary: { length: number; time: number } } }>;
}

/** The part of the package in use, declared here so that the server compiles where it is not installed. */
export type ValhallaLoader = () => Promise<{ Actor: new (config: object) => ValhallaActor }>;

/** The routing engine or a road graph is missing. The message is meant for the operator. */
export class RoutingUnavailableError extends Error {
  override name = "RoutingUnavailableError";
}

const PACKAGE_NAME = "@valhallajs/valhallajs";
// Valhalla's default of 35 km would move a point outside the extract onto its roads and return a wrong route.
const MAX_ROAD_DISTANCE_METERS = 500;
// Each of Node's four worker threads has one cache for each road graph.
const TILE_CACHE_BYTES = 128 * 1024 ** 2;

export const loadValhalla: ValhallaLoader = async () => {
  try {
    return await import(PACKAGE_NAME);
  } catch (error) {
    throw new RoutingUnavailableError(`Cannot load ${PACKAGE_NAME} (on Linux it needs libbsd0): ${error}`);
  }
};

/** The package's own command exits with 0 when this executable aborts on a corrupt file. */
export function getTileBuilderPath(): string {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve(PACKAGE_NAME));
  return path.join(packageDirectory, process.platform, process.arch, "valhalla_build_tiles");
}

/** The package's `getConfig` needs Python. Valhalla requires each key here, even for unused services. */
export function createActorConfig(tileDirectory: string): object {
  return {
    // Valhalla's log can hold coordinates.
    logging: { type: "" },
    mjolnir: { tile_dir: tileDirectory, max_cache_size: TILE_CACHE_BYTES },
    loki: {
      actions: ["route"],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: MAX_ROAD_DISTANCE_METERS,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      auto: {
        max_distance: 5_000_000,
        max_locations: 2,
        max_matrix_distance: 0,
        max_matrix_location_pairs: 0,
      },
      skadi: { max_shape: 0, min_resample: 10 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 0,
    },
  };
}

/** Returns the fastest drive, or null when a point is off the graph's roads or no road connects the two. */
export async function requestRoute(
  actor: ValhallaActor,
  from: GeoCoordinates,
  to: GeoCoordinates,
): Promise<GeoRoute | null> {
  try {
    const { trip } = await actor.route({
      locations: [from, to].map(({ lat, lng }) => ({
        lat,
        lon: lng,
        search_cutoff: MAX_ROAD_DISTANCE_METERS,
      })),
      costing: "auto",
      units: "kilometers",
      directions_type: "none",
    });
    return { driveKm: trip.summary.length, driveMinutes: Math.ceil(trip.summary.time / 60) };
  } catch (error) {
    // The request has a fixed shape, so each rejection with status 400 concerns its locations.
    if (error instanceof Error && "httpCode" in error && error.httpCode === 400) return null;
    throw error;
  }
}
