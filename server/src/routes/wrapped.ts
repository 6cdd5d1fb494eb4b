import {
  encryptedWrappedYearSchema,
  errorResponseSchema,
  wrappedYearConflictSchema,
  wrappedYearParamsSchema,
  wrappedYearRequestSchema,
} from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { ApiError } from "../api-error";
import { getSession } from "../plugins/authentication";
import { saveWrappedYear } from "../sync/wrapped-years";

export const wrappedRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    "/wrapped/:year",
    {
      schema: {
        summary: "Save a year, or get 409 with the copy that was saved first",
        params: wrappedYearParamsSchema,
        body: wrappedYearRequestSchema,
        response: {
          201: encryptedWrappedYearSchema,
          409: wrappedYearConflictSchema,
          default: errorResponseSchema,
        },
      },
    },
    async (request, reply) => {
      const wrappedYear = { ...request.body, year: request.params.year };
      const stored = await saveWrappedYear(app, getSession(request).accountId, wrappedYear);
      if (stored) {
        const error = new ApiError("wrapped_year_exists", `Year ${stored.year} already has a stored copy`);
        return reply.code(409).send({ ...error.toResponse(), stored });
      }
      return reply.code(201).send(wrappedYear);
    },
  );
};
