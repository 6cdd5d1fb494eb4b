import { isAccountSecret } from "@/db/account-secret";
import { hasErrorCode } from "@/services/api-errors";

import type { AccountContext } from "./account-context";
import { requestRegistrationOptions } from "./register-passkey";

/** True only when the server confirms that the journal's account no longer exists. It needs no session. */
export async function isAccountDeleted(context: AccountContext): Promise<boolean> {
  const secret = await context.keyRing.readRootSecret();
  // A secret that replaced a lost one never had an account, so the server's answer would prove nothing.
  if (!secret || !(await isAccountSecret(context.database, secret.id))) return false;
  return requestRegistrationOptions(context, "recovery", secret).then(
    () => false,
    (error: unknown) => hasErrorCode(error, "invalid_recovery_token"),
  );
}

/** Deletes the account on the server and signs out. Keeps the journal. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  try {
    await context.services.apiClient.sendRequest({ method: "DELETE", path: "/account" });
  } catch (error) {
    // Neither a lost response nor a 401 tells whether the account still exists.
    if (!(await isAccountDeleted(context))) throw error;
  }
  await context.engine.endSession();
}
