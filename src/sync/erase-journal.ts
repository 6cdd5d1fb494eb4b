import { createKeyRing } from "@/crypto/key-ring";
import { removeAiKey } from "@/db/ai-connection";
import type { Database } from "@/db/database";
import { deleteJournalRows, truncateWriteAheadLog } from "@/db/journal-deletion";
import { deleteUnreferencedFiles } from "@/db/media-files";
import type { Services } from "@/services/services";

/**
 * Erases this device's journal, media files, root secret and AI key, and keeps its preferences. It leaves no
 * tombstones, so an account's copy is unaffected. End the session first.
 */
export async function eraseJournal(database: Database, services: Services): Promise<void> {
  await removeAiKey(database, services.secureStore);
  await database.runTransaction(deleteJournalRows);
  await truncateWriteAheadLog(database);
  // Both also run at launch, which completes an interrupted erasure.
  await createKeyRing(database, services).deleteUnusedSecrets();
  await deleteUnreferencedFiles(database, services.fileStore);
}
