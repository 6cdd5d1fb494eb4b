// Writes and reads journal.json. docs/export-format.md specifies it.
import { encryptedWrappedYearSchema, syncRecordSchema } from "@fondly/api-contract";
import { z } from "zod";

import type { ExportContents } from "@/db/export-contents";
import type { RecordVersion } from "@/db/record-versions";
import type { RestoredJournal } from "@/db/restore-comparison";
import { SYNCED_TABLES, type SyncedTable } from "@/db/synced-tables";
import { groupItems } from "@/domain/batches";
import { parseRecords } from "@/sync/records/parse-records";

import { ArchiveError } from "./archive-error";

export const JOURNAL_FILE_NAME = "journal.json";
const FORMAT_NAME = "fondly-export";
const FORMAT_VERSION = 1;

const versionSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const recordHeaderSchema = z.object({
  id: syncRecordSchema.shape.id,
  updatedAt: syncRecordSchema.shape.updatedAt,
});
const { year: yearSchema, savedAt: timestampSchema } = encryptedWrappedYearSchema.shape;

const documentSchema = z.object({
  exportedAt: timestampSchema,
  partNumber: z.int().min(1),
  partCount: z.int().min(1),
  records: z.partialRecord(z.enum(SYNCED_TABLES), z.array(recordHeaderSchema.loose())),
  savedYears: z.array(z.object({ year: yearSchema, payload: z.string(), savedAt: timestampSchema })),
  deletedCriteria: z.array(recordHeaderSchema),
  files: z.array(z.string()),
});

type JournalDocument = z.infer<typeof documentSchema>;
type ArchiveMetadata = Pick<JournalDocument, "exportedAt" | "partNumber" | "partCount" | "files">;
export type JournalFile = ArchiveMetadata & RestoredJournal;

export function serializeJournalFile({
  records,
  savedYears,
  deletedCriteria,
  files,
  ...metadata
}: ArchiveMetadata & Omit<ExportContents, "media">): Uint8Array {
  const tableEntries = [...groupItems(records, ({ table }) => table)].map(([table, tableRecords]) => [
    table,
    tableRecords.map(({ id, updatedAt, fields }) => ({ id, updatedAt, ...fields })),
  ]);
  const journalDocument = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...metadata,
    records: Object.fromEntries(tableEntries),
    savedYears,
    deletedCriteria,
    files,
  };
  return new TextEncoder().encode(JSON.stringify(journalDocument, null, 2));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder drops a byte-order mark.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    throw new ArchiveError("invalid-journal");
  }
}

function parseTables({ records }: JournalDocument): RestoredJournal["records"] {
  const usedIds = new Set<string>();

  function parseTable<Table extends SyncedTable>(table: Table): RecordVersion<Table>[] {
    return (records[table] ?? []).map(({ id, updatedAt, ...fields }, index) => {
      // The schema requires both keys. `restoreArchive` replaces these placeholders.
      const keyFields = table === "media" ? { remoteKey: id, wrappedFileKey: "" } : {};
      const record = { id, type: table, updatedAt, deletedAt: null, fields: { ...fields, ...keyFields } };
      const [version] = parseRecords(table, [record]).versions;
      if (!version || usedIds.has(id)) throw new ArchiveError("invalid-record", `records.${table}.${index}`);
      usedIds.add(id);
      return version;
    });
  }

  return {
    profiles: parseTable("profiles"),
    criteria: parseTable("criteria"),
    ratings: parseTable("ratings"),
    flags: parseTable("flags"),
    places: parseTable("places"),
    date_entries: parseTable("date_entries"),
    reminders: parseTable("reminders"),
    media: parseTable("media"),
    photo_labels: parseTable("photo_labels"),
    badges: parseTable("badges"),
    settings: parseTable("settings"),
  };
}

/** Validates every record, and throws `ArchiveError` at the first invalid one. */
export function parseJournalFile(bytes: Uint8Array): JournalFile {
  const json = parseJson(bytes);
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) throw new ArchiveError("foreign");
  if (version > FORMAT_VERSION) throw new ArchiveError("newer-version");

  const { data, error } = documentSchema.safeParse(json);
  if (error) throw new ArchiveError("invalid-record", error.issues[0]?.path.join("."));
  return { ...data, records: parseTables(data) };
}

export function countVaultItems({ records }: JournalFile): number {
  return records.media.filter(({ fields }) => fields.vaulted).length;
}
