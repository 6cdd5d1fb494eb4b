import type { Database } from "@/db/database";
import { deleteDeviceSettings } from "@/db/device-settings-deletion";
import { truncateWriteAheadLog } from "@/db/journal-deletion";
import { CALL_FILE_DIRECTORY } from "@/domain/call-choices";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";
import { eraseJournal } from "@/sync/erase-journal";

/** expo-asset copies the app's own fonts and sounds to the cache, and remembers their paths until a restart. */
const BUNDLED_ASSET_PREFIX = "ExponentAsset-";

async function clearCacheDirectory(fileStore: FileStore): Promise<void> {
  const entries = await fileStore.listDirectory(fileStore.getCacheUri(""));
  // The system keeps entries of its own there, and may refuse their deletion.
  await Promise.allSettled(
    entries
      .filter(({ name }) => !name.startsWith(BUNDLED_ASSET_PREFIX))
      .map(({ name, isDirectory }) => {
        const uri = fileStore.getCacheUri(name);
        return isDirectory ? fileStore.deleteDirectory(uri) : fileStore.deleteFile(uri);
      }),
  );
}

/** Leaves what a new installation has, except IS_ONBOARDED_SETTING. End the session first. It is safe to repeat. */
export async function deleteDeviceData(database: Database, services: Services): Promise<void> {
  const { fileStore, notifier, screenPrivacy } = services;
  // What the user cannot see goes first: after an interruption, a remaining journal prompts another attempt.
  await fileStore.deleteDirectory(fileStore.getDocumentUri(CALL_FILE_DIRECTORY));
  await clearCacheDirectory(fileStore);

  await eraseJournal(database, services);
  // App lock is a device setting, and has to outlast the journal.
  await database.runTransaction(deleteDeviceSettings);
  await truncateWriteAheadLog(database);
  await notifier.cancelAll();
  await screenPrivacy.clearImageCaches();
}
