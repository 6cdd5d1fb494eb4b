import type { ReactNode } from "react";

import { showToast } from "@/components/ToastHost";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { updateRecord } from "@/db/records";
import type { MediaItem } from "@/domain/media";

import { useProfileMediaQuery } from "./media-queries";
import { MediaActionBar } from "./MediaActionBar";
import { useMediaDeletion } from "./use-media-deletion";
import { useMoveToVault } from "./use-move-to-vault";

interface ProfileMediaActionsProps {
  profileId: string;
  items: MediaItem[];
  onFinished?(): void;
}

export function ProfileMediaActions({ profileId, items, onFinished }: ProfileMediaActionsProps): ReactNode {
  const { data: profileMedia } = useProfileMediaQuery(profileId);
  const { moveToVault, isMoving } = useMoveToVault();
  const deleteItems = useMediaDeletion();
  const coverMutation = useDatabaseMutation((transaction, coverMediaId: string) =>
    updateRecord(transaction, "profiles", profileId, { coverMediaId }),
  );

  const onlyItem = items.length === 1 ? items[0] : undefined;
  const coverCandidate = onlyItem?.type !== "video" && onlyItem?.thumbnailUri ? onlyItem : null;
  const isCover = coverCandidate !== null && coverCandidate.id === profileMedia?.coverMediaId;
  const disabled = items.length === 0 || isMoving;

  function setCover(): void {
    if (!coverCandidate) return;
    coverMutation.mutate(coverCandidate.id, {
      onSuccess() {
        showToast({ message: "Cover photo updated" });
        onFinished?.();
      },
    });
  }

  async function moveItems(): Promise<void> {
    await moveToVault(items.map(({ id }) => id));
    onFinished?.();
  }

  return (
    <MediaActionBar
      actions={[
        {
          icon: isCover ? "star" : "star-outline",
          label: isCover ? "Cover photo" : "Set as cover",
          disabled: disabled || !coverCandidate || isCover,
          onPress: setCover,
        },
        {
          icon: "lock-closed-outline",
          label: isMoving ? "Moving…" : "Move to Vault",
          disabled,
          onPress: moveItems,
        },
        {
          icon: "trash-outline",
          label: "Delete",
          isDestructive: true,
          disabled,
          onPress: () => deleteItems(items, onFinished),
        },
      ]}
    />
  );
}
