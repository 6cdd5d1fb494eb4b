import type { FileStore } from "@/services/file-store";

/** Left free for the database and for ZIP headers. */
const RESERVED_BYTES = 50_000_000;

export class InsufficientStorageError extends Error {
  override name = "InsufficientStorageError";

  constructor(readonly missingByteCount: number) {
    super(`Free storage is short by missingByteCount ${missingByteCount}`);
  }
}

export async function getUsableByteCount(fileStore: FileStore): Promise<number> {
  return (await fileStore.getFreeByteCount()) - RESERVED_BYTES;
}

export async function assertFreeStorage(fileStore: FileStore, requiredByteCount: number): Promise<void> {
  const missingByteCount = requiredByteCount - (await getUsableByteCount(fileStore));
  if (missingByteCount > 0) throw new InsufficientStorageError(missingByteCount);
}

export function sumByteCounts(items: { byteCount: number }[]): number {
  return items.reduce((total, { byteCount }) => total + byteCount, 0);
}
