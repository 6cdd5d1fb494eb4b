import type { Reader, Transaction } from "@/db/database";
import { listWrappedKeys, resetRemoteKey, updateWrappedKey, type WrappedKeyRow } from "@/db/file-keys";
import { isEncryptedPath } from "@/domain/media-paths";
import type { Cipher } from "@/services/cipher";

import { type FileKey, generateFileKey, unwrapFileKey, wrapFileKey } from "./file-key";
import type { RootSecret } from "./root-secret";

async function unwrapRowKey(secret: RootSecret | null, row: WrappedKeyRow): Promise<FileKey | null> {
  return secret && unwrapFileKey(secret, row.id, row.wrappedFileKey);
}

/** Returns the items that exist only as ciphertext, and whose file key `secret` does not unwrap. */
export async function listUnreadableMediaIds(reader: Reader, secret: RootSecret | null): Promise<string[]> {
  const mediaIds: string[] = [];
  for (const row of await listWrappedKeys(reader)) {
    const isEncrypted = row.localUri === null ? row.vaulted === 1 : isEncryptedPath(row.localUri);
    if (isEncrypted && !(await unwrapRowKey(secret, row))) mediaIds.push(row.id);
  }
  return mediaIds;
}

/** Wraps the file keys with `newSecret`. A plaintext original whose key neither secret unwraps gets a new key. */
export async function rewrapFileKeys(
  transaction: Transaction,
  cipher: Cipher,
  oldSecret: RootSecret | null,
  newSecret: RootSecret,
): Promise<void> {
  for (const row of await listWrappedKeys(transaction)) {
    const fileKey = (await unwrapRowKey(oldSecret, row)) ?? (await unwrapRowKey(newSecret, row));
    if (fileKey) {
      await updateWrappedKey(transaction, row.id, await wrapFileKey(newSecret, fileKey));
    } else if (row.localUri !== null && !isEncryptedPath(row.localUri)) {
      await updateWrappedKey(
        transaction,
        row.id,
        await wrapFileKey(newSecret, generateFileKey(cipher, row.id)),
      );
      await resetRemoteKey(transaction, row.id);
    }
  }
}
