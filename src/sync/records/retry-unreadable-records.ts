import { decryptRecord } from "@/crypto/record-encryption";
import type { Database } from "@/db/database";
import { listUnreadableRecords } from "@/db/unreadable-records";
import type { AesKey } from "@/services/cipher";

import { applyRecords } from "./apply-records";

/** Applies the stored records that an app update has made readable. The next pull deletes their stored copies. */
export async function retryUnreadableRecords(database: Database, recordKey: AesKey): Promise<void> {
  const storedRecords = await listUnreadableRecords(database);
  const records = await Promise.all(
    storedRecords.map((record) =>
      record.ciphertext === undefined ? record : decryptRecord(recordKey, record),
    ),
  );
  await database.runTransaction((transaction) => applyRecords(transaction, records));
}
