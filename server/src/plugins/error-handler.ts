import type { FastifyError } from "fastify";
import fastifyPlugin from "fastify-plugin";

import { ApiError } from "../api-error";

function convertToApiError(error: FastifyError, bodyLimit: number): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    return new ApiError(
      "invalid_request",
      `${error.validationContext}${issue.instancePath}: ${issue.message}`,
    );
  }
  if (error.statusCode === 413) {
    return new ApiError("payload_too_large", `The request body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    return new ApiError("unsupported_media_type", "The route does not accept this Content-Type");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_request", error.message);
  }
  return new ApiError("internal_error", "Internal server error");
}

/** Gives every failure the shape `{ error: { code, message } }`. */
export const errorHandlerPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const apiError = convertToApiError(error, request.routeOptions.bodyLimit);
    // The message of a client error can quote the request, so only its code is logged.
    if (apiError.statusCode >= 500) {
      request.log.error({ err: error }, "request failed");
    } else {
      request.log.info({ code: apiError.code }, "request rejected");
    }
    return reply.code(apiError.statusCode).type("application/json").send(apiError.toResponse());
  });

  app.setNotFoundHandler(async () => {
    throw new ApiError("not_found", "No route matches the method and path");
  });
});
