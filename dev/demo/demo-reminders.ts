import type { Transaction } from "@/db/database";

export async function addDemoReminders(
  _transaction: Transaction,
  _profileIdsByName: ReadonlyMap<string, string>,
): Promise<void> {
  // PENDING
}
