import type {
  AuthenticationCredential,
  CreationOptions,
  RegistrationCredential,
  RequestOptions,
} from "@fondly/api-contract";
import { base64urlnopad } from "@scure/base";
import type { z } from "zod";

export type PasskeyErrorReason =
  "cancelled" | "not-supported" | "no-provider" | "no-passkey" | "timeout" | "misconfigured" | "failed";

export class PasskeyError extends Error {
  override readonly name = "PasskeyError";

  constructor(
    readonly reason: PasskeyErrorReason,
    options?: ErrorOptions,
  ) {
    super(`The passkey ceremony ended with reason "${reason}"`, options);
  }
}

export interface PasskeyResult<Credential> {
  /** Holds only the fields that the server verifies. */
  credential: Credential;
  /** Key material, which must never leave the device. Null when the credential provider gave none. */
  prfOutput: Uint8Array | null;
}

/** Both ceremonies show system UI, and reject with a `PasskeyError` when the system returns no credential. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(
    options: CreationOptions,
    prfInput: Uint8Array,
  ): Promise<PasskeyResult<RegistrationCredential>>;
  getCredential(
    options: RequestOptions,
    prfInput: Uint8Array,
  ): Promise<PasskeyResult<AuthenticationCredential>>;
}

interface CredentialJson {
  clientExtensionResults?: { prf?: { results?: { first?: unknown } } };
}

/** Separates the PRF output of a WebAuthn response from the fields that `credentialSchema` names. */
export function parsePasskeyResult<Credential>(
  credentialSchema: z.ZodType<Credential>,
  credentialJson: CredentialJson,
): PasskeyResult<Credential> {
  const encodedOutput = credentialJson.clientExtensionResults?.prf?.results?.first;
  return {
    credential: credentialSchema.parse(credentialJson),
    prfOutput: typeof encodedOutput === "string" && encodedOutput ? decodePrfOutput(encodedOutput) : null,
  };
}

/** Android gives unpadded base64url, and iOS gives padded base64. */
function decodePrfOutput(text: string): Uint8Array {
  return base64urlnopad.decode(text.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", ""));
}
