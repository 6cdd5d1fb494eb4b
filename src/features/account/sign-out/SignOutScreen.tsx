import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/ConfirmationHost";
import { ListCard } from "@/components/ListCard";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { readUnsyncedCounts } from "@/db/unsynced-counts";
import { useUnsyncedCountsQuery } from "@/sync/hooks/use-unsynced-counts-query";

import { AccountErrorNotice } from "../AccountErrorNotice";
import { useAccountContext } from "../flows/use-account-context";
import { MediaBackupRow } from "../MediaBackupRow";
import { RecoveryCodeRow } from "../status/RecoveryCodeRow";
import { describeUnsyncedItems } from "../unsynced-text";
import { useScrollToError } from "../use-scroll-to-error";
import { getSignOutConfirmation } from "./confirmations";
import { LocalCopyChoice } from "./LocalCopyChoice";
import { SignedInGate } from "./SignedInGate";
import { useSignOutAction } from "./use-sign-out-action";

export function SignOutScreen(): ReactNode {
  return (
    <SignedInGate>
      <SignOutForm />
    </SignedInGate>
  );
}

function SignOutForm(): ReactNode {
  const { database, engine } = useAccountContext();
  const [keepsJournal, setKeepsJournal] = useState(true);
  const counts = useUnsyncedCountsQuery().data;
  const unsyncedItems = counts && describeUnsyncedItems(counts);

  const { isPending, error, signOut } = useSignOutAction({
    keepsJournal,
    successMessage: "Signed out. Your journal is still here.",
    async confirmAndEndSession() {
      const isSynced = !keepsJournal && (await engine.syncNow());
      const confirmation = getSignOutConfirmation(
        keepsJournal,
        await database.readSnapshot(readUnsyncedCounts),
        isSynced,
      );
      if (confirmation && !(await confirmAction(confirmation))) return false;
      await engine.endSession();
      return true;
    },
  });
  const scrollViewRef = useScrollToError(error);

  return (
    <ScreenContainer
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader navigation="back" overline="Account" title="Sign out" />}
      footer={
        <Button
          variant={keepsJournal ? "primary" : "destructive"}
          label={keepsJournal ? "Sign out" : "Sign out and remove"}
          isLoading={isPending}
          onPress={signOut}
        />
      }
    >
      <AccountErrorNotice error={error} />
      <AppText color="textSecondary">
        This device stops syncing. Your account and your other devices stay as they are.
      </AppText>
      <LocalCopyChoice keepsJournal={keepsJournal} isDisabled={isPending} onChange={setKeepsJournal} />
      {!keepsJournal && unsyncedItems && (
        <Notice
          isError
          title="Not everything is backed up"
          message={`Removing the journal now would lose ${unsyncedItems}.`}
        />
      )}
      {!keepsJournal && (
        <ListCard>
          <MediaBackupRow />
          <RecoveryCodeRow />
        </ListCard>
      )}
    </ScreenContainer>
  );
}
