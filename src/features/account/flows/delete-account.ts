import { hasErrorCode } from "@/services/api-errors";

import type { AccountContext } from "./account-context";
import { requestRegistrationOptions } from "./register-passkey";

/** True only when the server confirms that no account has the journal's secret. It needs no session. */
export async function isAccountDeleted(context: AccountContext): Promise<boolean> {
  const secret = await context.keyRing.readRootSecret();
  if (!secret) return false;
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
