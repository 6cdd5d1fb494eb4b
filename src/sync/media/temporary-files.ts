import type { FileStore } from "@/services/file-store";

import type { SyncServices } from "../sync-session";

const TRANSFER_DIRECTORY = "transfers";

/** Runs `transfer` with a source of unique cache URIs, and then deletes the files at them. */
export async function runWithTemporaryFiles<Result>(
  { fileStore, createId }: SyncServices,
  transfer: (createTemporaryUri: () => string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = `${TRANSFER_DIRECTORY}/${createId()}`;
  try {
    return await transfer(() => fileStore.getCacheUri(`${directoryPath}/${createId()}`));
  } finally {
    await fileStore.deleteDirectory(fileStore.getCacheUri(directoryPath));
  }
}

/** Deletes the files of transfers during which the app was terminated. */
export function deleteTemporaryFiles(fileStore: FileStore): Promise<void> {
  return fileStore.deleteDirectory(fileStore.getCacheUri(TRANSFER_DIRECTORY));
}
