import { router } from "expo-router";

import { showToast } from "@/components/ToastHost";
import { useDatabase } from "@/db/hooks/database-context";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { useServices } from "@/services/services-context";
import { eraseJournal } from "@/sync/erase-journal";

import { type AccountActionState, useAccountAction } from "../use-account-action";

interface SignOutOptions {
  keepsJournal: boolean;
  /** Resolves to false when the user cancels. */
  confirmAndEndSession(): Promise<boolean>;
  /** Shown when the journal is kept. Removing it leads to the welcome screen instead. */
  successMessage: string;
}

/** The session ends before the journal is erased, so an interruption leaves a whole journal and sync writes nothing back. */
export function useSignOutAction({
  keepsJournal,
  confirmAndEndSession,
  successMessage,
}: SignOutOptions): AccountActionState & { signOut(): void } {
  const services = useServices();
  const database = useDatabase();
  const { isPending, error, runAction } = useAccountAction();

  async function signOut(): Promise<void> {
    if (!(await confirmAndEndSession())) return;
    if (keepsJournal) {
      router.dismissTo("/account");
      showToast({ message: successMessage });
    } else {
      await eraseJournal(database, services);
      router.dismissTo("/");
      await database.runTransaction((transaction) => writeSetting(transaction, IS_ONBOARDED_SETTING, false));
    }
  }

  return { isPending, error, signOut: () => runAction(signOut) };
}
