import type { SecurityServices } from "@/services/security-services";
import type { CoreServices } from "@/services/services";

export function createSecurityStandIns(_core: CoreServices): SecurityServices {
  return {};
}
