import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";

import { useAccountQuery } from "@/sync/hooks/use-account-query";

/** Sends a guest who followed a link to the Account screen. `children` stay mounted when the session ends later. */
export function SignedInGate({ children }: { children: ReactNode }): ReactNode {
  const { data: account, isPending } = useAccountQuery();
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (account?.isSignedIn && !wasSignedIn) setWasSignedIn(true);

  if (wasSignedIn) return children;
  return isPending ? null : <Redirect href="/account" />;
}
