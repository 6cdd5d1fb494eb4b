import { randomUUID } from "node:crypto";

import type {
  LoginOptionsResponse,
  LoginVerifyRequest,
  RegistrationOptionsResponse,
  RegistrationVerifyRequest,
  SessionResponse,
} from "@fondly/api-contract";

import { findAccountId, insertAccount, runAccountTransaction } from "../account/accounts";
import { ApiError } from "../api-error";
import type { ServerContext } from "../context";
import { runTransaction, type Queryable } from "../database";
import { hashText } from "../hash";
import { consumeChallenge, createChallenge, type PasskeyOwner } from "./challenges";
import { deletePasskeys, getPasskey, insertPasskey, updateSignatureCount, type Passkey } from "./passkeys";
import { createSession } from "./sessions";
import {
  createCreationOptions,
  createRequestOptions,
  verifyAuthentication,
  verifyRegistration,
} from "./webauthn";

async function startPasskeyCreation(
  { config, pool, getTime }: ServerContext,
  ceremony: "register" | "recovery",
  owner: PasskeyOwner,
): Promise<RegistrationOptionsResponse> {
  const { challengeId, challenge } = await createChallenge(pool, ceremony, owner, getTime());
  return { challengeId, options: await createCreationOptions(config, challenge, owner.accountId) };
}

async function startSession(
  client: Queryable,
  { id: passkeyId, accountId, wrappedSecret }: Passkey,
  { isSecretVerified, now }: { isSecretVerified: boolean; now: number },
): Promise<SessionResponse> {
  const token = await createSession(client, { accountId, passkeyId, isSecretVerified }, now);
  return { token, accountId, wrappedSecret };
}

export async function startRegistration(
  context: ServerContext,
  recoveryToken: string,
): Promise<RegistrationOptionsResponse> {
  const recoveryTokenHash = hashText(recoveryToken);
  // Checked before the device creates a passkey, so that a repeated sign-up leaves no unusable one behind.
  if (await findAccountId(context.pool, recoveryTokenHash)) {
    throw new ApiError("account_exists", "recoveryToken already belongs to an account");
  }
  return startPasskeyCreation(context, "register", { accountId: randomUUID(), recoveryTokenHash });
}

export async function finishRegistration(
  { config, pool, getTime }: ServerContext,
  { challengeId, credential, wrappedSecret }: RegistrationVerifyRequest,
): Promise<SessionResponse> {
  const now = getTime();
  const { challenge, accountId, recoveryTokenHash } = await consumeChallenge(
    pool,
    "register",
    challengeId,
    now,
  );
  const passkey = { ...(await verifyRegistration(config, challenge, credential)), accountId, wrappedSecret };
  return runTransaction(pool, async (client) => {
    if (!(await insertAccount(client, accountId, recoveryTokenHash, now))) {
      throw new ApiError("account_exists", "Another registration with the same recoveryToken finished first");
    }
    await insertPasskey(client, passkey);
    return startSession(client, passkey, { isSecretVerified: true, now });
  });
}

export async function startRecovery(
  context: ServerContext,
  recoveryToken: string,
): Promise<RegistrationOptionsResponse> {
  const recoveryTokenHash = hashText(recoveryToken);
  const accountId = await findAccountId(context.pool, recoveryTokenHash);
  if (!accountId) {
    throw new ApiError("invalid_recovery_token", "recoveryToken belongs to no account");
  }
  return startPasskeyCreation(context, "recovery", { accountId, recoveryTokenHash });
}

/** Replaces all passkeys and sessions of the account with the new passkey and one session. */
export async function finishRecovery(
  { config, pool, getTime }: ServerContext,
  { challengeId, credential, wrappedSecret }: RegistrationVerifyRequest,
): Promise<SessionResponse> {
  const now = getTime();
  const { challenge, accountId } = await consumeChallenge(pool, "recovery", challengeId, now);
  const passkey = { ...(await verifyRegistration(config, challenge, credential)), accountId, wrappedSecret };
  return runAccountTransaction(pool, accountId, async (client) => {
    await deletePasskeys(client, accountId);
    await insertPasskey(client, passkey);
    return startSession(client, passkey, { isSecretVerified: true, now });
  });
}

export async function startLogin({ config, pool, getTime }: ServerContext): Promise<LoginOptionsResponse> {
  const { challengeId, challenge } = await createChallenge(pool, "login", null, getTime());
  return { challengeId, options: await createRequestOptions(config, challenge) };
}

export async function finishLogin(
  { config, pool, getTime }: ServerContext,
  { challengeId, credential }: LoginVerifyRequest,
): Promise<SessionResponse> {
  const now = getTime();
  const { challenge } = await consumeChallenge(pool, "login", challengeId, now);
  const passkey = await getPasskey(pool, credential.id);
  const signatureCount = await verifyAuthentication(config, challenge, credential, passkey);
  return runAccountTransaction(pool, passkey.accountId, async (client) => {
    await updateSignatureCount(client, passkey, signatureCount);
    // A device with another root secret would overwrite records with ciphertext that no other device can read.
    return startSession(client, passkey, { isSecretVerified: false, now });
  });
}
