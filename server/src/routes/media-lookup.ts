import {
  errorResponseSchema,
  mediaLookupRequestSchema,
  mediaLookupResponseSchema,
} from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { isStoredFileComplete } from "../media/file-storage";
import { findMediaFiles } from "../media/media-files";
import { getSession } from "../plugins/authentication";

/** Separate from `mediaRoutes`, which has no JSON body parser. */
export const mediaLookupRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    "/media/lookup",
    {
      schema: {
        summary: "List which of the given keys have a stored file",
        body: mediaLookupRequestSchema,
        response: { 200: mediaLookupResponseSchema, default: errorResponseSchema },
      },
    },
    async (request) => {
      const storedKeys: string[] = [];
      for (const file of await findMediaFiles(app.pool, getSession(request).accountId, request.body.keys)) {
        if (await isStoredFileComplete(app.config.MEDIA_DIRECTORY, file)) {
          storedKeys.push(file.key);
        }
      }
      return { storedKeys };
    },
  );
};
