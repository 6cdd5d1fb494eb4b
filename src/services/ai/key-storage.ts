import type { AiCredential } from "@/domain/ai/credential";
import type { AiProvider } from "@/domain/ai/settings";

import type { SecureStore } from "../secure-store";

/** The item holds `<provider>:<key>`. It is not JSON, whose parse errors quote their input. */
const AI_KEY_NAME = "ai-key";

/** Returns null when no key is stored for `provider`. */
export async function readCredential(
  secureStore: SecureStore,
  provider: AiProvider,
): Promise<AiCredential | null> {
  const prefix = `${provider}:`;
  const value = await secureStore.readSecret(AI_KEY_NAME);
  return value?.startsWith(prefix) ? { provider, apiKey: value.slice(prefix.length) } : null;
}

export function writeCredential(secureStore: SecureStore, { provider, apiKey }: AiCredential): Promise<void> {
  return secureStore.writeSecret(AI_KEY_NAME, `${provider}:${apiKey}`);
}

export function deleteCredential(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteSecret(AI_KEY_NAME);
}
