import type { FastifyRequest } from "fastify";
import fastifyPlugin from "fastify-plugin";

import { ApiError } from "../api-error";
import { resumeSession, type Session } from "../auth/sessions";

declare module "fastify" {
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyContextConfig {
    /** Relaxes the default, which is a session that has proved possession of the root secret. */
    access?: "public" | "unverified-session";
  }
}

/** Returns the session of `request`, or throws `unauthorized`. */
export function getSession(request: FastifyRequest): Session {
  if (!request.session) {
    throw new ApiError("unauthorized", "The bearer token is missing, expired or revoked");
  }
  return request.session;
}

export const authenticationPlugin = fastifyPlugin(async (app) => {
  app.decorateRequest("session", null);

  app.addHook("onRequest", async (request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.session = token ? await resumeSession(app.pool, token, app.getTime()) : null;
  });

  // preParsing runs after the rate limiter, so rejected requests are counted, and before the body is read.
  app.addHook("preParsing", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) {
      return;
    }
    const session = getSession(request);
    if (!session.isSecretVerified && access !== "unverified-session") {
      throw new ApiError("secret_not_verified", "The session must first pass POST /account/verify-secret");
    }
  });
});
