import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { LoadingIndicator } from "@/components/LoadingIndicator";
import { navigateBack } from "@/components/navigate-back";
import { useVaultMoveMutation } from "@/features/media/use-vault-move-mutation";

import { VaultContainer } from "./VaultContainer";
import { VaultGate } from "./VaultGate";

/** Prepares the Vault for a move that found it not ready, makes the move, and goes back. */
export function VaultSetupScreen(): ReactNode {
  return <VaultGate>{() => <PendingMove />}</VaultGate>;
}

function PendingMove(): ReactNode {
  const { mediaIds } = useLocalSearchParams<{ mediaIds?: string }>();
  const { mutate: moveItems } = useVaultMoveMutation();

  useEffect(() => {
    if (mediaIds)
      moveItems({ mediaIds: String(mediaIds).split(","), vaulted: true }, { onSettled: navigateBack });
    else navigateBack();
  }, [mediaIds, moveItems]);

  return (
    <VaultContainer>
      <LoadingIndicator />
    </VaultContainer>
  );
}
