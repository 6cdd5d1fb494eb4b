import { z } from "zod";

import type { RecordVersion } from "@/db/record-versions";
import { FIELD_SCHEMAS, type FieldsByTable, type SyncedTable } from "@/db/synced-tables";
import type { ReceivedRecord } from "@/domain/sync-record";

type Schemas = { [Table in SyncedTable]: z.ZodType<FieldsByTable[Table]> };

const SCHEMAS: Schemas = FIELD_SCHEMAS;
const compiledSchemas: Partial<Schemas> = {};

/**
 * A compiled schema parses about three times as fast. Compiling on first use keeps its cost out of the launch.
 * It uses `new Function`, which React Native's Hermes build supports. Without that, zod returns the schema unchanged.
 */
function getCompiledSchema<Table extends SyncedTable>(table: Table): z.ZodType<FieldsByTable[Table]> {
  return (compiledSchemas[table] ??= z.compile(SCHEMAS[table]));
}

interface ParsedRecords<Table extends SyncedTable> {
  versions: RecordVersion<Table>[];
  unreadableRecords: ReceivedRecord[];
}

function serializeUnknownFields(receivedFields: Record<string, unknown>, knownFields: object): string | null {
  let unknownFields: Record<string, unknown> | null = null;
  for (const name in receivedFields) {
    if (name in knownFields) continue;
    unknownFields ??= {};
    unknownFields[name] = receivedFields[name];
  }
  return unknownFields && JSON.stringify(unknownFields);
}

/** Separates the records that are valid for `table` in this app version from the others. */
export function parseRecords<Table extends SyncedTable>(
  table: Table,
  records: ReceivedRecord[],
): ParsedRecords<Table> {
  const schema = getCompiledSchema(table);
  const versions: RecordVersion<Table>[] = [];
  const unreadableRecords: ReceivedRecord[] = [];
  for (const record of records) {
    const { id, updatedAt, deletedAt, fields: receivedFields } = record;
    const { data: fields } = schema.safeParse(receivedFields);
    if (receivedFields && fields) {
      const unknownFields = serializeUnknownFields(receivedFields, fields);
      versions.push({ id, updatedAt, deletedAt, fields, unknownFields });
    } else {
      unreadableRecords.push(record);
    }
  }
  return { versions, unreadableRecords };
}
