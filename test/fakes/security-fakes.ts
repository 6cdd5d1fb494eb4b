import type { SecurityServices } from "@/services/security-services";
import type { CoreServices } from "@/services/services";

import { createFakeAuthenticator } from "./authenticator";
import { createFakeScreenPrivacy } from "./screen-privacy";

export function createSecurityFakes(_core: CoreServices) {
  return {
    authenticator: createFakeAuthenticator(),
    screenPrivacy: createFakeScreenPrivacy(),
  } satisfies SecurityServices;
}
