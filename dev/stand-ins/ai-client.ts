import { type AiClient, createAiClient } from "@/services/ai/ai-client";
import type { Services } from "@/services/services";

import { createProviderSimulator, PROVIDER_OUTCOMES } from "../ai/provider-simulator";
import { addPreviewOption } from "../controls/control-panel";

export function createSimulatedAiClient({
  secureStore,
  isOnline,
}: Pick<Services, "secureStore" | "isOnline">): AiClient {
  const simulator = createProviderSimulator(isOnline);
  const outcome = addPreviewOption("AI provider", PROVIDER_OUTCOMES);
  simulator.outcome = outcome.getValue();
  outcome.subscribe((choice) => (simulator.outcome = choice));
  return createAiClient(secureStore, simulator.adapter);
}
