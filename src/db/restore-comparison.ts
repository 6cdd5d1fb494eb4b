import { MINUTE_MS } from "@/domain/local-time";

import type { Reader } from "./database";
import type { DeletedCriterion } from "./export-contents";
import { type LocalVersion, readLocalVersions, type RecordVersion } from "./record-versions";
import { SYNCED_TABLES, type SyncedTable } from "./synced-tables";
import { listSavedYears, type SavedYear } from "./wrapped-years";

export interface RestoredJournal {
  records: { [Table in SyncedTable]: RecordVersion<Table>[] };
  savedYears: SavedYear[];
  deletedCriteria: DeletedCriterion[];
}

/** The state of this device's record, relative to the export's. */
type LocalState = "missing" | "deleted" | "older" | "same" | "newer";
export type MergeCounts = Record<LocalState, number>;

export interface Comparison {
  version: RecordVersion<SyncedTable>;
  localState: LocalState;
  localUpdatedAt: number;
}

function getLocalState(localVersion: LocalVersion | undefined, exportedUpdatedAt: number): LocalState {
  if (!localVersion) return "missing";
  if (localVersion.deletedAt !== null) return "deleted";
  if (localVersion.updatedAt === exportedUpdatedAt) return "same";
  return localVersion.updatedAt < exportedUpdatedAt ? "older" : "newer";
}

/** Returns the date reminders that would fire for a date that was since canceled, moved or given another reminder. */
async function listSupersededReminderIds(
  reader: Reader,
  records: RestoredJournal["records"],
): Promise<string[]> {
  const exportedTimes = new Map(records.date_entries.map(({ id, updatedAt }) => [id, updatedAt]));
  const reminders = records.reminders
    .filter(({ fields }) => fields.leadMinutes !== null)
    .map(({ id, fields }) => ({ id, ...fields, dateUpdatedAt: exportedTimes.get(fields.dateId ?? "") }));
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT value ->> 'id' AS id FROM json_each(?) CROSS JOIN date_entries AS entry ON entry.id = value ->> 'dateId'
     WHERE entry.deletedAt IS NULL
       AND (entry.updatedAt > value ->> 'dateUpdatedAt'
              AND (status <> 'planned' OR startAt <> (value ->> 'fireAt') + (value ->> 'leadMinutes') * ?)
            OR EXISTS (SELECT 1 FROM reminders
                       WHERE dateId = entry.id AND leadMinutes IS NOT NULL AND reminders.deletedAt IS NULL))`,
    [JSON.stringify(reminders), MINUTE_MS],
  );
  return rows.map(({ id }) => id);
}

export async function compareRecords(
  reader: Reader,
  { records }: RestoredJournal,
): Promise<Map<SyncedTable, Comparison[]>> {
  const supersededIds = new Set(await listSupersededReminderIds(reader, records));
  const comparisonsByTable = new Map<SyncedTable, Comparison[]>();
  for (const table of SYNCED_TABLES) {
    const ids = records[table].map(({ id }) => id);
    const localVersions = await readLocalVersions(reader, table, ids);
    const comparisons = records[table].map((version): Comparison => {
      const localVersion = localVersions.get(version.id);
      const localState = getLocalState(localVersion, version.updatedAt);
      const isSuperseded = localState === "deleted" && supersededIds.has(version.id);
      return {
        version,
        localState: isSuperseded ? "newer" : localState,
        localUpdatedAt: localVersion?.updatedAt ?? 0,
      };
    });
    comparisonsByTable.set(table, comparisons);
  }
  return comparisonsByTable;
}

/** Counts the export's records and saved years by their state on this device. */
export async function previewMerge(reader: Reader, journal: RestoredJournal): Promise<MergeCounts> {
  const counts = { missing: 0, deleted: 0, older: 0, same: 0, newer: 0 };
  for (const comparisons of (await compareRecords(reader, journal)).values()) {
    for (const { localState } of comparisons) counts[localState] += 1;
  }
  const localYears = new Set((await listSavedYears(reader)).map(({ year }) => year));
  for (const { year } of journal.savedYears) counts[localYears.has(year) ? "same" : "missing"] += 1;
  return counts;
}
