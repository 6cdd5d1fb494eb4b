import type { Passkeys } from "./passkeys";

export interface PasskeyServices {
  passkeys: Passkeys;
}
