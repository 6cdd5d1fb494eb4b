import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { MAX_JSON_BODY_BYTES } from "@fondly/api-contract";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type pg from "pg";

import type { Config } from "./config";
import { createLoggerOptions, type LogStream } from "./logging";
import { authenticationPlugin } from "./plugins/authentication";
import { errorHandlerPlugin } from "./plugins/error-handler";
import { healthRoutes } from "./routes/health";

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
    trustProxy: config.TRUSTED_PROXIES,
  });
  app.decorate("config", config);
  app.decorate("pool", pool);
  app.decorate("getTime", getTime);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(errorHandlerPlugin);
  await app.register(helmet);
  await app.register(cors, { origin: config.BROWSER_ORIGINS });
  await app.register(authenticationPlugin);
  await app.register(rateLimit, { max: config.ACCOUNT_REQUESTS_PER_MINUTE });

  await app.register(healthRoutes);
  return app;
}
