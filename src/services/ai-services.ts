import type { AiClient } from "./ai/ai-client";

export interface AiServices {
  aiClient: AiClient;
}
