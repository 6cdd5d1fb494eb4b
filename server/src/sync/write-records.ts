import type { SyncRecord } from "@fondly/api-contract";

import type { Account } from "../account/accounts";
import type { ServerContext } from "../context";
import type { Queryable } from "../database";
import { deleteMediaFiles, listMediaFileIds } from "../media/media-files";
import { allocateRows, calculateRowBytes } from "./allocation";
import { upsertRecords, type StoredVersion } from "./records";

interface RecordWrite {
  account: Account;
  records: SyncRecord[];
  /** The versions that `records` replace. */
  storedVersions: Map<string, StoredVersion>;
}

/**
 * Stores `records` under the account lock. Returns the ids of the files that tombstones left unreferenced,
 * for the caller to remove after the transaction commits.
 */
export async function writeRecords(
  { config, getTime }: ServerContext,
  client: Queryable,
  { account, records, storedVersions }: RecordWrite,
): Promise<string[]> {
  if (records.length === 0) {
    return [];
  }
  const addedBytes = records.reduce(
    (total, { id, ciphertext }) =>
      total + calculateRowBytes(ciphertext) - (storedVersions.get(id)?.rowBytes ?? 0),
    0,
  );
  const firstSequence = await allocateRows(client, account, {
    rowCount: records.length,
    addedBytes,
    quotaBytes: config.RECORD_QUOTA_BYTES,
  });
  await upsertRecords(client, account.id, records, { firstSequence, now: getTime() });

  const tombstoneIds = records.filter((record) => record.ciphertext === null).map((record) => record.id);
  if (tombstoneIds.length === 0) {
    return [];
  }
  const fileIds = await listMediaFileIds(client, account.id, tombstoneIds);
  await deleteMediaFiles(client, account.id, fileIds, getTime());
  return fileIds;
}
