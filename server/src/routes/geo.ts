import {
  errorResponseSchema,
  geoRouteQuerySchema,
  geoRouteResponseSchema,
  geoSuggestQuerySchema,
  geoSuggestResponseSchema,
} from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { ApiError } from "../api-error";
import { findRoute } from "../geo/routing/router";
import { RoutingUnavailableError } from "../geo/routing/valhalla";
import { suggestAddresses } from "../geo/suggest/suggest-addresses";

export const geoRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    "/geo/suggest",
    {
      schema: {
        summary: "Suggest addresses, venues and towns for typed text",
        querystring: geoSuggestQuerySchema,
        response: { 200: geoSuggestResponseSchema, default: errorResponseSchema },
      },
    },
    async ({ query }) => ({
      suggestions: await suggestAddresses(app.pool, query.q, query.near),
    }),
  );

  app.get(
    "/geo/route",
    {
      schema: {
        summary: "Get the driving distance and duration between two points",
        querystring: geoRouteQuerySchema,
        response: { 200: geoRouteResponseSchema, default: errorResponseSchema },
      },
    },
    async ({ query, log }) => {
      const routerOptions = { database: app.pool, geoDirectory: app.config.GEO_DIRECTORY };
      const route = await findRoute(routerOptions, query.from, query.to).catch((error: unknown) => {
        if (!(error instanceof RoutingUnavailableError)) throw error;
        log.warn({ err: error }, "routing is unavailable");
        throw new ApiError("routing_unavailable", "The server has no routing engine or road graph");
      });
      if (!route) {
        throw new ApiError("no_route", "No imported road connects `from` and `to`");
      }
      return route;
    },
  );
};
