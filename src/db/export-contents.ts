import type { Reader } from "./database";
import { selectStoredMedia, type StoredMedia } from "./media";
import { selectRecords } from "./records";
import { SYNCED_TABLES, type SyncedTable } from "./synced-tables";
import { listSavedYears, type SavedYear } from "./wrapped-years";

export interface ExportedRecord {
  table: SyncedTable;
  id: string;
  updatedAt: number;
  fields: Record<string, unknown>;
}

export interface DeletedCriterion {
  id: string;
  updatedAt: number;
}

export interface ExportContents {
  /** Parents come before their children. */
  records: ExportedRecord[];
  media: StoredMedia[];
  savedYears: SavedYear[];
  /** A new journal starts with the default criteria, so an export has to name those that the user removed. */
  deletedCriteria: DeletedCriterion[];
}

export interface JournalCounts {
  profileCount: number;
  dateCount: number;
  mediaCount: number;
}

/** The id is stored beside the fields. A restore creates its own keys. */
const OMITTED_FIELDS = new Set(["id", "remoteKey", "wrappedFileKey"]);

function buildFilterSql(table: SyncedTable, includesVault: boolean): string {
  const mediaCondition = includesVault ? "TRUE" : "NOT vaulted";
  const conditions: Partial<Record<SyncedTable, string>> = {
    media: mediaCondition,
    photo_labels: `mediaId IN (SELECT id FROM media WHERE deletedAt IS NULL AND ${mediaCondition})`,
    // A place can name a deleted person.
    places: "id IN (SELECT placeId FROM date_entries WHERE deletedAt IS NULL)",
  };
  return `WHERE deletedAt IS NULL AND ${conditions[table] ?? "TRUE"}`;
}

async function listRecords(
  reader: Reader,
  table: SyncedTable,
  includesVault: boolean,
): Promise<ExportedRecord[]> {
  const filterSql = buildFilterSql(table, includesVault);
  const rowsById = new Map((await selectRecords(reader, table, filterSql)).map((row) => [row.id, row]));
  const headers = await reader.selectRows<{ id: string; updatedAt: number; unknownFields: string | null }>(
    `SELECT id, updatedAt, unknownFields FROM ${table} ${filterSql} ORDER BY rowid`,
  );
  return headers.map(({ id, updatedAt, unknownFields }) => {
    const entries = Object.entries({ ...JSON.parse(unknownFields ?? "{}"), ...rowsById.get(id) });
    const fields = Object.fromEntries(entries.filter(([name]) => !OMITTED_FIELDS.has(name)));
    return { table, id, updatedAt, fields };
  });
}

/** Returns the undeleted journal, without keys or device settings. `reader` must be a snapshot. */
export async function readExportContents(reader: Reader, includesVault: boolean): Promise<ExportContents> {
  const recordsByTable: ExportedRecord[][] = [];
  for (const table of SYNCED_TABLES) recordsByTable.push(await listRecords(reader, table, includesVault));
  return {
    records: recordsByTable.flat(),
    media: await selectStoredMedia(reader, buildFilterSql("media", includesVault)),
    savedYears: await listSavedYears(reader),
    deletedCriteria: await reader.selectRows(
      `SELECT id, updatedAt FROM criteria WHERE deletedAt IS NOT NULL
       UNION ALL SELECT id, updatedAt FROM tombstones WHERE type = 'criteria'`,
    ),
  };
}

export type ExportSummary = JournalCounts & { mediaByteCount: number };

/** Leaves out the Vault, whose size is private while it is locked. */
export async function readExportSummary(reader: Reader): Promise<ExportSummary> {
  const [summary] = await reader.selectRows<ExportSummary>(
    `SELECT (SELECT count(*) FROM profiles WHERE deletedAt IS NULL) AS profileCount,
       (SELECT count(*) FROM date_entries WHERE deletedAt IS NULL) AS dateCount,
       count(*) AS mediaCount, total(byteCount) AS mediaByteCount
     FROM media ${buildFilterSql("media", false)} AND localUri IS NOT NULL`,
  );
  return summary ?? { profileCount: 0, dateCount: 0, mediaCount: 0, mediaByteCount: 0 };
}
