// Archives are plaintext, so each stays in the cache directory only for as long as something reads it.
import type { Services } from "@/services/services";

/** Holds the archive that is being written. */
export const EXPORT_DIRECTORY = "export";

/** Has one subdirectory per shared archive, named by the time at which it was shared. */
export const SHARED_EXPORT_DIRECTORY = "shared-exports";

/** Holds the copy of the picked archive, and a Vault file until it is encrypted. */
export const RESTORE_DIRECTORY = "restore";

/** A failure is ignored, because the next launch repeats the deletion. */
export function scheduleDirectoryDeletion({ fileStore }: Services, path: string, delayMs: number): void {
  setTimeout(
    () => void Promise.allSettled([fileStore.deleteDirectory(fileStore.getCacheUri(path))]),
    delayMs,
  );
}

/** Deletes what a terminated app left behind. A shared archive first gets the rest of its retention time. */
export async function deleteLeftoverArchives(services: Services): Promise<void> {
  const { fileStore, clock, sharedFileRetentionMs } = services;
  await fileStore.deleteDirectory(fileStore.getCacheUri(EXPORT_DIRECTORY));
  await fileStore.deleteDirectory(fileStore.getCacheUri(RESTORE_DIRECTORY));

  for (const { name } of await fileStore.listDirectory(fileStore.getCacheUri(SHARED_EXPORT_DIRECTORY))) {
    const ageMs = Math.abs(clock.now() - Number(name));
    const delayMs = Math.max(0, sharedFileRetentionMs - ageMs);
    scheduleDirectoryDeletion(services, `${SHARED_EXPORT_DIRECTORY}/${name}`, delayMs);
  }
}
