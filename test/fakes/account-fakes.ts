import type { CoreServices } from "@/services/services";

import { createFakeApiClient, createFakeNetwork } from "./api-client";

export function createAccountFakes(core: CoreServices) {
  const network = createFakeNetwork();
  return { network, apiClient: createFakeApiClient(core, network) };
}
