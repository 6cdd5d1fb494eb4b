import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import fastifyPlugin from "fastify-plugin";

const PREFLIGHT_CACHE_SECONDS = 600;

/** Response headers, accepted body types and connection handling that all routes share. */
export const httpPlugin = fastifyPlugin(async (app) => {
  await app.register(helmet);
  await app.register(cors, {
    origin: app.config.BROWSER_ORIGINS,
    methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
    exposedHeaders: ["Retry-After"],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.removeContentTypeParser("text/plain");

  app.addHook("onRequest", async ({ headers }, reply) => {
    // A phone's HTTP cache would otherwise keep address queries and their results on disk.
    reply.header("cache-control", "no-store");

    // HTTP clients add a default Content-Type to an empty POST, which Fastify would try to parse.
    const hasBody = headers["transfer-encoding"] !== undefined || Number(headers["content-length"]) > 0;
    if (!hasBody) {
      delete headers["content-type"];
    }
  });

  // Closing the server ends only the connections that are idle at that moment, and waits for the others.
  app.addHook("onResponse", async () => {
    if (!app.server.listening) {
      app.server.closeIdleConnections();
    }
  });
});
