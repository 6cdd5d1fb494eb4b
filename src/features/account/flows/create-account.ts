import { generateRootSecret, type RootSecret } from "@/crypto/root-secret";
import { readAccount } from "@/db/account";

import type { AccountContext } from "./account-context";
import { joinAccount } from "./join-account";
import { registerPasskey } from "./register-passkey";

/**
 * A first account takes the journal's secret, so a code saved for the Vault stays valid. A later account gets a new
 * secret, which is stored only once that account exists.
 */
export async function prepareAccountSecret({
  services,
  database,
  keyRing,
}: AccountContext): Promise<RootSecret> {
  const { accountId } = await readAccount(database);
  return accountId === null ? keyRing.ensureRootSecret() : generateRootSecret(services.cipher);
}

/** Rejects with the code `account_exists` when an earlier attempt succeeded on the server. Signing in completes it. */
export async function createAccount(context: AccountContext, secret: RootSecret): Promise<void> {
  await joinAccount(context, await registerPasskey(context, "register", secret));
}
