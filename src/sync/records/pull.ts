import type { Transaction } from "@/db/database";
import { reconcileDeletions } from "@/db/received-deletions";
import { readSyncPosition, storeSyncPosition } from "@/db/sync-state";
import { deleteOutdatedUnreadableRecords } from "@/db/unreadable-records";
import { storeServerYear } from "@/db/wrapped-years";
import type { ReceivedRecord } from "@/domain/sync-record";

import { applyRecords } from "./apply-records";
import { assertSameEpoch } from "./epoch";
import type { RecordSyncContext } from "./record-sync-context";
import type { PulledPage } from "./remote-journal";

// Ids are random, so each commit of a long pull rewrites most index pages, whatever the number of rows in it.
const MAX_PAGES_PER_COMMIT = 10;

/** Pages commit together with their cursor, so an interrupted pull resumes without a gap. */
async function storePages(transaction: Transaction, pages: PulledPage[]): Promise<void> {
  const lastPage = pages.at(-1);
  if (!lastPage) return;

  // A record that changes during the pull appears again on a later page.
  const recordsById = new Map<string, ReceivedRecord>();
  for (const { records, savedYears } of pages) {
    for (const record of records) recordsById.set(record.id, record);
    for (const savedYear of savedYears) await storeServerYear(transaction, savedYear);
  }
  await applyRecords(transaction, [...recordsById.values()]);
  await storeSyncPosition(transaction, lastPage);
  if (!lastPage.hasMore) {
    await reconcileDeletions(transaction);
    await deleteOutdatedUnreadableRecords(transaction);
  }
}

export async function pullChanges({ database, remoteJournal, onProgress }: RecordSyncContext): Promise<void> {
  let position = await readSyncPosition(database);
  let completedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const pages: PulledPage[] = [];
    try {
      while (hasMore && pages.length < MAX_PAGES_PER_COMMIT) {
        const page = await remoteJournal.pullPage(position);
        assertSameEpoch(position.epoch, page.epoch);
        pages.push(page);
        position = page;
        hasMore = page.hasMore;
        completedCount += page.records.length;
        if (completedCount > 0) onProgress?.({ direction: "pull", completedCount, totalCount: null });
      }
    } finally {
      // The pages before a failed request are kept, so a pull also advances on an unreliable connection.
      await database.runTransaction((transaction) => storePages(transaction, pages));
    }
  }
}
