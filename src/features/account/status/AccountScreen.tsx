import type { ReactNode } from "react";

import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { Account } from "@/db/account";
import { useAccountQuery } from "@/sync/hooks/use-account-query";

import { ExpiredSessionContent } from "./ExpiredSessionContent";
import { GuestActions, GuestContent } from "./GuestContent";
import { SignedInContent } from "./SignedInContent";
import { useSyncSummary } from "./use-sync-summary";

export function AccountScreen(): ReactNode {
  const accountQuery = useAccountQuery();
  const isGuest = accountQuery.data?.isSignedIn === false && !accountQuery.data.hasSessionExpired;
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Settings" title="Account" />}
      footer={isGuest && <GuestActions />}
    >
      <QueryContent query={accountQuery}>{(account) => <AccountContent account={account} />}</QueryContent>
    </ScreenContainer>
  );
}

function AccountContent({ account }: { account: Account }): ReactNode {
  const summary = useSyncSummary();
  if (!summary) return null;
  if (account.isSignedIn) return <SignedInContent summary={summary} />;
  if (account.hasSessionExpired) return <ExpiredSessionContent summary={summary} />;
  return <GuestContent summary={summary} />;
}
