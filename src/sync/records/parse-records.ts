import { z } from "zod";

import type { RecordVersion } from "@/db/record-versions";
import { FIELD_SCHEMAS, type FieldsByTable, type SyncedTable } from "@/db/synced-tables";
import type { ReceivedRecord } from "@/domain/sync-record";

const SCHEMAS: { [Table in SyncedTable]: z.ZodType<FieldsByTable[Table]> } = FIELD_SCHEMAS;

interface ParsedRecords<Table extends SyncedTable> {
  versions: RecordVersion<Table>[];
  unreadableRecords: ReceivedRecord[];
}

function serializeUnknownFields(receivedFields: Record<string, unknown>, knownFields: object): string | null {
  let unknownFields: object | null = null;
  for (const name in receivedFields) {
    if (!(name in knownFields))
      unknownFields = Object.assign(unknownFields ?? {}, { [name]: receivedFields[name] });
  }
  return unknownFields && JSON.stringify(unknownFields);
}

/** Returns null when `record` has no payload that is valid JSON and satisfies `schema`. */
function parseRecord<Table extends SyncedTable>(
  schema: z.ZodType<FieldsByTable[Table]>,
  record: ReceivedRecord,
): RecordVersion<Table> | null {
  if (!("payload" in record) || record.payload === null) return null;
  try {
    const receivedFields: Record<string, unknown> = JSON.parse(record.payload);
    const fields = schema.parse(receivedFields);
    const { id, updatedAt, deletedAt } = record;
    return {
      id,
      updatedAt,
      deletedAt,
      fields,
      unknownFields: serializeUnknownFields(receivedFields, fields),
    };
  } catch {
    return null;
  }
}

/** Separates the records that are valid for `table` in this app version from the others. */
export function parseRecords<Table extends SyncedTable>(
  table: Table,
  records: ReceivedRecord[],
): ParsedRecords<Table> {
  const schema = z.compile(SCHEMAS[table]);
  const result: ParsedRecords<Table> = { versions: [], unreadableRecords: [] };
  for (const record of records) {
    const version = parseRecord<Table>(schema, record);
    if (version) result.versions.push(version);
    else result.unreadableRecords.push(record);
  }
  return result;
}
