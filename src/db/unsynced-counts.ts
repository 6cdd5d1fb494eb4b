import type { Reader } from "./database";
import { SYNCED_TABLES } from "./synced-tables";

export interface UnsyncedCounts {
  /** Rows, tombstones and saved years that the server has not acknowledged. */
  changeCount: number;
  /** Undeleted media whose original is on this device and not known to be on the server. */
  mediaNotBackedUpCount: number;
  /** Undeleted media whose original is not on this device. */
  missingOriginalCount: number;
  /** Received records that this app version cannot read. */
  unreadableRecordCount: number;
}

async function countRows(reader: Reader, source: string): Promise<number> {
  const [row] = await reader.selectRows<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${source}`);
  return row?.rowCount ?? 0;
}

export async function countUnsyncedChanges(reader: Reader): Promise<number> {
  let changeCount = 0;
  for (const table of [...SYNCED_TABLES, "tombstones", "wrapped_years"]) {
    changeCount += await countRows(reader, `${table} WHERE isDirty = 1`);
  }
  return changeCount;
}

export async function readUnsyncedCounts(reader: Reader): Promise<UnsyncedCounts> {
  return {
    changeCount: await countUnsyncedChanges(reader),
    mediaNotBackedUpCount: await countRows(
      reader,
      "media WHERE deletedAt IS NULL AND localUri IS NOT NULL AND syncState <> 'synced'",
    ),
    missingOriginalCount: await countRows(reader, "media WHERE deletedAt IS NULL AND localUri IS NULL"),
    unreadableRecordCount: await countRows(reader, "unreadable_records"),
  };
}
