import type { SecurityServices } from "@/services/security-services";
import type { CoreServices } from "@/services/services";

import { authenticator } from "./authenticator";
import { screenPrivacy } from "./screen-privacy";

export function createSecurityAdapters(_core: CoreServices): SecurityServices {
  return { authenticator, screenPrivacy };
}
