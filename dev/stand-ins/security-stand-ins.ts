import type { SecurityServices } from "@/services/security-services";
import type { CoreServices } from "@/services/services";

import { addEncryptionActions } from "../controls/encryption-actions";
import { createPreviewAuthenticator } from "./authenticator";
import { browserScreenPrivacy } from "./screen-privacy";

export function createSecurityStandIns(core: CoreServices): SecurityServices {
  addEncryptionActions(core);
  return { authenticator: createPreviewAuthenticator(), screenPrivacy: browserScreenPrivacy };
}
