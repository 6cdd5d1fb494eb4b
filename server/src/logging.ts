import type { FastifyRequest, FastifyServerOptions } from "fastify";

import type { Config } from "./config";

export interface LogStream {
  write(line: string): void;
}

type SerializedError = { type: string; message: string; stack: string; code?: unknown; cause?: unknown };

/** Some of Fastify's own errors quote the request URL. */
function removeQueryStrings(text: string): string {
  return text.replace(/\?\S+/g, "");
}

/** Omits all other properties, because PostgreSQL's `detail` and `where` quote row values. */
function serializeError(error: Error): SerializedError {
  return {
    type: error.name,
    message: removeQueryStrings(error.message),
    stack: removeQueryStrings(error.stack ?? ""),
    code: "code" in error ? error.code : undefined,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern instead of the URL, which can hold a typed address or a media key. */
function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions(config: Config, stream?: LogStream): FastifyServerOptions["logger"] {
  return { level: config.LOG_LEVEL, stream, serializers: { req: serializeRequest, err: serializeError } };
}
