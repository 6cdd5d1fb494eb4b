import type { Flag } from "@/domain/flag";

import type { Reader } from "./database";
import { selectRecords } from "./records";

/** Returns a profile's flags, newest first. */
export function listFlags(reader: Reader, profileId: string): Promise<Flag[]> {
  return selectRecords(
    reader,
    "flags",
    "WHERE profileId = ? AND deletedAt IS NULL ORDER BY notedAt DESC, id",
    [profileId],
  );
}
