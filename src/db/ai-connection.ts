// The keychain and the database can outlive each other, so a key counts only while both name the same provider.
import type { AiCredential } from "@/domain/ai/credential";
import { AI_CONNECTION_SETTING, AI_PROVIDERS, type AiConnection } from "@/domain/ai/settings";
import { deleteCredential, readCredential, writeCredential } from "@/services/ai/key-storage";
import type { SecureStore } from "@/services/secure-store";

import type { Database, Reader, Transaction } from "./database";
import { readSetting, writeSetting } from "./settings";

/** Returns null when there is no usable key. */
export async function readAiConnection(
  reader: Reader,
  secureStore: SecureStore,
): Promise<AiConnection | null> {
  const connection = await readSetting(reader, AI_CONNECTION_SETTING);
  return connection && (await readCredential(secureStore, connection.provider)) ? connection : null;
}

/** Replaces the stored key. The model and the consents are kept only when the provider stays the same. */
export async function saveAiKey(
  database: Database,
  secureStore: SecureStore,
  credential: AiCredential,
): Promise<void> {
  const { provider } = credential;
  await database.runTransaction(async (transaction) => {
    const previous = await readSetting(transaction, AI_CONNECTION_SETTING);
    const initial = { provider, model: AI_PROVIDERS[provider].defaultModel, consentedFeatures: [] };
    await writeSetting(
      transaction,
      AI_CONNECTION_SETTING,
      previous?.provider === provider ? previous : initial,
    );
    // Inside the transaction, so that a keychain failure leaves the previous key in use.
    await writeCredential(secureStore, credential);
  });
}

export async function removeAiKey(database: Database, secureStore: SecureStore): Promise<void> {
  await deleteCredential(secureStore);
  await database.runTransaction((transaction) =>
    transaction.writeRows("device_settings", "DELETE FROM device_settings WHERE key = ?", [
      AI_CONNECTION_SETTING.key,
    ]),
  );
}

/** Deletes a key that the database does not know, such as the one that iOS keeps after an uninstall. */
export function deleteOrphanedAiKey(database: Database, secureStore: SecureStore): Promise<void> {
  return database.readSnapshot(async (reader) => {
    if (!(await readAiConnection(reader, secureStore))) await deleteCredential(secureStore);
  });
}

export async function updateAiConnection(
  transaction: Transaction,
  changes: Partial<Omit<AiConnection, "provider">>,
): Promise<void> {
  const connection = await readSetting(transaction, AI_CONNECTION_SETTING);
  if (!connection) throw new Error(`Setting ${AI_CONNECTION_SETTING.key} is unset`);
  await writeSetting(transaction, AI_CONNECTION_SETTING, { ...connection, ...changes });
}
