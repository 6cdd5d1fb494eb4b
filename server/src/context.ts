import type { FastifyInstance } from "fastify";

/** The parts of the app that an operation needs when it spans transactions or touches files. */
export type ServerContext = Pick<FastifyInstance, "config" | "pool" | "getTime" | "log">;
