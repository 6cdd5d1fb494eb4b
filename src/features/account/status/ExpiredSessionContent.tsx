import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListCard } from "@/components/ListCard";
import { SAVE_ERROR_META } from "@/db/hooks/use-database-mutation";

import { isAccountDeleted } from "../flows/delete-account";
import { useAccountContext } from "../flows/use-account-context";
import { RecoveryCodeRow } from "./RecoveryCodeRow";
import type { SyncSummary } from "./sync-summary";

export function ExpiredSessionContent({ summary }: { summary: SyncSummary }): ReactNode {
  const context = useAccountContext();
  const { data: isDeleted } = useQuery({
    queryKey: ["is-account-deleted"],
    queryFn: () => isAccountDeleted(context),
    gcTime: 0,
  });
  const dismissal = useMutation({ mutationFn: () => context.engine.endSession(), meta: SAVE_ERROR_META });
  const dismissButton = (
    <Button variant="plain" label="Continue as guest" onPress={() => dismissal.mutate()} />
  );

  if (isDeleted) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Your account was deleted"
        message="Your journal is still on this device, but without a backup."
      >
        <Button label="Create a new account" onPress={() => router.push("/account/create")} />
        {dismissButton}
      </EmptyState>
    );
  }

  return (
    <>
      <EmptyState icon={summary.icon} title={summary.title} message={summary.message}>
        <Button label="Sign in again" onPress={() => router.push("/account/sign-in")} />
        {dismissButton}
      </EmptyState>
      <ListCard>
        <RecoveryCodeRow />
      </ListCard>
    </>
  );
}
