import type { Transaction } from "@/db/database";
import { prepareMediaKeyChanges } from "@/db/media-backup";
import { storeSupersededDeletion, storeTombstones } from "@/db/received-deletions";
import {
  type LocalVersion,
  readLocalVersions,
  type RecordVersion,
  writeRecordVersions,
} from "@/db/record-versions";
import { isSyncedTable, type SyncedTable } from "@/db/synced-tables";
import { storeUnreadableRecords } from "@/db/unreadable-records";
import { groupItems } from "@/domain/batches";
import type { ReceivedRecord } from "@/domain/sync-record";

import { parseRecords } from "./parse-records";

type WriteHook<Table extends SyncedTable> = (
  transaction: Transaction,
  versions: RecordVersion<Table>[],
) => Promise<void>;

const BEFORE_WRITE_HOOKS: { [Table in SyncedTable]?: WriteHook<Table> } = { media: prepareMediaKeyChanges };

/** The server's copy wins a tie. A clean local version with the same `updatedAt` already is that copy. */
function replacesLocalVersion(record: ReceivedRecord, localVersion: LocalVersion): boolean {
  return localVersion.isDirty
    ? record.updatedAt >= localVersion.updatedAt
    : record.updatedAt > localVersion.updatedAt;
}

async function storeSupersededDeletions(
  transaction: Transaction,
  profiles: ReceivedRecord[],
  localVersions: Map<string, LocalVersion>,
): Promise<void> {
  for (const profile of profiles) {
    const localVersion = localVersions.get(profile.id);
    if (!localVersion || localVersion.deletedAt === profile.deletedAt) continue;
    const { deletedAt } = replacesLocalVersion(profile, localVersion) ? localVersion : profile;
    if (deletedAt !== null) await storeSupersededDeletion(transaction, profile.id, deletedAt);
  }
}

/** Writes the valid records to `table`, and returns the others. */
async function writeValidRecords<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  records: ReceivedRecord[],
  localVersions: Map<string, LocalVersion>,
): Promise<ReceivedRecord[]> {
  const { versions, unreadableRecords } = parseRecords(table, records);
  await BEFORE_WRITE_HOOKS[table]?.(transaction, versions);
  await writeRecordVersions(transaction, table, versions, { isDirty: false, localVersions });
  return unreadableRecords;
}

async function applyRecordsOfType(
  transaction: Transaction,
  type: string,
  records: ReceivedRecord[],
): Promise<number> {
  const table = isSyncedTable(type) ? type : null;
  const ids = records.map(({ id }) => id);
  const localVersions = await readLocalVersions(transaction, table ?? "unreadable_records", ids);
  if (table === "profiles") await storeSupersededDeletions(transaction, records, localVersions);

  const tombstones: ReceivedRecord[] = [];
  const contentRecords: ReceivedRecord[] = [];
  for (const record of records) {
    const localVersion = localVersions.get(record.id);
    if (localVersion && !replacesLocalVersion(record, localVersion)) continue;
    (record.fields === null ? tombstones : contentRecords).push(record);
  }

  await storeTombstones(transaction, type, tombstones);
  const unreadableRecords = table
    ? await writeValidRecords(transaction, table, contentRecords, localVersions)
    : contentRecords;
  const writtenCount = tombstones.length + contentRecords.length - unreadableRecords.length;
  return writtenCount + (await storeUnreadableRecords(transaction, unreadableRecords));
}

/** Merges the server's `records` into the journal, and returns how many of them were new to this device. */
export async function applyRecords(transaction: Transaction, records: ReceivedRecord[]): Promise<number> {
  let appliedCount = 0;
  for (const [type, recordsOfType] of groupItems(records, (record) => record.type)) {
    appliedCount += await applyRecordsOfType(transaction, type, recordsOfType);
  }
  return appliedCount;
}
