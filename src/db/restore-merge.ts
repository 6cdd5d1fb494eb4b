import type { Transaction } from "./database";
import { restoreDateEntry } from "./date-entries";
import { restoreProfile } from "./deleted-profiles";
import type { DeletedCriterion } from "./export-contents";
import { restoreMedia, selectStoredMedia } from "./media";
import { setSyncState } from "./media-backup";
import { readLocalVersions, writeRecordVersions } from "./record-versions";
import { restoreRecord } from "./records";
import { compareRecords, type Comparison, type RestoredJournal } from "./restore-comparison";
import type { SyncedTable } from "./synced-tables";
import { insertSavedYear } from "./wrapped-years";

/** These also bring back the children that were deleted with the row, which the export may not hold. */
const CASCADING_RESTORES: Partial<
  Record<SyncedTable, (transaction: Transaction, id: string) => Promise<void>>
> = {
  profiles: restoreProfile,
  date_entries: restoreDateEntry,
  media: (transaction, id) => restoreMedia(transaction, [id]),
};

/** A deleted row keeps its content, which can hold edits made after the export, unless the export's is newer. */
async function reviveRecords(
  transaction: Transaction,
  table: SyncedTable,
  comparisons: Comparison[],
): Promise<void> {
  const ids = comparisons.map(({ version }) => version.id);
  for (const id of ids)
    await (CASCADING_RESTORES[table]?.(transaction, id) ?? restoreRecord(transaction, table, id));

  const currentVersions = await readLocalVersions(transaction, table, ids);
  const versions = comparisons.flatMap(({ version, localUpdatedAt }) => {
    const isPurged = currentVersions.get(version.id)?.deletedAt !== null;
    if (!isPurged && localUpdatedAt >= version.updatedAt) return [];
    // The current time also beats a tombstone of the server's purge that this device has not pulled yet.
    return { ...version, updatedAt: Math.max(transaction.now, localUpdatedAt + 1, version.updatedAt) };
  });
  await writeRecordVersions(transaction, table, versions, { isDirty: true });
}

/** Only a default criterion that was never edited has `updatedAt` 0. */
async function deleteUnusedDefaultCriteria(
  transaction: Transaction,
  criteria: DeletedCriterion[],
): Promise<void> {
  await transaction.writeRows(
    "criteria",
    `UPDATE criteria SET deletedAt = ?, updatedAt = value ->> 'updatedAt', isDirty = 1 FROM json_each(?)
     WHERE criteria.id = value ->> 'id' AND updatedAt = 0
       AND criteria.id NOT IN (SELECT criterionId FROM ratings)`,
    [transaction.now, JSON.stringify(criteria)],
  );
}

/** Adds missing records, revives deleted ones and replaces older ones. A second merge changes nothing. */
export async function mergeJournal(transaction: Transaction, journal: RestoredJournal): Promise<void> {
  // Reviving a parent edits its children, so every comparison precedes the first write.
  const comparisonsByTable = await compareRecords(transaction, journal);
  const deletedMedia = await selectStoredMedia(transaction, "WHERE deletedAt IS NOT NULL");

  await deleteUnusedDefaultCriteria(transaction, journal.deletedCriteria);
  for (const [table, comparisons] of comparisonsByTable) {
    // These keep the export's `updatedAt`, so that they never overwrite a later edit in an account.
    const versions = comparisons
      .filter(({ localState }) => localState === "missing" || localState === "older")
      .map(({ version }) => version);
    await writeRecordVersions(transaction, table, versions, { isDirty: true });
    const deletedComparisons = comparisons.filter(({ localState }) => localState === "deleted");
    await reviveRecords(transaction, table, deletedComparisons);
  }
  for (const savedYear of journal.savedYears) await insertSavedYear(transaction, savedYear);

  // The server may have purged a deleted item's files, so its backup has to be checked again.
  const revivedMedia = await selectStoredMedia(
    transaction,
    "WHERE deletedAt IS NULL AND id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(deletedMedia.map(({ id }) => id))],
  );
  await setSyncState(transaction, revivedMedia, "local");
}
