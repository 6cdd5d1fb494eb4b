import {
  loginOptionsResponseSchema,
  type SessionResponse,
  sessionResponseSchema,
} from "@fondly/api-contract";

import { PRF_INPUT, unwrapRootSecret, wrapRootSecret } from "@/crypto/passkey-wrapping";
import type { RootSecret } from "@/crypto/root-secret";
import { hasErrorCode } from "@/services/api-errors";

import type { AccountContext, VerifiedSession } from "./account-context";

/** A session that has proved a passkey, but not yet the root secret. It cannot sync. */
export interface UnverifiedSession extends SessionResponse {
  prfOutput: Uint8Array | null;
}

export async function authenticatePasskey({ services }: AccountContext): Promise<UnverifiedSession> {
  const { apiClient, passkeys } = services;
  const { challengeId, options } = loginOptionsResponseSchema.parse(
    await apiClient.sendRequest({ method: "POST", path: "/auth/login/options", token: null }),
  );
  const { credential, prfOutput } = await passkeys.getCredential(options, PRF_INPUT);
  const session = sessionResponseSchema.parse(
    await apiClient.sendRequest({
      method: "POST",
      path: "/auth/login/verify",
      body: { challengeId, credential },
      token: null,
    }),
  );
  return { ...session, prfOutput };
}

/** Returns null when `secret` is not the account's. */
export async function verifySecret(
  { services: { apiClient, cipher } }: AccountContext,
  { token, accountId, wrappedSecret, prfOutput }: UnverifiedSession,
  secret: RootSecret,
): Promise<VerifiedSession | null> {
  try {
    const body = { recoveryToken: secret.recoveryToken };
    await apiClient.sendRequest({ method: "POST", path: "/account/verify-secret", body, token });
  } catch (error) {
    if (hasErrorCode(error, "invalid_recovery_token")) return null;
    throw error;
  }

  // Some credential providers give PRF output only at sign-in. Storing it spares the next device the code.
  if (prfOutput && wrappedSecret === null) {
    const body = { wrappedSecret: await wrapRootSecret(cipher, prfOutput, secret) };
    await apiClient.sendRequest({ method: "PUT", path: "/account/wrapped-secret", body, token });
  }
  return { token, accountId, secret };
}

/** Tries the secret that the passkey unwraps, or else the journal's own. Null means that the recovery code is needed. */
export async function verifyAvailableSecret(
  context: AccountContext,
  session: UnverifiedSession,
): Promise<VerifiedSession | null> {
  const { prfOutput, wrappedSecret } = session;
  const unwrappedSecret =
    prfOutput && wrappedSecret
      ? await unwrapRootSecret(context.services.cipher, prfOutput, wrappedSecret)
      : null;
  const secret = unwrappedSecret ?? (await context.keyRing.readRootSecret());
  return secret && verifySecret(context, session, secret);
}

/** Revokes a session that the device never stored. After a failed request nobody holds `token`, and it expires. */
export async function discardSession({ services }: AccountContext, token: string): Promise<void> {
  await Promise.allSettled([services.apiClient.sendRequest({ method: "POST", path: "/auth/logout", token })]);
}
