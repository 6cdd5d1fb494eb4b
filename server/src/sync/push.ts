import type { PushResponse, SyncRecord } from "@fondly/api-contract";

import { runAccountTransaction } from "../account/accounts";
import type { ServerContext } from "../context";
import type { Queryable } from "../database";
import { removeUnreferencedFiles } from "../media/unreferenced-files";
import { findStoredVersions, listIdenticalIds, listRecordPage } from "./records";
import { writeRecords } from "./write-records";

/** Separates the repeats of an earlier push, whose response was lost, from the records that lost a conflict. */
async function resolveStaleRecords(
  client: Queryable,
  accountId: string,
  staleRecords: SyncRecord[],
): Promise<{ repeatedIds: string[]; winners: SyncRecord[] }> {
  if (staleRecords.length === 0) {
    return { repeatedIds: [], winners: [] };
  }
  const repeatedIds = new Set(await listIdenticalIds(client, accountId, staleRecords));
  const rejectedIds = staleRecords.map((record) => record.id).filter((id) => !repeatedIds.has(id));
  return { repeatedIds: [...repeatedIds], winners: await listRecordPage(client, accountId, rejectedIds) };
}

/** Stores each of `records` whose `updatedAt` is newer than the stored copy's, in one transaction. */
export async function pushRecords(
  context: ServerContext,
  accountId: string,
  records: SyncRecord[],
): Promise<PushResponse> {
  const ids = records.map((record) => record.id);
  const result = await runAccountTransaction(context.pool, accountId, async (client, account) => {
    const storedVersions = await findStoredVersions(client, accountId, ids);
    const isNewer = (record: SyncRecord): boolean =>
      record.updatedAt > (storedVersions.get(record.id)?.updatedAt ?? -Infinity);
    const newerRecords = records.filter(isNewer);
    const staleRecords = records.filter((record) => !isNewer(record));

    const fileIds = await writeRecords(context, client, { account, records: newerRecords, storedVersions });
    const { repeatedIds, winners } = await resolveStaleRecords(client, accountId, staleRecords);
    const acceptedIds = [...newerRecords.map((record) => record.id), ...repeatedIds];
    return { fileIds, response: { epoch: account.epoch, acceptedIds, winners } };
  });
  await removeUnreferencedFiles(context, result.fileIds);
  return result.response;
}
