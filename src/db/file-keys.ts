// Key maintenance is not a user's edit, so no write here changes `updatedAt` or the dirty flag.
import type { Reader, Transaction } from "./database";

export interface WrappedKeyRow {
  id: string;
  wrappedFileKey: string;
  vaulted: 0 | 1;
  localUri: string | null;
  thumbnailUri: string | null;
}

/** Includes deleted rows, which can still be restored. */
export function listWrappedKeys(reader: Reader): Promise<WrappedKeyRow[]> {
  return reader.selectRows("SELECT id, wrappedFileKey, vaulted, localUri, thumbnailUri FROM media");
}

export async function hasWrappedKeys(reader: Reader): Promise<boolean> {
  return (await reader.selectRows("SELECT 1 FROM media LIMIT 1")).length > 0;
}

export async function findWrappedKey(reader: Reader, mediaId: string): Promise<string | null> {
  const [row] = await reader.selectRows<{ wrappedFileKey: string }>(
    "SELECT wrappedFileKey FROM media WHERE id = ?",
    [mediaId],
  );
  return row?.wrappedFileKey ?? null;
}

export async function updateWrappedKey(
  transaction: Transaction,
  mediaId: string,
  wrappedFileKey: string,
): Promise<void> {
  await transaction.writeRows("media", "UPDATE media SET wrappedFileKey = ? WHERE id = ?", [
    wrappedFileKey,
    mediaId,
  ]);
}

/** For a new file key: anything uploaded under the old `remoteKey` is encrypted with the old file key. */
export async function resetRemoteKey(transaction: Transaction, mediaId: string): Promise<void> {
  await transaction.writeRows("media", "UPDATE media SET remoteKey = ?, syncState = 'local' WHERE id = ?", [
    transaction.createId(),
    mediaId,
  ]);
}

/** Leaves no tombstone, so an account's copy of the item survives. */
export async function deleteLocalMediaRow(transaction: Transaction, mediaId: string): Promise<void> {
  await transaction.writeRows("photo_labels", "DELETE FROM photo_labels WHERE mediaId = ?", [mediaId]);
  await transaction.writeRows("media", "DELETE FROM media WHERE id = ?", [mediaId]);
}
