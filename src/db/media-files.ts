// A file in MEDIA_DIRECTORY exists for as long as a media row, deleted or not, holds its path.
import { Mutex } from "async-mutex";

import type { MediaPaths } from "@/domain/media";
import { MEDIA_DIRECTORY } from "@/domain/media-paths";
import type { FileStore } from "@/services/file-store";

import type { Database } from "./database";

interface CleanupState {
  cleanupMutex: Mutex;
  pendingWrites: Set<Promise<unknown>>;
}

const statesByDatabase = new WeakMap<Database, CleanupState>();

function getCleanupState(database: Database): CleanupState {
  const state = statesByDatabase.get(database) ?? { cleanupMutex: new Mutex(), pendingWrites: new Set() };
  statesByDatabase.set(database, state);
  return state;
}

/**
 * Keeps `deleteUnreferencedFiles` from running during `write`, which creates files in MEDIA_DIRECTORY and then
 * commits their paths. Calls may nest and overlap.
 */
export async function protectMediaFiles<Result>(
  database: Database,
  write: () => Promise<Result>,
): Promise<Result> {
  const { cleanupMutex, pendingWrites } = getCleanupState(database);
  const pendingWrite = cleanupMutex.waitForUnlock().then(write);
  pendingWrites.add(pendingWrite);
  try {
    return await pendingWrite;
  } finally {
    pendingWrites.delete(pendingWrite);
  }
}

/** Deletes the files of purged rows and of interrupted writes. Deadlocks inside `protectMediaFiles`. */
export async function deleteUnreferencedFiles(database: Database, fileStore: FileStore): Promise<void> {
  const { cleanupMutex, pendingWrites } = getCleanupState(database);
  while (pendingWrites.size > 0) await Promise.allSettled(pendingWrites);

  await cleanupMutex.runExclusive(async () => {
    const entries = await fileStore.listDirectory(fileStore.getDocumentUri(MEDIA_DIRECTORY));
    const rows = await database.selectRows<MediaPaths>("SELECT localUri, thumbnailUri FROM media");
    const referencedPaths = new Set(rows.flatMap(({ localUri, thumbnailUri }) => [localUri, thumbnailUri]));
    for (const { name } of entries) {
      const path = `${MEDIA_DIRECTORY}/${name}`;
      if (!referencedPaths.has(path)) await fileStore.deleteFile(fileStore.getDocumentUri(path));
    }
  });
}
