import type { PasskeyServices } from "@/services/passkey-services";
import type { CoreServices } from "@/services/services";

import { createBrowserPasskeys } from "./passkeys";

export function createPasskeyStandIns(_core: CoreServices): PasskeyServices {
  return { passkeys: createBrowserPasskeys() };
}
