import { randomUUID } from "node:crypto";

import { openDatabase } from "@/db/open-database";

import { createManualClock } from "./fakes/clock";
import { openNodeSqlConnection } from "./fakes/sql-connection";

/** A migrated journal in real SQLite, in memory unless `filePath` is given. */
export function createTestDatabase({
  clock = createManualClock(),
  filePath,
}: { clock?: { now(): number }; filePath?: string } = {}) {
  return openDatabase({
    clock,
    createId: () => randomUUID(),
    openSqlConnection: async () => openNodeSqlConnection(filePath),
  });
}
