import type { SqlConnection } from "@/services/sql-connection";

/** Runs `operation` between BEGIN and COMMIT. The caller must have exclusive use of `connection`. */
export async function runAtomically<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and a second ROLLBACK would hide that error.
    if (await connection.isInTransaction()) await connection.executeScript("ROLLBACK");
    throw error;
  }
}
