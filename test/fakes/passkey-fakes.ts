import type { CoreServices } from "@/services/services";

import { createSoftwarePasskeys, type CredentialProvider } from "../../dev/passkeys/software-passkeys";

export function createPasskeyFakes(_core: CoreServices) {
  const credentialProvider: CredentialProvider = { credentials: [], prfSupport: "full", errorReason: null };
  return { credentialProvider, passkeys: createSoftwarePasskeys(credentialProvider) };
}
