import {
  CHALLENGE_LIFETIME_MS,
  loginVerifyRequestSchema,
  registrationOptionsRequestSchema,
  registrationVerifyRequestSchema,
  type LoginOptionsResponse,
  type RegistrationOptionsResponse,
  type SessionResponse,
} from "@fondly/api-contract";
import { randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";
import { v4 as createUuid } from "uuid";

import { ApiError } from "../../server/src/api-error";
import {
  revokeCredentials,
  type Account,
  type Challenge,
  type Passkey,
  type Routes,
  type ServerResponse,
  type ServerState,
} from "./state";
import { PASSKEY_DOMAIN, verifyAuthentication, verifyRegistration } from "./webauthn";

export function findAccount(state: ServerState, recoveryToken: string): Account | undefined {
  return [...state.accounts.values()].find((account) => account.recoveryToken === recoveryToken);
}

function assertTokenUnused(state: ServerState, recoveryToken: string): void {
  if (findAccount(state, recoveryToken)) {
    throw new ApiError("account_exists", "recoveryToken belongs to an account");
  }
}

function getRecoveredAccount(state: ServerState, recoveryToken: string): Account {
  const account = findAccount(state, recoveryToken);
  if (!account) {
    throw new ApiError("invalid_recovery_token", "recoveryToken belongs to no account");
  }
  return account;
}

function createChallenge(state: ServerState, fields: Pick<Challenge, "ceremony" | "owner">) {
  const challengeId = createUuid();
  const challenge = base64urlnopad.encode(randomBytes(32));
  state.challenges.set(challengeId, {
    ...fields,
    challenge,
    expiresAt: state.getTime() + CHALLENGE_LIFETIME_MS,
  });
  return { challengeId, challenge };
}

function consumeChallenge(
  state: ServerState,
  challengeId: string,
  ceremony: Challenge["ceremony"],
): Challenge {
  const challenge = state.challenges.get(challengeId);
  state.challenges.delete(challengeId);
  if (challenge?.ceremony !== ceremony || challenge.expiresAt <= state.getTime()) {
    throw new ApiError("invalid_challenge", `challengeId is not a pending ${ceremony} challenge`);
  }
  return challenge;
}

function createRegistrationOptions(
  state: ServerState,
  ceremony: Challenge["ceremony"],
  owner: NonNullable<Challenge["owner"]>,
): ServerResponse {
  const { challengeId, challenge } = createChallenge(state, { ceremony, owner });
  const body: RegistrationOptionsResponse = {
    challengeId,
    options: {
      challenge,
      rp: { id: PASSKEY_DOMAIN, name: "Fondly" },
      user: {
        id: base64urlnopad.encode(utf8ToBytes(owner.accountId)),
        name: "Fondly",
        displayName: "Fondly",
      },
      pubKeyCredParams: [{ type: "public-key", alg: -7 }],
      timeout: CHALLENGE_LIFETIME_MS,
      attestation: "none",
      authenticatorSelection: {
        residentKey: "required",
        requireResidentKey: true,
        userVerification: "required",
      },
    },
  };
  return { status: 200, body };
}

export function startSession(state: ServerState, passkey: Passkey, isSecretVerified: boolean) {
  const token = base64urlnopad.encode(randomBytes(32));
  state.sessions.set(token, { token, passkey, isSecretVerified, lastUsedAt: state.getTime() });
  const body: SessionResponse = {
    token,
    accountId: passkey.account.id,
    wrappedSecret: passkey.wrappedSecret,
  };
  return { status: 200, body };
}

export function createAccount(state: ServerState, id: string, recoveryToken: string): Account {
  assertTokenUnused(state, recoveryToken);
  const account: Account = {
    id,
    recoveryToken,
    createdAt: state.getTime(),
    epoch: createUuid(),
    lastSequence: 0,
    records: new Map(),
    wrappedYears: new Map(),
    mediaFiles: new Map(),
  };
  state.accounts.set(id, account);
  return account;
}

function registerPasskey(state: ServerState, ceremony: Challenge["ceremony"], body: unknown): ServerResponse {
  const { challengeId, credential, wrappedSecret } = registrationVerifyRequestSchema.parse(body);
  const { challenge, owner } = consumeChallenge(state, challengeId, ceremony);
  const publicKey = verifyRegistration(credential, challenge);
  if (!owner) {
    throw new Error(`The ${ceremony} challenge has no owner`);
  }
  const account =
    ceremony === "recovery"
      ? getRecoveredAccount(state, owner.recoveryToken)
      : createAccount(state, owner.accountId, owner.recoveryToken);
  revokeCredentials(state, account);
  const passkey = { account, publicKey, wrappedSecret };
  state.passkeys.set(credential.id, passkey);
  return startSession(state, passkey, true);
}

export const authRoutes: Routes = {
  "POST /auth/register/options": ({ state, body }) => {
    const { recoveryToken } = registrationOptionsRequestSchema.parse(body);
    assertTokenUnused(state, recoveryToken);
    return createRegistrationOptions(state, "register", { accountId: createUuid(), recoveryToken });
  },

  "POST /auth/register/verify": ({ state, body }) => registerPasskey(state, "register", body),

  "POST /auth/recovery/options": ({ state, body }) => {
    const { recoveryToken } = registrationOptionsRequestSchema.parse(body);
    const account = getRecoveredAccount(state, recoveryToken);
    return createRegistrationOptions(state, "recovery", { accountId: account.id, recoveryToken });
  },

  "POST /auth/recovery/verify": ({ state, body }) => registerPasskey(state, "recovery", body),

  "POST /auth/login/options": ({ state }) => {
    const { challengeId, challenge } = createChallenge(state, { ceremony: "login" });
    const body: LoginOptionsResponse = {
      challengeId,
      options: {
        challenge,
        rpId: PASSKEY_DOMAIN,
        timeout: CHALLENGE_LIFETIME_MS,
        userVerification: "required",
      },
    };
    return { status: 200, body };
  },

  "POST /auth/login/verify": ({ state, body }) => {
    const { challengeId, credential } = loginVerifyRequestSchema.parse(body);
    const { challenge } = consumeChallenge(state, challengeId, "login");
    const passkey = state.passkeys.get(credential.id);
    if (!passkey) {
      throw new ApiError("unknown_passkey", "credential.id is not registered");
    }
    verifyAuthentication(credential, challenge, passkey.publicKey);
    return startSession(state, passkey, false);
  },

  "POST /auth/logout": ({ state, session }) => {
    if (session) {
      state.sessions.delete(session.token);
    }
    return { status: 204 };
  },
};
