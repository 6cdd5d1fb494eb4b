import type { SecurityServices } from "@/services/security-services";
import type { CoreServices } from "@/services/services";

import { createPreviewAuthenticator } from "./authenticator";
import { browserScreenPrivacy } from "./screen-privacy";

export function createSecurityStandIns(_core: CoreServices): SecurityServices {
  return { authenticator: createPreviewAuthenticator(), screenPrivacy: browserScreenPrivacy };
}
