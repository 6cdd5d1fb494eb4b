import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryFallback } from "@/components/QueryContent";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { readVaultContents } from "@/db/vault";

import { VaultBrowser } from "./VaultBrowser";
import { VaultContainer } from "./VaultContainer";
import { VaultGate } from "./VaultGate";

export function VaultScreen(): ReactNode {
  return <VaultGate>{(recoveryCode) => <UnlockedVault recoveryCode={recoveryCode} />}</VaultGate>;
}

function UnlockedVault({ recoveryCode }: { recoveryCode: string }): ReactNode {
  const { profileId = null } = useLocalSearchParams<{ profileId?: string }>();
  const query = useDatabaseQuery(["vault-contents", profileId], (reader) =>
    readVaultContents(reader, profileId),
  );

  if (query.data)
    return <VaultBrowser contents={query.data} initialProfileId={profileId} recoveryCode={recoveryCode} />;
  return (
    <VaultContainer>
      <QueryFallback query={query} />
    </VaultContainer>
  );
}
