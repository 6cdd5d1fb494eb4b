import swagger from "@fastify/swagger";
import fastifyPlugin from "fastify-plugin";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";

/** Adds `app.swagger()`, which describes the routes registered after this plugin. No route serves it. */
export const openApiPlugin = fastifyPlugin(async (app) => {
  await app.register(swagger, {
    exposeHeadRoutes: true,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Fondly API", version: "1.0.0" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: (document) => {
      const { schema, url } = jsonSchemaTransform(document);
      const security = document.route.config?.access === "public" ? [] : [{ session: [] }];
      return { url, schema: { ...schema, security } };
    },
    transformObject: jsonSchemaTransformObject,
  });
});
