import { authenticationCredentialSchema, registrationCredentialSchema } from "@fondly/api-contract";
import { Passkey } from "react-native-passkey";
import { z } from "zod";

import {
  parsePasskeyResult,
  PasskeyError,
  type PasskeyErrorReason,
  type Passkeys,
} from "@/services/passkeys";
import { runSystemDialog } from "@/services/system-dialog";

// The library rejects with a plain object, not an Error.
const rejectionSchema = z.object({ error: z.string() });

const ERROR_REASONS: Record<string, PasskeyErrorReason> = {
  UserCancelled: "cancelled",
  NotSupported: "not-supported",
  NoCreateOption: "no-provider",
  NoCredentials: "no-passkey",
  TimedOut: "timeout",
  BadConfiguration: "misconfigured",
};

async function runCeremony<Result>(showDialog: () => Promise<Result>): Promise<Result> {
  try {
    return await runSystemDialog(showDialog);
  } catch (cause) {
    const errorCode = rejectionSchema.safeParse(cause).data?.error ?? "";
    throw new PasskeyError(ERROR_REASONS[errorCode] ?? "failed", { cause });
  }
}

// `prfInput` stays a Uint8Array: the iOS module fails to decode it from a string.
export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),

  async createCredential(options, prfInput) {
    // `create` would also offer a security key, for which the iOS module requests no PRF.
    const credentialJson = await runCeremony(() =>
      Passkey.createPlatformKey({ ...options, extensions: { prf: { eval: { first: prfInput } } } }),
    );
    return parsePasskeyResult(registrationCredentialSchema, credentialJson);
  },

  async getCredential(options, prfInput) {
    const credentialJson = await runCeremony(() =>
      Passkey.get({ ...options, extensions: { prf: { eval: { first: prfInput } } } }),
    );
    return parsePasskeyResult(authenticationCredentialSchema, credentialJson);
  },
};
