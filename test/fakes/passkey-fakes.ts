import type { PasskeyServices } from "@/services/passkey-services";
import type { CoreServices } from "@/services/services";

export function createPasskeyFakes(_core: CoreServices): PasskeyServices {
  return {};
}
