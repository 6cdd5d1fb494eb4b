import type { z } from "zod";

import type { RecordVersion } from "@/db/record-versions";
import { FIELD_SCHEMAS, type FieldsByTable, type SyncedTable } from "@/db/synced-tables";
import type { ReceivedRecord } from "@/domain/sync-record";

const SCHEMAS: { [Table in SyncedTable]: z.ZodType<FieldsByTable[Table]> } = FIELD_SCHEMAS;

function serializeUnknownFields(receivedFields: object, knownFields: object): string | null {
  const unknownEntries = Object.entries(receivedFields).filter(([name]) => !Object.hasOwn(knownFields, name));
  return unknownEntries.length === 0 ? null : JSON.stringify(Object.fromEntries(unknownEntries));
}

/** Returns null when `record` has no payload that is valid for `table` in this app version. */
export function parseRecord<Table extends SyncedTable>(
  table: Table,
  record: ReceivedRecord,
): RecordVersion<Table> | null {
  if (!("payload" in record) || record.payload === null) return null;
  try {
    const receivedFields: object = JSON.parse(record.payload);
    const fields = SCHEMAS[table].parse(receivedFields);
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
