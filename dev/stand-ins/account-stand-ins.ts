import type { AccountServices } from "@/services/account-services";
import type { CoreServices } from "@/services/services";

import { createBrowserApiClient } from "./api-client";

export function createAccountStandIns(core: CoreServices): AccountServices {
  return { apiClient: createBrowserApiClient(core) };
}
