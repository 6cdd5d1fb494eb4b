import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";

import { useSyncSummary } from "./status/use-sync-summary";

export function AccountRow(): ReactNode {
  const summary = useSyncSummary();
  return (
    <ListRow
      icon={summary?.icon ?? "cloud-outline"}
      title="Account"
      subtitle={summary?.shortText}
      onPress={() => router.push("/account")}
    />
  );
}
