import type { AccountServices } from "@/services/account-services";
import type { CoreServices } from "@/services/services";

export function createAccountAdapters(_core: CoreServices): AccountServices {
  return {};
}
