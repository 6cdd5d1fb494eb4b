import type { Transaction } from "@/db/database";

export async function addDemoAddresses(
  _transaction: Transaction,
  _profileIdsByName: ReadonlyMap<string, string>,
): Promise<void> {
  // PENDING
}
