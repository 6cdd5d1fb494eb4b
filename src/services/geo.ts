import {
  type GeoCoordinates,
  type GeoRoute,
  geoRouteResponseSchema,
  type GeoSuggestion,
  geoSuggestResponseSchema,
} from "@fondly/api-contract";

import type { ApiClient } from "./api-client";
import { hasErrorCode } from "./api-errors";

/** The backend's address search and router. Both need a session, so a guest must call neither. */
export interface Geo {
  /** `near` ranks close places first. Only its surrounding area leaves the device. */
  suggestAddresses(text: string, near: GeoCoordinates | null, signal?: AbortSignal): Promise<GeoSuggestion[]>;
  /** Returns null when the server has no roads between `from` and `to`. */
  findRoute(from: GeoCoordinates, to: GeoCoordinates, signal?: AbortSignal): Promise<GeoRoute | null>;
}

const SUGGEST_TIMEOUT_MS = 4000;

/** One decimal of a degree is about 11 km, and six are about 10 cm. */
const NEAR_DECIMAL_COUNT = 1;
const ROUTE_DECIMAL_COUNT = 6;

function formatParameter({ lat, lng }: GeoCoordinates, decimalCount: number): string {
  return `${lat.toFixed(decimalCount)},${lng.toFixed(decimalCount)}`;
}

export function createGeo(apiClient: ApiClient): Geo {
  return {
    async suggestAddresses(text, near, signal) {
      const body = await apiClient.sendRequest({
        method: "GET",
        path: "/geo/suggest",
        query: { q: text, near: near ? formatParameter(near, NEAR_DECIMAL_COUNT) : undefined },
        timeoutMs: SUGGEST_TIMEOUT_MS,
        signal,
      });
      return geoSuggestResponseSchema.parse(body).suggestions;
    },

    async findRoute(from, to, signal) {
      const query = {
        from: formatParameter(from, ROUTE_DECIMAL_COUNT),
        to: formatParameter(to, ROUTE_DECIMAL_COUNT),
      };
      try {
        const body = await apiClient.sendRequest({ method: "GET", path: "/geo/route", query, signal });
        return geoRouteResponseSchema.parse(body);
      } catch (error) {
        if (hasErrorCode(error, "no_route") || hasErrorCode(error, "routing_unavailable")) return null;
        throw error;
      }
    },
  };
}
