import { deriveId } from "@/domain/derived-id";
import { type Criterion, type CriterionFormValues, DEFAULT_CRITERION_WEIGHT } from "@/domain/rating";

import type { Reader, Transaction } from "./database";
import { insertRecord, restoreRecord, selectRecords, updateRecord } from "./records";

const DEFAULT_CRITERION_NAMES = ["Chemistry", "Kindness", "Humor", "Shared values"];

/** The defaults have the same ids on every device and `updatedAt` 0, so any edit or deletion of one wins. */
export async function insertDefaultCriteria(transaction: Transaction): Promise<void> {
  for (const [sortOrder, name] of DEFAULT_CRITERION_NAMES.entries()) {
    const id = deriveId("criterion", name);
    await transaction.writeRows(
      "criteria",
      `INSERT OR IGNORE INTO criteria (id, updatedAt, isDirty, name, weight, sortOrder)
       SELECT ?, 0, 0, ?, ?, ? WHERE NOT EXISTS (SELECT 1 FROM tombstones WHERE id = ?)`,
      [id, name, DEFAULT_CRITERION_WEIGHT, sortOrder, id],
    );
  }
}

export function listCriteria(reader: Reader): Promise<Criterion[]> {
  return selectRecords(reader, "criteria", "WHERE deletedAt IS NULL ORDER BY sortOrder, id");
}

/** Adds a criterion at the end of the list, and returns its id. */
export async function createCriterion(
  transaction: Transaction,
  { name, weight }: CriterionFormValues,
): Promise<string> {
  const lastCriterion = (await listCriteria(transaction)).at(-1);
  return insertRecord(transaction, "criteria", {
    name,
    weight,
    sortOrder: (lastCriterion?.sortOrder ?? -1) + 1,
  });
}

/** Restores a criterion that another device deleted meanwhile, because the edit is the newer action. */
export async function updateCriterion(
  transaction: Transaction,
  criterionId: string,
  changes: Partial<CriterionFormValues>,
): Promise<void> {
  await restoreRecord(transaction, "criteria", criterionId);
  await updateRecord(transaction, "criteria", criterionId, changes);
}

/** Moves a criterion up (`indexOffset` -1) or down (1). Does nothing at either end of the list. */
export async function moveCriterion(
  transaction: Transaction,
  criterionId: string,
  indexOffset: -1 | 1,
): Promise<void> {
  const criteria = await listCriteria(transaction);
  const index = criteria.findIndex(({ id }) => id === criterionId);
  const movedCriterion = criteria[index];
  const adjacentCriterion = criteria[index + indexOffset];
  if (!movedCriterion || !adjacentCriterion) return;

  const reorderedCriteria = criteria.with(index, adjacentCriterion).with(index + indexOffset, movedCriterion);
  for (const [sortOrder, criterion] of reorderedCriteria.entries()) {
    if (criterion.sortOrder !== sortOrder)
      await updateRecord(transaction, "criteria", criterion.id, { sortOrder });
  }
}
