import type { SecureStore } from "@/services/secure-store";

export const browserSecureStore: SecureStore = {
  readSecret: async (name) => localStorage.getItem(`keychain:${name}`),
  writeSecret: async (name, value) => localStorage.setItem(`keychain:${name}`, value),
  deleteSecret: async (name) => localStorage.removeItem(`keychain:${name}`),
};
