import type { Reader, Transaction } from "./database";

/** A frozen year. `payload` is JSON text that is stored verbatim, because a newer app version may have written it. */
export interface SavedYear {
  year: number;
  payload: string;
  savedAt: number;
}

const SELECT_SQL = "SELECT year, payload, savedAt FROM wrapped_years";

export function listSavedYears(reader: Reader): Promise<SavedYear[]> {
  return reader.selectRows(`${SELECT_SQL} ORDER BY year`);
}

export async function findSavedYear(reader: Reader, year: number): Promise<SavedYear | null> {
  const [savedYear] = await reader.selectRows<SavedYear>(`${SELECT_SQL} WHERE year = ?`, [year]);
  return savedYear ?? null;
}

/** Returns the years that the server has not confirmed. */
export function listDirtyYears(reader: Reader): Promise<SavedYear[]> {
  return reader.selectRows(`${SELECT_SQL} WHERE isDirty = 1 ORDER BY year`);
}

/** Saves a year for the next push. Returns false, and changes nothing, when the year is already saved. */
export async function insertSavedYear(
  transaction: Transaction,
  { year, payload, savedAt }: SavedYear,
): Promise<boolean> {
  const insertedRowCount = await transaction.writeRows(
    "wrapped_years",
    "INSERT OR IGNORE INTO wrapped_years (year, payload, savedAt, isDirty) VALUES (?, ?, ?, 1)",
    [year, payload, savedAt],
  );
  return insertedRowCount > 0;
}

/** Stores the copy that the server holds, which replaces this device's. */
export async function storeServerYear(
  transaction: Transaction,
  { year, payload, savedAt }: SavedYear,
): Promise<void> {
  await transaction.writeRows(
    "wrapped_years",
    "INSERT OR REPLACE INTO wrapped_years (year, payload, savedAt, isDirty) VALUES (?, ?, ?, 0)",
    [year, payload, savedAt],
  );
}
