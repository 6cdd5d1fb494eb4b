import type { Reader, Transaction } from "./database";
import { deleteRecord, MARK_EDITED_SQL, restoreRecord } from "./records";
import { PROFILE_CHILD_TABLES } from "./synced-tables";
import { purgeRows } from "./tombstones";

export interface DeletedProfile {
  id: string;
  name: string;
  deletedAt: number;
  dateCount: number;
}

/** Children share the profile's `deletedAt`, which tells them from rows that the user deleted earlier. */
export async function deleteProfile(transaction: Transaction, profileId: string): Promise<void> {
  await deleteRecord(transaction, "profiles", profileId);
  for (const table of PROFILE_CHILD_TABLES) {
    await transaction.writeRows(
      table,
      `UPDATE ${table} SET deletedAt = ?, ${MARK_EDITED_SQL} WHERE profileId = ? AND deletedAt IS NULL`,
      [transaction.now, transaction.now, profileId],
    );
  }
}

export async function restoreProfile(transaction: Transaction, profileId: string): Promise<void> {
  for (const table of PROFILE_CHILD_TABLES) {
    await transaction.writeRows(
      table,
      `UPDATE ${table} SET deletedAt = NULL, ${MARK_EDITED_SQL}
       WHERE profileId = ? AND deletedAt = (SELECT deletedAt FROM profiles WHERE id = ?)`,
      [transaction.now, profileId, profileId],
    );
  }
  await restoreRecord(transaction, "profiles", profileId);
}

/** Permanently removes a deleted profile and its children. Does nothing to a profile that was restored meanwhile. */
export async function purgeProfile(transaction: Transaction, profileId: string): Promise<void> {
  const deletedProfileIdSql = "(SELECT id FROM profiles WHERE id = ? AND deletedAt IS NOT NULL)";
  for (const table of PROFILE_CHILD_TABLES) {
    await purgeRows(transaction, table, `profileId = ${deletedProfileIdSql}`, [profileId]);
  }
  await purgeRows(transaction, "profiles", `id = ${deletedProfileIdSql}`, [profileId]);
}

/** Returns the deleted profiles, most recently deleted first. */
export function listDeletedProfiles(reader: Reader): Promise<DeletedProfile[]> {
  return reader.selectRows(
    `SELECT id, name, deletedAt,
       (SELECT count(*) FROM date_entries WHERE profileId = profiles.id AND deletedAt = profiles.deletedAt) AS dateCount
     FROM profiles WHERE deletedAt IS NOT NULL ORDER BY deletedAt DESC, id`,
  );
}
