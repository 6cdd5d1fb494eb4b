import { confirmAction } from "@/components/ConfirmationHost";
import { showToast } from "@/components/ToastHost";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { deleteMedia, restoreMedia } from "@/db/media";
import type { MediaItem } from "@/domain/media";
import { formatMediaCount } from "@/domain/media-format";
import { useTheme } from "@/theme/theme-context";

/** Returns a function that asks, deletes `items`, offers Undo and then calls `onDeleted`. */
export function useMediaDeletion(): (items: MediaItem[], onDeleted?: () => void) => Promise<void> {
  const { scheme } = useTheme();
  const deletion = useDatabaseMutation(deleteMedia);
  const restoration = useDatabaseMutation(restoreMedia);

  return async function deleteItems(items, onDeleted) {
    const mediaIds = items.map(({ id }) => id);
    const isConfirmed = await confirmAction({
      title: `Delete ${formatMediaCount(items)}?`,
      message: `This removes ${items.length === 1 ? "it" : "them"} from your journal. Your photo library isn't affected.`,
      confirmLabel: "Delete",
      isDestructive: true,
      // The viewer and the Vault are dark in both themes.
      colorScheme: scheme === "dark" ? scheme : undefined,
    });
    if (!isConfirmed) return;

    deletion.mutate(mediaIds, {
      onSuccess() {
        showToast({
          message: `Deleted ${formatMediaCount(items)}`,
          action: { label: "Undo", onPress: () => restoration.mutate(mediaIds) },
        });
        onDeleted?.();
      },
    });
  };
}
