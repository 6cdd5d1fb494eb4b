import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "./api-error";

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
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
    return new ApiError(
      "payload_too_large",
      `The request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode === 415) {
    return new ApiError("unsupported_media_type", "The route does not accept this Content-Type");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_request", error.message);
  }
  if (error === request.raw.errored) {
    return new ApiError("invalid_request", "The connection closed before the end of the request body");
  }
  return new ApiError("internal_error", "Internal server error");
}

/** Answers every failure with the shape `{ error: { code, message } }`. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error, request);
  // The message of a client error can quote the request, so only its code is logged.
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error }, "request failed");
  } else {
    request.log.info({ code: apiError.code }, "request rejected");
  }
  reply.code(apiError.statusCode).type("application/json").send(apiError.toResponse());
}

export async function handleUnknownRoute(): Promise<never> {
  throw new ApiError("not_found", "No route matches the method and path");
}
