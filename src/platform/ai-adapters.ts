import { createAiClient } from "@/services/ai/ai-client";
import type { AiServices } from "@/services/ai-services";
import type { CoreServices } from "@/services/services";

export function createAiAdapters({ secureStore }: CoreServices): AiServices {
  return { aiClient: createAiClient(secureStore) };
}
