import { MAX_TIMESTAMP } from "@fondly/api-contract";

import { AccountDeletedError, runAccountTransaction } from "./account/accounts";
import { deleteExpiredChallenges } from "./auth/challenges";
import { deleteExpiredSessions } from "./auth/sessions";
import type { ServerContext } from "./context";
import { listFileIdsToRemove, removeUnreferencedFiles } from "./media/unreferenced-files";
import { deleteExpiredRateLimits } from "./plugins/rate-limit";
import { findStoredVersions, listAccountIdsToPurge, listRecordsToPurge } from "./sync/records";
import { writeRecords } from "./sync/write-records";

const PURGE_INTERVAL_MS = 15 * 60_000;
const PURGE_BATCH_SIZE = 1000;

/** Replaces up to PURGE_BATCH_SIZE expired deletions with tombstones, and returns their count. */
function purgeRecordBatch(context: ServerContext, accountId: string): Promise<number> {
  return runAccountTransaction(context.pool, accountId, async (client, account) => {
    const now = context.getTime();
    const deletedRecords = await listRecordsToPurge(client, accountId, { now, limit: PURGE_BATCH_SIZE });
    // With the purge time as `updatedAt`, the tombstone beats every edit that an offline device made before it.
    const tombstones = deletedRecords.map((record) => ({
      ...record,
      updatedAt: Math.min(Math.max(now, record.updatedAt + 1), MAX_TIMESTAMP),
      ciphertext: null,
    }));
    const ids = tombstones.map((record) => record.id);
    const storedVersions = await findStoredVersions(client, accountId, ids);
    await writeRecords(context, client, { account, records: tombstones, storedVersions });
    return tombstones.length;
  });
}

async function purgeAccountRecords(context: ServerContext, accountId: string): Promise<void> {
  try {
    let purgedCount;
    do {
      purgedCount = await purgeRecordBatch(context, accountId);
    } while (purgedCount === PURGE_BATCH_SIZE);
  } catch (error) {
    if (!(error instanceof AccountDeletedError)) {
      throw error;
    }
  }
}

/** Removes expired deletions, files, sessions, challenges and counters. Instances can run it concurrently. */
export async function runPurge(context: ServerContext): Promise<void> {
  const { pool } = context;
  const now = context.getTime();
  for (const accountId of await listAccountIdsToPurge(pool, now)) {
    await purgeAccountRecords(context, accountId);
  }
  await removeUnreferencedFiles(context, await listFileIdsToRemove(pool, context.getTime()));
  await deleteExpiredSessions(pool, now);
  await deleteExpiredChallenges(pool, now);
  await deleteExpiredRateLimits(pool, now);
}

/** Runs the purge now and then periodically. The returned function stops it and waits for a running purge. */
export function schedulePurge(context: ServerContext): () => Promise<void> {
  const runLoggedPurge = (): Promise<void> =>
    runPurge(context).catch((error: unknown) => context.log.error({ err: error }, "purge failed"));

  let latestPurge = runLoggedPurge();
  const timer = setInterval(() => {
    latestPurge = latestPurge.then(runLoggedPurge);
  }, PURGE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return latestPurge;
  };
}
