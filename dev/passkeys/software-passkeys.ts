import { authenticationCredentialSchema, registrationCredentialSchema } from "@fondly/api-contract";

import {
  parsePasskeyResult,
  PasskeyError,
  type PasskeyErrorReason,
  type Passkeys,
} from "@/services/passkeys";

import { type PrfSupport, SoftwareAuthenticator, type StoredCredential } from "./software-authenticator";

/** A simulated password manager. Each ceremony reads its current values. */
export interface CredentialProvider {
  credentials: StoredCredential[];
  prfSupport: PrfSupport;
  /** Fails every ceremony while it is set. */
  errorReason: PasskeyErrorReason | null;
}

export function createSoftwarePasskeys(provider: CredentialProvider): Passkeys {
  function startCeremony(): SoftwareAuthenticator {
    if (provider.errorReason) throw new PasskeyError(provider.errorReason);
    return new SoftwareAuthenticator(provider);
  }

  return {
    isSupported: () => provider.errorReason !== "not-supported",

    async createCredential(options, prfInput) {
      const authenticator = startCeremony();
      const extensions = { prf: { eval: { first: prfInput } } };
      const credentialJson = authenticator.createCredential({ ...options, extensions });
      provider.credentials = authenticator.credentials;
      return parsePasskeyResult(registrationCredentialSchema, credentialJson);
    },

    async getCredential(options, prfInput) {
      const extensions = { prf: { eval: { first: prfInput } } };
      const credentialJson = startCeremony().getCredential({ ...options, extensions });
      if (!credentialJson) throw new PasskeyError("no-passkey");
      return parsePasskeyResult(authenticationCredentialSchema, credentialJson);
    },
  };
}
