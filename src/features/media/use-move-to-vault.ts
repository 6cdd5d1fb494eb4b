import { router } from "expo-router";

import { useKeyRing } from "@/crypto/use-key-ring";
import { useDatabase } from "@/db/hooks/database-context";
import { readSetting } from "@/db/settings";
import { VAULT_INTRODUCED_SECRET_SETTING } from "@/domain/key-state";
import { useServices } from "@/services/services-context";

import { useVaultMoveMutation } from "./use-vault-move-mutation";

interface MoveToVault {
  /** Never rejects. When the Vault is not ready, its setup screen explains why and then makes the move. */
  moveToVault(mediaIds: string[]): Promise<void>;
  isMoving: boolean;
}

export function useMoveToVault(): MoveToVault {
  const database = useDatabase();
  const { authenticator } = useServices();
  const keyRing = useKeyRing();
  const mutation = useVaultMoveMutation();

  async function isVaultReady(): Promise<boolean> {
    const secret = await keyRing.readRootSecret();
    const introducedSecretId = await readSetting(database, VAULT_INTRODUCED_SECRET_SETTING);
    return secret?.id === introducedSecretId && (await authenticator.getUnlockMethod()) !== "none";
  }

  async function moveToVault(mediaIds: string[]): Promise<void> {
    if (await isVaultReady().catch(() => false)) {
      await mutation.mutateAsync({ mediaIds, vaulted: true });
    } else {
      router.navigate({ pathname: "/vault/setup", params: { mediaIds: mediaIds.join(",") } });
    }
  }

  return { moveToVault, isMoving: mutation.isPending };
}
