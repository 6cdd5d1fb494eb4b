import type { IncomingHttpHeaders } from "node:http";

import {
  errorResponseSchema,
  MAX_MEDIA_BYTES,
  MEDIA_CONTENT_TYPE,
  mediaParamsSchema,
  mediaUploadQuerySchema,
  mediaUploadResponseSchema,
} from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { ApiError } from "../api-error";
import { isStoredFileComplete, openStoredFile } from "../media/file-storage";
import { findMediaFile } from "../media/media-files";
import { uploadMedia } from "../media/upload";
import { getSession } from "../plugins/authentication";

/** Describes a streamed body to OpenAPI; there is nothing to validate. */
const binarySchema = z.unknown().meta({ type: "string", format: "binary" });

function getUploadByteCount(headers: IncomingHttpHeaders): number {
  if (headers["transfer-encoding"] !== undefined) {
    throw new ApiError("length_required", "An upload needs Content-Length instead of Transfer-Encoding");
  }
  const byteCount = Number(headers["content-length"] ?? 0);
  if (byteCount === 0) {
    throw new ApiError("invalid_request", "The request body is empty");
  }
  if (byteCount > MAX_MEDIA_BYTES) {
    throw new ApiError("payload_too_large", `Content-Length ${byteCount} exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  return byteCount;
}

export const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
  // The parser leaves the body unread, for the handler to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(MEDIA_CONTENT_TYPE, (_request, _payload, done) => done(null));

  app.post(
    "/media",
    {
      schema: {
        summary: "Upload an encrypted file; a key that already has one keeps it and answers 200",
        consumes: [MEDIA_CONTENT_TYPE],
        querystring: mediaUploadQuerySchema,
        body: binarySchema,
        response: {
          200: mediaUploadResponseSchema,
          201: mediaUploadResponseSchema,
          default: errorResponseSchema,
        },
      },
    },
    async (request, reply) => {
      const { accountId } = getSession(request);
      const metadata = { ...request.query, byteCount: getUploadByteCount(request.headers) };
      const { isCreated, byteCount } = await uploadMedia(app, accountId, metadata, request.raw);
      return reply.code(isCreated ? 201 : 200).send({ key: metadata.key, byteCount });
    },
  );

  app.route({
    method: ["GET", "HEAD"],
    url: "/media/:key",
    schema: {
      summary: "Download an encrypted file, or check with HEAD that it is stored",
      params: mediaParamsSchema,
      response: {
        200: { content: { [MEDIA_CONTENT_TYPE]: { schema: binarySchema } } },
        default: errorResponseSchema,
      },
    },
    handler: async (request, reply) => {
      const { MEDIA_DIRECTORY } = app.config;
      const file = await findMediaFile(app.pool, getSession(request).accountId, request.params.key);
      if (!file) {
        throw new ApiError("not_found", `No file has key ${request.params.key}`);
      }
      if (!(await isStoredFileComplete(MEDIA_DIRECTORY, file))) {
        request.log.error({ fileId: file.fileId }, "file is missing from MEDIA_DIRECTORY or truncated");
        throw new ApiError("not_found", `The file of key ${file.key} was lost; upload it again`);
      }
      const content =
        request.method === "GET" ? await openStoredFile(MEDIA_DIRECTORY, file.fileId) : undefined;
      return reply.type(MEDIA_CONTENT_TYPE).header("content-length", file.byteCount).send(content);
    },
  });
};
