import { z } from "zod";

import { uuidSchema } from "./primitives";
import {
  authenticationCredentialSchema,
  creationOptionsSchema,
  registrationCredentialSchema,
  requestOptionsSchema,
} from "./webauthn";

/** 32 bytes derived from the root secret, in padded base64. The server stores only a hash of it. */
export const recoveryTokenSchema = z.base64().length(44);

/** The root secret, encrypted under a key from one passkey's PRF output, in padded base64. */
export const wrappedSecretSchema = z.base64().min(4).max(512);

/** Body of `POST /auth/register/options` and `POST /auth/recovery/options`. */
export const registrationOptionsRequestSchema = z.object({ recoveryToken: recoveryTokenSchema });

export const registrationOptionsResponseSchema = z.object({
  challengeId: uuidSchema,
  options: creationOptionsSchema,
});
export type RegistrationOptionsResponse = z.infer<typeof registrationOptionsResponseSchema>;

/** Body of `POST /auth/register/verify` and `POST /auth/recovery/verify`. */
export const registrationVerifyRequestSchema = z.object({
  challengeId: uuidSchema,
  credential: registrationCredentialSchema,
  /** Null when the passkey gave no PRF output at creation. */
  wrappedSecret: wrappedSecretSchema.nullable(),
});
export type RegistrationVerifyRequest = z.infer<typeof registrationVerifyRequestSchema>;

/** Response of `POST /auth/login/options`, which takes no body. */
export const loginOptionsResponseSchema = z.object({
  challengeId: uuidSchema,
  options: requestOptionsSchema,
});
export type LoginOptionsResponse = z.infer<typeof loginOptionsResponseSchema>;

/** Body of `POST /auth/login/verify`. Its session must pass `POST /account/verify-secret` before it syncs. */
export const loginVerifyRequestSchema = z.object({
  challengeId: uuidSchema,
  credential: authenticationCredentialSchema,
});
export type LoginVerifyRequest = z.infer<typeof loginVerifyRequestSchema>;

/** Response of the three verify routes. `POST /auth/logout` revokes `token` and always answers 204. */
export const sessionResponseSchema = z.object({
  token: z.string(),
  accountId: uuidSchema,
  /** The wrapped secret of the passkey that was used, or null when it has none. */
  wrappedSecret: wrappedSecretSchema.nullable(),
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
