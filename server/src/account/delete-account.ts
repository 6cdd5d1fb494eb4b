import type { ServerContext } from "../context";
import { removeUnreferencedFiles, scheduleFileRemoval } from "../media/unreferenced-files";
import { runAccountTransaction } from "./accounts";

/**
 * Removes every row and file of an account; foreign keys cascade to the tables that are not named here.
 * An upload in progress fails at its commit and removes its own file.
 */
export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  const fileIds = await runAccountTransaction(context.pool, accountId, async (client) => {
    const { rows } = await client.query<{ file_id: string }>(
      "SELECT file_id FROM media_files WHERE account_id = $1",
      [accountId],
    );
    const accountFileIds = rows.map((row) => row.file_id);
    await scheduleFileRemoval(client, accountFileIds, context.getTime());
    await client.query("DELETE FROM challenges WHERE account_id = $1", [accountId]);
    await client.query("DELETE FROM accounts WHERE id = $1", [accountId]);
    return accountFileIds;
  });
  await removeUnreferencedFiles(context, fileIds);
}
