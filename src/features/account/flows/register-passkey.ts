import {
  type RegistrationOptionsResponse,
  registrationOptionsResponseSchema,
  sessionResponseSchema,
} from "@fondly/api-contract";

import { PRF_INPUT, wrapRootSecret } from "@/crypto/passkey-wrapping";
import type { RootSecret } from "@/crypto/root-secret";

import type { AccountContext, VerifiedSession } from "./account-context";

/** "register" creates an account. "recovery" revokes an existing account's other passkeys and sessions. */
type Ceremony = "register" | "recovery";

export async function requestRegistrationOptions(
  { services }: AccountContext,
  ceremony: Ceremony,
  { recoveryToken }: RootSecret,
): Promise<RegistrationOptionsResponse> {
  return registrationOptionsResponseSchema.parse(
    await services.apiClient.sendRequest({
      method: "POST",
      path: `/auth/${ceremony}/options`,
      body: { recoveryToken },
      token: null,
    }),
  );
}

/** Creates a passkey for the account of `secret`. Changes nothing in the journal or the keychain. */
export async function registerPasskey(
  context: AccountContext,
  ceremony: Ceremony,
  secret: RootSecret,
): Promise<VerifiedSession> {
  const { apiClient, cipher, passkeys } = context.services;
  const { challengeId, options } = await requestRegistrationOptions(context, ceremony, secret);
  const { credential, prfOutput } = await passkeys.createCredential(options, PRF_INPUT);
  const wrappedSecret = prfOutput && (await wrapRootSecret(cipher, prfOutput, secret));
  const { token, accountId } = sessionResponseSchema.parse(
    await apiClient.sendRequest({
      method: "POST",
      path: `/auth/${ceremony}/verify`,
      body: { challengeId, credential, wrappedSecret },
      token: null,
    }),
  );
  return { token, accountId, secret };
}
