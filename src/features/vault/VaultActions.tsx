import type { ReactNode } from "react";

import type { MediaItem } from "@/domain/media";
import { MediaActionBar } from "@/features/media/MediaActionBar";
import { useMediaDeletion } from "@/features/media/use-media-deletion";
import { useVaultMoveMutation } from "@/features/media/use-vault-move-mutation";

export function VaultActions({ items, onFinished }: { items: MediaItem[]; onFinished?(): void }): ReactNode {
  const moveMutation = useVaultMoveMutation();
  const deleteItems = useMediaDeletion();
  const disabled = items.length === 0 || moveMutation.isPending;

  function moveItemsOut(): void {
    moveMutation.mutate({ mediaIds: items.map(({ id }) => id), vaulted: false }, { onSuccess: onFinished });
  }

  return (
    <MediaActionBar
      actions={[
        {
          icon: "lock-open-outline",
          label: moveMutation.isPending ? "Moving…" : "Move out of Vault",
          disabled,
          onPress: moveItemsOut,
        },
        {
          icon: "trash-outline",
          label: "Delete",
          isDestructive: true,
          disabled,
          onPress: () => void deleteItems(items, onFinished),
        },
      ]}
    />
  );
}
