import { readAccount } from "@/db/account";
import { listWrappedKeys } from "@/db/file-keys";

import type { AccountContext, VerifiedSession } from "./account-context";

/** Whether the journal last synced with an account other than the session's. */
export async function isJournalFromOtherAccount(
  { database }: AccountContext,
  session: VerifiedSession,
): Promise<boolean> {
  const { accountId } = await readAccount(database);
  return accountId !== null && accountId !== session.accountId;
}

/** Whether joining would let the session's account decrypt Vault items that it cannot decrypt yet. */
export async function isVaultSharedByJoining(
  { database, keyRing }: AccountContext,
  session: VerifiedSession,
): Promise<boolean> {
  const secretId = (await keyRing.readRootSecret())?.id ?? (await keyRing.findMissingSecret())?.secretId;
  if (secretId === session.secret.id) return false;
  return (await listWrappedKeys(database)).some(({ vaulted }) => vaulted);
}

/**
 * Rewraps the journal's file keys under the account's secret, and starts syncing. An interruption between the two
 * leaves a readable, signed-out journal. Rejects with `MissingSecretError` rather than discard unreadable Vault items.
 */
export async function joinAccount(
  { keyRing, engine }: AccountContext,
  { token, accountId, secret }: VerifiedSession,
): Promise<void> {
  await keyRing.replaceRootSecret(secret);
  await engine.startSession({ token, accountId });
}
