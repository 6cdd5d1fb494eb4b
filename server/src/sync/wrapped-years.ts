import type { EncryptedWrappedYear } from "@fondly/api-contract";

import { runAccountTransaction } from "../account/accounts";
import type { ServerContext } from "../context";
import { allocateRows, calculateRowBytes } from "./allocation";

export interface WrappedYearRow extends Omit<EncryptedWrappedYear, "ciphertext"> {
  ciphertext: Buffer;
}

export function convertToWrappedYear({ year, savedAt, ciphertext }: WrappedYearRow): EncryptedWrappedYear {
  return { year, savedAt, ciphertext: ciphertext.toString("base64") };
}

/** Stores the first copy of a year and returns null. Returns the stored copy when the year already has one. */
export function saveWrappedYear(
  { config, pool }: ServerContext,
  accountId: string,
  { year, savedAt, ciphertext }: EncryptedWrappedYear,
): Promise<EncryptedWrappedYear | null> {
  return runAccountTransaction(pool, accountId, async (client, account) => {
    const { rows } = await client.query<WrappedYearRow>(
      `SELECT year, saved_at AS "savedAt", ciphertext FROM wrapped_years WHERE account_id = $1 AND year = $2`,
      [accountId, year],
    );
    if (rows[0]) {
      return convertToWrappedYear(rows[0]);
    }
    const sequence = await allocateRows(client, account, {
      rowCount: 1,
      addedBytes: calculateRowBytes(ciphertext),
      quotaBytes: config.RECORD_QUOTA_BYTES,
    });
    await client.query(
      "INSERT INTO wrapped_years (account_id, year, sequence, saved_at, ciphertext) VALUES ($1, $2, $3, $4, $5)",
      [accountId, year, sequence, savedAt, Buffer.from(ciphertext, "base64")],
    );
    return null;
  });
}
