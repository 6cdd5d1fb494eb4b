import type { SecureStore } from "@/services/secure-store";

export function createFakeSecureStore(): SecureStore & { secrets: Map<string, string> } {
  const secrets = new Map<string, string>();
  return {
    secrets,
    readSecret: async (name) => secrets.get(name) ?? null,
    async writeSecret(name, value) {
      if (!/^[\w.-]+$/.test(name)) throw new Error(`name "${name}" is not a valid keychain item name`);
      secrets.set(name, value);
    },
    deleteSecret: async (name) => void secrets.delete(name),
  };
}
