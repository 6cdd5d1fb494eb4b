import { type ReactNode, useEffect, useState } from "react";

import { Button } from "@/components/Button";
import { confirmAction } from "@/components/ConfirmationHost";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { readUnsyncedCounts } from "@/db/unsynced-counts";

import { AccountErrorNotice } from "../AccountErrorNotice";
import { deleteAccount } from "../flows/delete-account";
import { useAccountContext } from "../flows/use-account-context";
import { useScrollToError } from "../use-scroll-to-error";
import { getDeletionConfirmation } from "./confirmations";
import { LocalCopyChoice } from "./LocalCopyChoice";
import { SignedInGate } from "./SignedInGate";
import { useSignOutAction } from "./use-sign-out-action";

export function DeleteAccountScreen(): ReactNode {
  return (
    <SignedInGate>
      <DeleteAccountForm />
    </SignedInGate>
  );
}

function DeleteAccountForm(): ReactNode {
  const context = useAccountContext();
  const { database, engine } = context;
  const [keepsJournal, setKeepsJournal] = useState(true);

  // The offer to download must count media that other devices added since the last sync.
  useEffect(() => void engine.syncNow(), [engine]);

  const { isPending, error, signOut } = useSignOutAction({
    keepsJournal,
    successMessage: "Your account was deleted.",
    async confirmAndEndSession() {
      const isSynced = keepsJournal && (await engine.syncNow());
      const counts = await database.readSnapshot(readUnsyncedCounts);
      if (!(await confirmAction(getDeletionConfirmation(keepsJournal, counts, isSynced)))) return false;
      await deleteAccount(context);
      return true;
    },
  });
  const scrollViewRef = useScrollToError(error);

  return (
    <ScreenContainer
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader navigation="back" overline="Account" title="Delete account" />}
      footer={
        <Button variant="destructive" label="Delete my account" isLoading={isPending} onPress={signOut} />
      }
    >
      <AccountErrorNotice error={error} />
      <Notice
        icon="warning-outline"
        title="This can't be undone"
        message="Your backup is erased, photos and videos included, and your passkey stops working. Your other devices are signed out and keep what they have."
      />
      <LocalCopyChoice keepsJournal={keepsJournal} isDisabled={isPending} onChange={setKeepsJournal} />
    </ScreenContainer>
  );
}
