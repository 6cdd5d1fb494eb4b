import { createAiClient } from "@/services/ai/ai-client";
import type { AiServices } from "@/services/ai-services";
import type { CoreServices } from "@/services/services";

import { createProviderSimulator, PROVIDER_OUTCOMES } from "../ai/provider-simulator";
import { addPreviewOption } from "../controls/control-panel";

export function createAiStandIns({ secureStore, isOnline }: CoreServices): AiServices {
  const simulator = createProviderSimulator(isOnline);
  const outcome = addPreviewOption("AI provider", PROVIDER_OUTCOMES);
  simulator.outcome = outcome.getValue();
  outcome.subscribe((choice) => (simulator.outcome = choice));
  return { aiClient: createAiClient(secureStore, simulator.adapter) };
}
