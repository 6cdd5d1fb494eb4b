import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { QueryFallback } from "@/components/QueryContent";
import { useKeyRing } from "@/crypto/use-key-ring";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { VAULT_INTRODUCED_SECRET_SETTING } from "@/domain/key-state";

import { RecoveryCodeCard } from "./RecoveryCodeCard";
import { VaultContainer } from "./VaultContainer";

export const RECOVERY_CODE_EXPLANATION =
  "This code opens your Vault on a new device. Nobody can reset it for you.";

/** Shows the recovery code on first use, and again after the code has changed. */
export function VaultIntroductionGate({
  children,
}: {
  children(recoveryCode: string): ReactNode;
}): ReactNode {
  const keyRing = useKeyRing();
  const secretQuery = useQuery({
    queryKey: ["vault-secret"],
    queryFn: () => keyRing.ensureRootSecret(),
    gcTime: 0,
    staleTime: 0,
  });
  const introducedIdQuery = useSettingQuery(VAULT_INTRODUCED_SECRET_SETTING);
  const mutation = useSettingMutation(VAULT_INTRODUCED_SECRET_SETTING);
  const secret = secretQuery.data;

  if (!secret || introducedIdQuery.data === undefined) {
    return (
      <VaultContainer>
        <QueryFallback query={secret ? introducedIdQuery : secretQuery} />
      </VaultContainer>
    );
  }
  if (introducedIdQuery.data === secret.id) return children(secret.recoveryCode);

  return (
    <VaultContainer>
      <ListCard>
        <ListRow
          icon="key-outline"
          title={
            introducedIdQuery.data === null ? "Save your recovery code" : "Your recovery code has changed"
          }
          subtitle={RECOVERY_CODE_EXPLANATION}
        />
        <ListRow
          icon="images-outline"
          title="Originals stay in your photo library"
          subtitle="Delete them there to hide them completely."
        />
      </ListCard>
      <RecoveryCodeCard recoveryCode={secret.recoveryCode} />
      {/* Not a fixed footer, which a small screen would show without the code. */}
      <Button
        label="I've saved my code"
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(secret.id)}
        style={{ marginTop: "auto" }}
      />
    </VaultContainer>
  );
}
