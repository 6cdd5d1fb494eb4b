import {
  errorResponseSchema,
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_RECORD_COUNT,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { ApiError } from "../api-error";
import { getSession } from "../plugins/authentication";
import { pullChanges } from "../sync/pull";
import { pushRecords } from "../sync/push";

/** zod checks an array's length only after its elements, and a full body can hold two million of those. */
function assertBatchSize(body: unknown): void {
  const records = typeof body === "object" && body !== null && "records" in body ? body.records : undefined;
  if (Array.isArray(records) && records.length > MAX_PUSH_RECORD_COUNT) {
    throw new ApiError(
      "invalid_request",
      `records has ${records.length} items; the limit is ${MAX_PUSH_RECORD_COUNT}`,
    );
  }
}

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    "/sync/push",
    {
      bodyLimit: MAX_PUSH_BODY_BYTES,
      preValidation: async (request) => assertBatchSize(request.body),
      schema: {
        summary: "Store changed records; the newest updatedAt wins, and on a tie the stored copy",
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => pushRecords(app, getSession(request).accountId, request.body.records),
  );

  app.get(
    "/sync/pull",
    {
      schema: {
        summary: "Get one page of the records and saved years that changed after a cursor",
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => pullChanges(app.pool, getSession(request).accountId, request.query),
  );
};
