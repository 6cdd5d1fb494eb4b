import { saveAiKey } from "@/db/ai-connection";
import type { Database } from "@/db/database";
import type { AiProvider } from "@/domain/ai/settings";
import type { SecureStore } from "@/services/secure-store";

export const TEST_API_KEYS = { openai: "sk-proj-4f9Qx7Lm", anthropic: "sk-ant-api03-8Zr2Kd5w" };

export function addAiKey(
  { database, services }: { database: Database; services: { secureStore: SecureStore } },
  provider: AiProvider = "openai",
) {
  return saveAiKey(database, services.secureStore, { provider, apiKey: TEST_API_KEYS[provider] });
}
