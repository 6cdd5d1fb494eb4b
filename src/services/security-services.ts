import type { Authenticator } from "./authenticator";
import type { ScreenPrivacy } from "./screen-privacy";

export interface SecurityServices {
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;
}
