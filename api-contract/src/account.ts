import { z } from "zod";

import { recoveryTokenSchema, wrappedSecretSchema } from "./auth";
import { timestampSchema, uuidSchema } from "./primitives";

/** Response of `GET /account`. `DELETE /account` answers 204. */
export const accountResponseSchema = z.object({
  accountId: uuidSchema,
  createdAt: timestampSchema,
  mediaBytes: z.int().min(0),
  mediaQuotaBytes: z.int().min(0),
});
export type AccountResponse = z.infer<typeof accountResponseSchema>;

/**
 * Body of `POST /account/verify-secret`, which answers 204 or `invalid_recovery_token`. It proves that the
 * device holds this account's root secret, whether unwrapped by PRF or typed as the recovery code.
 */
export const verifySecretRequestSchema = z.object({ recoveryToken: recoveryTokenSchema });

/**
 * Body of `PUT /account/wrapped-secret`, which answers 204. It stores the wrapped secret of the session's
 * passkey, for providers that give PRF output at sign-in but not at creation.
 */
export const wrappedSecretRequestSchema = z.object({ wrappedSecret: wrappedSecretSchema });
