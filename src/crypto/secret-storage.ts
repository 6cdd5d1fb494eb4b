import { base64 } from "@scure/base";

import type { Cipher } from "@/services/cipher";
import type { SecureStore } from "@/services/secure-store";

import { deriveRootSecret, type RootSecret } from "./root-secret";

// The keychain cannot list its items. This index finds those left by a crash, or by an uninstall on iOS.
const INDEX_NAME = "root-secret-ids";

export interface KeyServices {
  cipher: Cipher;
  secureStore: SecureStore;
}

function getItemName(secretId: string): string {
  return `root-secret.${secretId}`;
}

async function listSecretIds(secureStore: SecureStore): Promise<string[]> {
  return (await secureStore.readSecret(INDEX_NAME))?.split(",") ?? [];
}

/** Returns null when the keychain has no such item. Rejects when the keychain cannot be read. */
export async function loadSecret(
  { cipher, secureStore }: KeyServices,
  secretId: string,
): Promise<RootSecret | null> {
  const value = await secureStore.readSecret(getItemName(secretId));
  return value === null ? null : deriveRootSecret(cipher, base64.decode(value));
}

export async function storeSecret(secureStore: SecureStore, secret: RootSecret): Promise<void> {
  const secretIds = new Set([...(await listSecretIds(secureStore)), secret.id]);
  await secureStore.writeSecret(INDEX_NAME, [...secretIds].join(","));
  await secureStore.writeSecret(getItemName(secret.id), base64.encode(secret.bytes));
}

export async function deleteSecretsExcept(secureStore: SecureStore, activeId: string | null): Promise<void> {
  for (const secretId of await listSecretIds(secureStore)) {
    if (secretId !== activeId) await secureStore.deleteSecret(getItemName(secretId));
  }
  await (activeId === null
    ? secureStore.deleteSecret(INDEX_NAME)
    : secureStore.writeSecret(INDEX_NAME, activeId));
}
