import type { PasskeyServices } from "@/services/passkey-services";
import type { CoreServices } from "@/services/services";

import { passkeys } from "./passkeys";

export function createPasskeyAdapters(_core: CoreServices): PasskeyServices {
  return { passkeys };
}
