import {
  accountResponseSchema,
  emptyResponseSchema,
  errorResponseSchema,
  verifySecretRequestSchema,
  wrappedSecretRequestSchema,
} from "@fondly/api-contract";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { findAccountId, getAccount } from "../account/accounts";
import { deleteAccount } from "../account/delete-account";
import { ApiError } from "../api-error";
import { updateWrappedSecret } from "../auth/passkeys";
import { markSecretVerified } from "../auth/sessions";
import { hashText } from "../hash";
import { getSession } from "../plugins/authentication";

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    "/account",
    {
      config: { access: "unverified-session" },
      schema: {
        summary: "Get the account's media usage and quota",
        response: { 200: accountResponseSchema, default: errorResponseSchema },
      },
    },
    async (request) => {
      const { id, createdAt, mediaBytes } = await getAccount(app.pool, getSession(request).accountId);
      return { accountId: id, createdAt, mediaBytes, mediaQuotaBytes: app.config.MEDIA_QUOTA_BYTES };
    },
  );

  app.post(
    "/account/verify-secret",
    {
      config: { access: "unverified-session" },
      schema: {
        summary: "Prove that the device holds the account's root secret",
        body: verifySecretRequestSchema,
        response: { 204: emptyResponseSchema, default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      if ((await findAccountId(app.pool, hashText(request.body.recoveryToken))) !== session.accountId) {
        throw new ApiError("invalid_recovery_token", "recoveryToken does not belong to this account");
      }
      await markSecretVerified(app.pool, session);
      return reply.code(204).send();
    },
  );

  app.put(
    "/account/wrapped-secret",
    {
      schema: {
        summary: "Store the wrapped root secret of the session's passkey",
        body: wrappedSecretRequestSchema,
        response: { 204: emptyResponseSchema, default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      await updateWrappedSecret(app.pool, getSession(request), request.body.wrappedSecret);
      return reply.code(204).send();
    },
  );

  app.delete(
    "/account",
    {
      // A user who has the passkey and has lost the recovery code can still delete the account.
      config: { access: "unverified-session" },
      schema: {
        summary: "Delete the account with every row and file",
        response: { 204: emptyResponseSchema, default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(app, getSession(request).accountId);
      return reply.code(204).send();
    },
  );
};
