import { createAiClient } from "@/services/ai/ai-client";
import type { CoreServices } from "@/services/services";

import { createProviderSimulator } from "../../dev/ai/provider-simulator";

export function createAiFakes({ secureStore, isOnline }: Pick<CoreServices, "secureStore" | "isOnline">) {
  const aiProvider = createProviderSimulator(isOnline);
  return { aiProvider, aiClient: createAiClient(secureStore, aiProvider.adapter) };
}
