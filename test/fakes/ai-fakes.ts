import type { AiServices } from "@/services/ai-services";
import type { CoreServices } from "@/services/services";

export function createAiFakes(_core: CoreServices): AiServices {
  return {};
}
