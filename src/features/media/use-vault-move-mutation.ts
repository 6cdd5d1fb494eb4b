import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showToast } from "@/components/ToastHost";
import { CorruptFileError } from "@/crypto/file-encryption";
import { MissingSecretError } from "@/crypto/key-ring";
import { setMediaVaulted } from "@/crypto/vault-moves";
import { useDatabase } from "@/db/hooks/database-context";
import { formatCount } from "@/domain/text-format";
import { useServices } from "@/services/services-context";

interface VaultMove {
  mediaIds: string[];
  vaulted: boolean;
}

function describeOutcome({ mediaIds, vaulted }: VaultMove, errors: unknown[]): string {
  if (errors.length === 0) {
    return `${formatCount(mediaIds.length, "item")} moved ${vaulted ? "to" : "out of"} the Vault`;
  }
  const isUnreadable = errors.every(
    (error) => error instanceof CorruptFileError || error instanceof MissingSecretError,
  );
  const failedItems = formatCount(errors.length, "item");
  return isUnreadable
    ? `${failedItems} couldn't be read, and didn't move.`
    : `${failedItems} didn't move. Check your free storage and try again.`;
}

/** Moves items into the Vault or out of it, and reports progress and outcome in toasts. A failed item stops no other. */
export function useVaultMoveMutation(): UseMutationResult<void, Error, VaultMove> {
  const database = useDatabase();
  const services = useServices();
  return useMutation({
    async mutationFn(move) {
      const itemCount = move.mediaIds.length;
      const errors: unknown[] = [];
      for (const [index, mediaId] of move.mediaIds.entries()) {
        if (itemCount > 1) showToast({ message: `Moving ${index + 1} of ${itemCount}…` });
        await setMediaVaulted(database, services, mediaId, move.vaulted).catch((error: unknown) =>
          errors.push(error),
        );
      }
      services.playHaptic(errors.length === 0 ? "success" : "error");
      showToast({ message: describeOutcome(move, errors) });
    },
  });
}
