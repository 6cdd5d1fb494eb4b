import type { Reader } from "./database";

/** Whether `secretId` names the root secret of the account that the journal last synced with. */
export async function isAccountSecret(reader: Reader, secretId: string): Promise<boolean> {
  return (await reader.selectRows("SELECT 1 FROM sync_state WHERE secretId = ?", [secretId])).length > 0;
}
