import { MAX_JSON_BODY_BYTES, MAX_MEDIA_KEY_LENGTH } from "@fondly/api-contract";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type pg from "pg";

import type { Config } from "./config";
import { handleError, handleUnknownRoute } from "./error-handler";
import { createLoggerOptions, type LogStream } from "./logging";
import { UPLOAD_TIMEOUT_MS } from "./media/upload";
import { authenticationPlugin } from "./plugins/authentication";
import { httpPlugin } from "./plugins/http";
import { openApiPlugin } from "./plugins/openapi";
import { rateLimitPlugin } from "./plugins/rate-limit";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { geoRoutes } from "./routes/geo";
import { healthRoutes } from "./routes/health";
import { mediaRoutes } from "./routes/media";
import { mediaLookupRoutes } from "./routes/media-lookup";
import { syncRoutes } from "./routes/sync";
import { wellKnownRoutes } from "./routes/well-known";
import { wrappedRoutes } from "./routes/wrapped";

const SOCKET_IDLE_TIMEOUT_MS = 120_000;

declare module "fastify" {
  interface FastifyInstance {
    config: Config;
    pool: pg.Pool;
    /** Returns the current time in milliseconds since the Unix epoch. */
    getTime: () => number;
  }
}

interface AppOptions {
  config: Config;
  /** The caller migrates the database, and ends the pool after closing the app. */
  pool: pg.Pool;
  getTime?: () => number;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

/** Builds the HTTP application without listening. */
export async function buildApp({
  config,
  pool,
  getTime = Date.now,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(config, logStream),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: MAX_MEDIA_KEY_LENGTH },
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
    // The pool outlives the app, so a request that arrives during shutdown can still be served.
    return503OnClosing: false,
  });
  app.decorate("config", config);
  app.decorate("pool", pool);
  app.decorate("getTime", getTime);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  await app.register(httpPlugin);
  await app.register(authenticationPlugin);
  await app.register(rateLimitPlugin);
  await app.register(openApiPlugin);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, handleUnknownRoute);

  await app.register(healthRoutes);
  await app.register(geoRoutes);
  await app.register(wellKnownRoutes);
  await app.register(authRoutes);
  await app.register(accountRoutes);
  await app.register(syncRoutes);
  await app.register(wrappedRoutes);
  await app.register(mediaRoutes);
  await app.register(mediaLookupRoutes);
  return app;
}
