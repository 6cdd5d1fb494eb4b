import type { Transaction } from "@/db/database";
import { deleteLocalMediaRow, listWrappedKeys, resetRemoteKey, updateWrappedKey } from "@/db/file-keys";
import type { Cipher } from "@/services/cipher";

import { generateFileKey, unwrapFileKey, wrapFileKey } from "./file-key";
import type { RootSecret } from "./root-secret";

/**
 * Makes `newSecret` the wrapper of every file key. Where neither secret unwraps a key, a plaintext original gets a
 * new key, and ciphertext, which nothing can read any more, is discarded.
 */
export async function rewrapFileKeys(
  transaction: Transaction,
  cipher: Cipher,
  oldSecret: RootSecret | null,
  newSecret: RootSecret,
): Promise<void> {
  for (const row of await listWrappedKeys(transaction)) {
    const fileKey = oldSecret && (await unwrapFileKey(oldSecret, row.id, row.wrappedFileKey));
    if (fileKey) {
      await updateWrappedKey(transaction, row.id, await wrapFileKey(newSecret, fileKey));
    } else if (await unwrapFileKey(newSecret, row.id, row.wrappedFileKey)) {
      continue;
    } else if (row.vaulted) {
      await deleteLocalMediaRow(transaction, row.id);
    } else if (row.localUri !== null) {
      await updateWrappedKey(
        transaction,
        row.id,
        await wrapFileKey(newSecret, generateFileKey(cipher, row.id)),
      );
      await resetRemoteKey(transaction, row.id);
    }
  }
}
