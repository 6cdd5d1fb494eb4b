import { errorResponseSchema, healthResponseSchema } from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { ApiError } from "../api-error";
import { assertDatabaseReachable } from "../database";

export const healthRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    "/health",
    {
      config: { access: "public", rateLimit: false },
      schema: {
        summary: "Check that the instance can reach PostgreSQL",
        response: { 200: healthResponseSchema, default: errorResponseSchema },
      },
    },
    async () => {
      try {
        await assertDatabaseReachable(app.pool);
      } catch (error) {
        throw new ApiError("service_unavailable", "PostgreSQL is unreachable", { cause: error });
      }
      return { status: "ok" as const };
    },
  );
};
