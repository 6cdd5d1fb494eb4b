import type { AiServices } from "@/services/ai-services";
import type { CoreServices } from "@/services/services";

export function createAiAdapters(_core: CoreServices): AiServices {
  return {};
}
