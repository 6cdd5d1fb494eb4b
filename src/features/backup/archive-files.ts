// Archives are plaintext, so each stays in the cache directory only for as long as something reads it.
import type { Services } from "@/services/services";
import { rescheduleSharedFileDeletions } from "@/services/shared-files";

/** Holds the archive that is being written. */
export const EXPORT_DIRECTORY = "export";

/** Holds the copy of the picked archive, and a Vault file until it is encrypted. */
export const RESTORE_DIRECTORY = "restore";

/** Deletes what a terminated app left behind. */
export async function deleteLeftoverArchives(services: Services): Promise<void> {
  const { fileStore } = services;
  await fileStore.deleteDirectory(fileStore.getCacheUri(EXPORT_DIRECTORY));
  await fileStore.deleteDirectory(fileStore.getCacheUri(RESTORE_DIRECTORY));
  await rescheduleSharedFileDeletions(services);
}
