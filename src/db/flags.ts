import type { Flag } from "@/domain/flag";

import type { Reader, Transaction } from "./database";
import { restoreProfile } from "./deleted-profiles";
import { saveRecord, selectRecords } from "./records";

/** Returns a profile's flags, newest first. */
export function listFlags(reader: Reader, profileId: string): Promise<Flag[]> {
  return selectRecords(
    reader,
    "flags",
    "WHERE profileId = ? AND deletedAt IS NULL ORDER BY notedAt DESC, id",
    [profileId],
  );
}

/** Creates, updates or restores `flag`. A profile that another device deleted meanwhile is restored with it. */
export async function saveFlag(transaction: Transaction, { id, ...fields }: Flag): Promise<void> {
  await restoreProfile(transaction, fields.profileId);
  await saveRecord(transaction, "flags", id, fields);
}

/** Does nothing when the flag was purged. */
export async function restoreFlag(transaction: Transaction, flagId: string): Promise<void> {
  const [flag] = await selectRecords(transaction, "flags", "WHERE id = ?", [flagId]);
  if (flag) await saveFlag(transaction, flag);
}
