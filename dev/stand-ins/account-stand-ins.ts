import type { AccountServices } from "@/services/account-services";
import type { CoreServices } from "@/services/services";

export function createAccountStandIns(_core: CoreServices): AccountServices {
  return {};
}
