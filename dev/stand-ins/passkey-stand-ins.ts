import type { PasskeyServices } from "@/services/passkey-services";
import type { CoreServices } from "@/services/services";

export function createPasskeyStandIns(_core: CoreServices): PasskeyServices {
  return {};
}
