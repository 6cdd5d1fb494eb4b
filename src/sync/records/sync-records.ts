import { resetSyncState, storeLastSyncTime } from "@/db/sync-state";

import { EpochChangedError } from "./epoch";
import { pullChanges } from "./pull";
import { pushChanges, pushSavedYears } from "./push";
import type { RecordSyncContext } from "./record-sync-context";

/** Ends with a pull, so that the cursor covers every acknowledged write and reveals a rollback that loses one. */
async function exchangeChanges(context: RecordSyncContext): Promise<void> {
  let pushedCount: number;
  do {
    await pullChanges(context);
    pushedCount = (await pushChanges(context)) + (await pushSavedYears(context));
  } while (pushedCount > 0);
}

export async function syncRecords(context: RecordSyncContext): Promise<void> {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!(error instanceof EpochChangedError)) throw error;
    await context.database.runTransaction(resetSyncState);
    await exchangeChanges(context);
  }
  await context.database.runTransaction(storeLastSyncTime);
}
