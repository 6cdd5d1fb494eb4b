import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryFallback } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionHeader } from "@/components/SectionHeader";
import type { Account } from "@/db/account";
import { describeAccountError } from "@/features/account/error-descriptions";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
import { useAccountQuery } from "@/sync/hooks/use-account-query";

import { type DeletionScope, useDataDeletion } from "./use-data-deletion";

type AccountAccess = "none" | "online" | "offline" | "signed-out";

const SCOPES: Record<AccountAccess, DeletionScope> = {
  none: "guest",
  online: "account",
  offline: "device-only",
  "signed-out": "device-only",
};

function getAccountAccess({ isSignedIn, accountId }: Account, isOnline: boolean): AccountAccess {
  if (isSignedIn) return isOnline ? "online" : "offline";
  return accountId === null ? "none" : "signed-out";
}

export function DeleteDataScreen(): ReactNode {
  const accountQuery = useAccountQuery();
  const isOnline = useObservable(useServices().isOnline);
  const { isPending, error, deleteData } = useDataDeletion();
  const [accessAtStart, setAccessAtStart] = useState<AccountAccess>("none");
  const header = <ScreenHeader navigation="back" overline="Your data" title="Delete all data" />;

  if (!accountQuery.data) {
    return (
      <ScreenContainer header={header}>
        <QueryFallback query={accountQuery} />
      </ScreenContainer>
    );
  }

  // The deletion signs out halfway, which must not change what the screen says.
  const access = isPending ? accessAtStart : getAccountAccess(accountQuery.data, isOnline);
  const scope = SCOPES[access];

  function startDeletion(chosenScope: DeletionScope): void {
    setAccessAtStart(access);
    deleteData(chosenScope);
  }

  return (
    // The key resets the scroll position, so that a failure is in view.
    <ScreenContainer
      key={error?.message}
      header={header}
      footer={
        <Button
          variant="destructive"
          label={scope === "device-only" ? "Delete from this device only" : "Delete all data"}
          isLoading={isPending}
          onPress={() => startDeletion(scope)}
        />
      }
    >
      {error && access === "online" && (
        <Notice
          isError
          title="Your account wasn't deleted"
          message={`${describeAccountError(error).message} Your journal is still on this device.`}
          action={{ label: "Delete from this device only", onPress: () => startDeletion("device-only") }}
        />
      )}
      {error && access !== "online" && (
        <Notice
          isError
          title="That didn't finish"
          message="Some of your data may still be here. Please try again."
        />
      )}
      {access === "offline" && (
        <Notice
          icon="cloud-offline-outline"
          title="You're offline"
          message="Your account and its backup can't be deleted right now. Reconnect to delete everything, or clear only this device."
        />
      )}
      {access === "signed-out" && (
        <Notice
          icon="cloud-outline"
          title="You're signed out"
          message="If you still have an account, its backup stays. Sign in first to delete that too."
          action={{ label: "Sign in", onPress: () => router.push("/account/sign-in") }}
        />
      )}
      <Notice
        icon="warning-outline"
        title="This can't be undone"
        message="If you might want your journal again someday, save a copy before you go."
        action={{ label: "Export first", onPress: () => router.push("/settings/export") }}
      />

      <SectionHeader title="What gets deleted" />
      <ListCard>
        <ListRow
          icon="book-outline"
          title="Your journal"
          subtitle="People, dates, notes, reminders, badges and Wrapped"
        />
        <ListRow icon="images-outline" title="Photos and videos" subtitle="The Vault and its key too" />
        <ListRow icon="options-outline" title="Your settings" subtitle="With Rescue Call and your AI key" />
        {scope === "account" && (
          <ListRow
            icon="cloud-outline"
            title="Your account and backup"
            subtitle="Your other devices are signed out and keep what they have"
          />
        )}
      </ListCard>
      <AppText variant="caption" align="center">
        Your photo library and saved exports stay as they are.
      </AppText>
    </ScreenContainer>
  );
}
