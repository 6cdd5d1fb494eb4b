import {
  emptyResponseSchema,
  errorResponseSchema,
  loginOptionsResponseSchema,
  loginVerifyRequestSchema,
  registrationOptionsRequestSchema,
  registrationOptionsResponseSchema,
  registrationVerifyRequestSchema,
  sessionResponseSchema,
} from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import {
  finishLogin,
  finishRecovery,
  finishRegistration,
  startLogin,
  startRecovery,
  startRegistration,
} from "../auth/ceremonies";
import { deleteSession } from "../auth/sessions";

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    "/auth/register/options",
    {
      config: { access: "public" },
      schema: {
        summary: "Start creating an account",
        body: registrationOptionsRequestSchema,
        response: { 200: registrationOptionsResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => startRegistration(app, request.body.recoveryToken),
  );

  app.post(
    "/auth/register/verify",
    {
      config: { access: "public" },
      schema: {
        summary: "Create the account with its first passkey",
        body: registrationVerifyRequestSchema,
        response: { 200: sessionResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => finishRegistration(app, request.body),
  );

  app.post(
    "/auth/login/options",
    {
      config: { access: "public" },
      schema: {
        summary: "Start signing in with a discoverable passkey",
        response: { 200: loginOptionsResponseSchema, default: errorResponseSchema },
      },
    },
    () => startLogin(app),
  );

  app.post(
    "/auth/login/verify",
    {
      config: { access: "public" },
      schema: {
        summary: "Sign in; the session must pass /account/verify-secret before it syncs",
        body: loginVerifyRequestSchema,
        response: { 200: sessionResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => finishLogin(app, request.body),
  );

  app.post(
    "/auth/recovery/options",
    {
      config: { access: "public" },
      schema: {
        summary: "Start replacing a lost passkey",
        body: registrationOptionsRequestSchema,
        response: { 200: registrationOptionsResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => startRecovery(app, request.body.recoveryToken),
  );

  app.post(
    "/auth/recovery/verify",
    {
      config: { access: "public" },
      schema: {
        summary: "Register the new passkey and revoke all other passkeys and sessions",
        body: registrationVerifyRequestSchema,
        response: { 200: sessionResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => finishRecovery(app, request.body),
  );

  app.post(
    "/auth/logout",
    {
      config: { access: "public" },
      schema: {
        summary: "Revoke the bearer token, if it is still valid",
        response: { 204: emptyResponseSchema, default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      if (request.session) {
        await deleteSession(app.pool, request.session);
      }
      return reply.code(204).send();
    },
  );
};
