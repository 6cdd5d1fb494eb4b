// Rows merge one by one, so a deletion on one device can miss, or wrongly include, rows that another device wrote.
// The corrections here add 1 to `updatedAt`: they beat the version that they correct, and no later edit.
import type { RecordHeader } from "@/domain/sync-record";

import type { Transaction } from "./database";
import { isSyncedTable, PROFILE_CHILD_TABLES } from "./synced-tables";

const TOMBSTONE_IDS_SQL = "SELECT value ->> 'id' FROM json_each(?)";

/** The server cannot tell which place a purged date used. `reconcileDeletions` keeps those that another date uses. */
async function addPlaceTombstones(transaction: Transaction, dateTombstonesJson: string): Promise<void> {
  await transaction.writeRows(
    "tombstones",
    `INSERT OR IGNORE INTO tombstones (id, type, updatedAt, deletedAt, isDirty)
     SELECT id, 'places', updatedAt + 1, ?, 1 FROM places
     WHERE id IN (SELECT placeId FROM date_entries WHERE id IN (${TOMBSTONE_IDS_SQL}))`,
    [transaction.now, dateTombstonesJson],
  );
}

/** Stores received tombstones of one `type` and deletes their rows. A place's row waits for `reconcileDeletions`. */
export async function storeTombstones(
  transaction: Transaction,
  type: string,
  tombstones: RecordHeader[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const tombstonesJson = JSON.stringify(tombstones);
  await transaction.writeRows(
    "tombstones",
    `INSERT OR REPLACE INTO tombstones (id, type, updatedAt, deletedAt, isDirty)
     SELECT value ->> 'id', ?, value ->> 'updatedAt', value ->> 'deletedAt', 0 FROM json_each(?)`,
    [type, tombstonesJson],
  );
  if (type === "date_entries") await addPlaceTombstones(transaction, tombstonesJson);
  if (isSyncedTable(type) && type !== "places") {
    await transaction.writeRows(type, `DELETE FROM ${type} WHERE id IN (${TOMBSTONE_IDS_SQL})`, [
      tombstonesJson,
    ]);
  }
}

export async function storeSupersededDeletion(
  transaction: Transaction,
  profileId: string,
  deletedAt: number,
): Promise<void> {
  await transaction.writeRows(
    "superseded_deletions",
    "INSERT OR IGNORE INTO superseded_deletions (profileId, deletedAt) VALUES (?, ?)",
    [profileId, deletedAt],
  );
}

/** Gives a profile's `deletedAt` to its live children, and to those of a deletion that has been superseded. */
async function cascadeProfileDeletions(transaction: Transaction): Promise<void> {
  for (const table of PROFILE_CHILD_TABLES) {
    await transaction.writeRows(
      table,
      `WITH parents AS (
         SELECT id, deletedAt FROM profiles
         WHERE deletedAt IS NOT NULL OR id IN (SELECT profileId FROM superseded_deletions)
         UNION ALL SELECT id, deletedAt FROM tombstones WHERE type = 'profiles')
       UPDATE ${table} AS child SET deletedAt = parents.deletedAt, updatedAt = updatedAt + 1, isDirty = 1
       FROM parents
       WHERE child.profileId IN (SELECT id FROM parents) AND child.profileId = parents.id
         AND child.deletedAt IS NOT parents.deletedAt
         AND (child.deletedAt IS NULL
              OR child.deletedAt IN (SELECT deletedAt FROM superseded_deletions WHERE profileId = parents.id))`,
    );
  }
}

/** Revives each purged place that a date still uses, and deletes the rows of the others. */
async function resolvePlaceTombstones(transaction: Transaction): Promise<void> {
  await transaction.writeRows(
    "places",
    `DELETE FROM places WHERE id IN (SELECT id FROM tombstones WHERE type = 'places')
     AND id NOT IN (SELECT placeId FROM date_entries WHERE placeId IS NOT NULL)`,
  );
  await transaction.writeRows(
    "places",
    `UPDATE places SET updatedAt = tombstones.updatedAt + 1, isDirty = 1
     FROM tombstones WHERE tombstones.id = places.id AND NOT tombstones.isDirty`,
  );
  await transaction.writeRows("tombstones", "DELETE FROM tombstones WHERE id IN (SELECT id FROM places)");
}

/** Call it only with the last page of a pull: an earlier page can hold half of another device's change. */
export async function reconcileDeletions(transaction: Transaction): Promise<void> {
  await cascadeProfileDeletions(transaction);
  await resolvePlaceTombstones(transaction);
}
