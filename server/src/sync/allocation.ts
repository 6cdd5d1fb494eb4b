import type { Account } from "../account/accounts";
import { ApiError } from "../api-error";
import type { Queryable } from "../database";

/** Charged for each row on top of its ciphertext, so that the quota also bounds the number of tombstones. */
export const ROW_OVERHEAD_BYTES = 200;

interface Allocation {
  rowCount: number;
  /** Negative when the rows replace larger ones. Such a write succeeds even over the quota. */
  addedBytes: number;
  quotaBytes: number;
}

/** Returns the bytes that a row with the base64 `ciphertext` counts towards the record quota. */
export function calculateRowBytes(ciphertext: string | null): number {
  return ROW_OVERHEAD_BYTES + Buffer.byteLength(ciphertext ?? "", "base64");
}

/** Charges the record quota and returns the first of `rowCount` new sequence numbers. Needs the account lock. */
export async function allocateRows(
  client: Queryable,
  account: Account,
  { rowCount, addedBytes, quotaBytes }: Allocation,
): Promise<number> {
  if (addedBytes > 0 && account.recordBytes + addedBytes > quotaBytes) {
    throw new ApiError(
      "quota_exceeded",
      `${addedBytes} more bytes exceed the record quota of ${quotaBytes} bytes`,
    );
  }
  await client.query(
    "UPDATE accounts SET last_sequence = last_sequence + $2, record_bytes = record_bytes + $3 WHERE id = $1",
    [account.id, rowCount, addedBytes],
  );
  return account.lastSequence + 1;
}
