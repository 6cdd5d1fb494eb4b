import type { AccountServices } from "@/services/account-services";
import type { CoreServices } from "@/services/services";

export function createAccountFakes(_core: CoreServices): AccountServices {
  return {};
}
