import { reconcileDeletions } from "@/db/received-deletions";
import { readSyncPosition, storeSyncPosition } from "@/db/sync-state";
import { deleteOutdatedUnreadableRecords } from "@/db/unreadable-records";
import { storeServerYear } from "@/db/wrapped-years";

import { applyRecords } from "./apply-records";
import { assertSameEpoch } from "./epoch";
import type { RecordSyncContext } from "./record-sync-context";

/** Each page commits together with its cursor, so an interrupted pull resumes without a gap. */
export async function pullChanges({ database, remoteJournal, onProgress }: RecordSyncContext): Promise<void> {
  let completedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const position = await readSyncPosition(database);
    const page = await remoteJournal.pullPage(position);
    assertSameEpoch(position.epoch, page.epoch);

    await database.runTransaction(async (transaction) => {
      completedCount += await applyRecords(transaction, page.records);
      for (const savedYear of page.savedYears) await storeServerYear(transaction, savedYear);
      await storeSyncPosition(transaction, page);
      if (!page.hasMore) {
        await reconcileDeletions(transaction);
        await deleteOutdatedUnreadableRecords(transaction);
      }
    });
    if (completedCount > 0) onProgress?.({ direction: "pull", completedCount, totalCount: null });
    hasMore = page.hasMore;
  }
}
