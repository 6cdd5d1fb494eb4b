import { DELETION_RETENTION_MS } from "@fondly/api-contract";

import { replaceEpoch, runAccountTransaction } from "./account/accounts";
import type { ServerContext } from "./context";
import { isStoredFileComplete, listStoredFileIds } from "./media/file-storage";
import { listMediaFiles } from "./media/media-files";
import { scheduleUnknownFileRemoval } from "./media/unreferenced-files";

interface RestoreSummary {
  accountCount: number;
  /** Files that the database lists and MEDIA_DIRECTORY lacks. An upload of the same key replaces each. */
  missingFileCount: number;
  /** Files that were uploaded after the database's backup. */
  unknownFileCount: number;
}

/** Prepares a database loaded from a backup: a new epoch makes every device upload its journal again. */
export async function finishRestore({
  config,
  pool,
  getTime,
}: Omit<ServerContext, "log">): Promise<RestoreSummary> {
  const retentionEnd = getTime() + DELETION_RETENTION_MS;
  const { rows: accounts } = await pool.query<{ id: string }>("SELECT id FROM accounts");
  let missingFileCount = 0;
  for (const { id: accountId } of accounts) {
    await runAccountTransaction(pool, accountId, async (client, account) => {
      await replaceEpoch(client, account);
      // A user may have undone a deletion after the backup. Its tombstone must not overtake that upload.
      await client.query("UPDATE records SET purge_at = $2 WHERE account_id = $1 AND purge_at IS NOT NULL", [
        accountId,
        retentionEnd,
      ]);
    });
    for (const file of await listMediaFiles(pool, accountId)) {
      if (!(await isStoredFileComplete(config.MEDIA_DIRECTORY, file))) {
        missingFileCount++;
      }
    }
  }

  // The delay leaves time to load a newer backup that does list these files.
  let unknownFileCount = 0;
  for await (const fileIds of listStoredFileIds(config.MEDIA_DIRECTORY)) {
    unknownFileCount += await scheduleUnknownFileRemoval(pool, fileIds, retentionEnd);
  }
  return { accountCount: accounts.length, missingFileCount, unknownFileCount };
}
