import { MAX_PUSH_BODY_BYTES, MAX_PUSH_RECORD_COUNT } from "@fondly/api-contract";

import type { Reader } from "@/db/database";
import { clearDirtyFlags, listDirtyIds, readDirtyRecords, type RecordTable } from "@/db/dirty-records";
import { readSyncPosition } from "@/db/sync-state";
import { listDirtyYears, storeServerYear } from "@/db/wrapped-years";
import { groupItems, splitIntoBatches } from "@/domain/batches";
import type { OutgoingRecord } from "@/domain/sync-record";

import { applyRecords } from "./apply-records";
import { assertSameEpoch } from "./epoch";
import type { RecordSyncContext } from "./record-sync-context";

type TablesById = Map<string, RecordTable>;

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which is 4 in base64.
const MAX_BODY_BYTES_PER_CODE_UNIT = 4;
const MAX_RECORD_OVERHEAD_BYTES = 256;

async function readBatch(reader: Reader, tablesById: TablesById, ids: string[]): Promise<OutgoingRecord[]> {
  const records: OutgoingRecord[] = [];
  for (const [table, tableIds] of groupItems(ids, (id) => tablesById.get(id))) {
    if (table) records.push(...(await readDirtyRecords(reader, table, tableIds)));
  }
  return records;
}

function* splitByBodySize(records: OutgoingRecord[]): Generator<OutgoingRecord[]> {
  let batch: OutgoingRecord[] = [];
  let batchByteCount = 0;
  for (const record of records) {
    const byteCount =
      (record.payload?.length ?? 0) * MAX_BODY_BYTES_PER_CODE_UNIT + MAX_RECORD_OVERHEAD_BYTES;
    if (batch.length > 0 && batchByteCount + byteCount > MAX_PUSH_BODY_BYTES) {
      yield batch;
      batch = [];
      batchByteCount = 0;
    }
    batch.push(record);
    batchByteCount += byteCount;
  }
  if (batch.length > 0) yield batch;
}

async function pushBatch(
  { database, remoteJournal }: RecordSyncContext,
  tablesById: TablesById,
  records: OutgoingRecord[],
): Promise<number> {
  const result = await remoteJournal.pushRecords(records);
  const acceptedIds = new Set(result.acceptedIds);
  const acceptedRecords = records.filter(({ id }) => acceptedIds.has(id));

  return database.runTransaction(async (transaction) => {
    assertSameEpoch((await readSyncPosition(transaction)).epoch, result.epoch);
    for (const [table, tableRecords] of groupItems(acceptedRecords, ({ id }) => tablesById.get(id))) {
      if (table) await clearDirtyFlags(transaction, table, tableRecords);
    }
    return acceptedRecords.length + (await applyRecords(transaction, result.winners));
  });
}

/** Sends each dirty record once, and returns how many the server accepted or replaced. */
export async function pushChanges(context: RecordSyncContext): Promise<number> {
  const { database, onProgress } = context;
  const tablesById = await database.readSnapshot(listDirtyIds);

  let completedCount = 0;
  for (const ids of splitIntoBatches([...tablesById.keys()], MAX_PUSH_RECORD_COUNT)) {
    onProgress?.({ direction: "push", completedCount, totalCount: tablesById.size });
    const records = await database.readSnapshot((reader) => readBatch(reader, tablesById, ids));
    for (const batch of splitByBodySize(records))
      completedCount += await pushBatch(context, tablesById, batch);
  }
  return completedCount;
}

/** Returns the number of years sent. */
export async function pushSavedYears({ database, remoteJournal }: RecordSyncContext): Promise<number> {
  const dirtyYears = await listDirtyYears(database);
  for (const dirtyYear of dirtyYears) {
    const storedYear = await remoteJournal.saveYear(dirtyYear);
    await database.runTransaction((transaction) => storeServerYear(transaction, storedYear));
  }
  return dirtyYears.length;
}
