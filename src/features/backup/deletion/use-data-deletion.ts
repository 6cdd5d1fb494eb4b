import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { confirmAction } from "@/components/ConfirmationHost";
import { showToast } from "@/components/ToastHost";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { deleteAccount } from "@/features/account/flows/delete-account";
import { useAccountContext } from "@/features/account/flows/use-account-context";
import { type AccountActionState, useAccountAction } from "@/features/account/use-account-action";

import { deleteDeviceData } from "./delete-device-data";

/** "device-only" leaves an account's copy on the server. */
export type DeletionScope = "guest" | "account" | "device-only";

const CONFIRMATIONS: Record<DeletionScope, { title: string; message: string }> = {
  guest: {
    title: "Delete everything?",
    message: "Your whole journal is erased, the Vault included. This can't be undone.",
  },
  account: {
    title: "Delete everything?",
    message:
      "Your whole journal, your account and its backup are erased, the Vault included. This can't be undone.",
  },
  "device-only": {
    title: "Delete from this device only?",
    message:
      "Anything that isn't backed up is gone for good. Your account isn't touched: to open or delete it later, you'll need your passkey and may need your recovery code.",
  },
};

export function useDataDeletion(): AccountActionState & { deleteData(scope: DeletionScope): void } {
  const context = useAccountContext();
  const { database, services, engine } = context;
  const queryClient = useQueryClient();
  const { isPending, error, runAction } = useAccountAction();

  async function deleteData(scope: DeletionScope): Promise<void> {
    const confirmation = { ...CONFIRMATIONS[scope], confirmLabel: "Delete for good", isDestructive: true };
    if (!(await confirmAction(confirmation))) return;

    // The server's copy goes first, because deleting it needs the session.
    await (scope === "account" ? deleteAccount(context) : engine.endSession());
    await deleteDeviceData(database, services);
    // No table change invalidates a query that read the keychain.
    queryClient.removeQueries({ type: "inactive" });
    await queryClient.invalidateQueries();

    router.dismissTo("/");
    await database.runTransaction((transaction) => writeSetting(transaction, IS_ONBOARDED_SETTING, false));
    showToast({
      placement: "top",
      message:
        scope === "device-only" ? "Everything on this device was deleted." : "All your data was deleted.",
    });
  }

  return { isPending, error, deleteData: (scope) => void runAction(() => deleteData(scope)) };
}
