import { fromByteArray } from "base64-js";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { LoadingIndicator } from "@/components/LoadingIndicator";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { addPhotoLabels } from "@/db/photo-labels";
import { type AiTask, createPhotoLabelsTask, MAX_AI_PHOTO_PIXEL_COUNT } from "@/domain/ai/tasks";
import { useServices } from "@/services/services-context";

import { AiSheet } from "./request/AiSheet";

interface PhotoLabelsSheetProps {
  mediaId: string;
  /** Relative to the documents directory. */
  path: string;
  onClose(): void;
}

/** Closes by itself once it has saved a new label. */
export function PhotoLabelsSheet({ mediaId, path, onClose }: PhotoLabelsSheetProps): ReactNode {
  const { fileStore, mediaEncoder, playHaptic } = useServices();
  const mutation = useDatabaseMutation((transaction, labels: string[]) =>
    addPhotoLabels(transaction, mediaId, labels),
  );

  async function prepareTask(): Promise<AiTask<string[]>> {
    const { uri } = await mediaEncoder.encodeJpeg(fileStore.getDocumentUri(path), MAX_AI_PHOTO_PIXEL_COUNT);
    try {
      return createPhotoLabelsTask(fromByteArray(await fileStore.readFile(uri)));
    } finally {
      await fileStore.deleteFile(uri);
    }
  }

  function saveLabels(labels: string[]): void {
    mutation.mutate(labels, {
      onSuccess(addedCount) {
        if (addedCount === 0) return;
        playHaptic("success");
        onClose();
      },
    });
  }

  function renderSaveState(labels: string[]): ReactNode {
    if (mutation.isError) return <Button label="Save badges" onPress={() => saveLabels(labels)} />;
    if (mutation.data !== 0) return <LoadingIndicator />;
    return (
      <EmptyState
        icon="pricetags-outline"
        title="No new badges"
        message="Badges are about the scene or what you were up to. Try a photo that shows more of that."
      />
    );
  }

  return (
    <AiSheet
      title="Photo badges"
      pendingMessage="Taking in the scene…"
      prepareTask={prepareTask}
      onReply={saveLabels}
      renderReply={renderSaveState}
      onClose={onClose}
    />
  );
}
