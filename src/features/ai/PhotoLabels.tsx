import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { showToast } from "@/components/ToastHost";
import { useScreenPadding } from "@/components/use-screen-padding";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { readLabeledPhoto } from "@/db/photo-labels";
import { deleteRecord, restoreRecord } from "@/db/records";
import { SPACING } from "@/theme/layout";

import { useIsAiEnabled } from "./ai-queries";
import { PhotoLabelChip } from "./PhotoLabelChip";
import { PhotoLabelsSheet } from "./PhotoLabelsSheet";

export function PhotoLabels({ mediaId }: { mediaId: string }): ReactNode {
  const isAiEnabled = useIsAiEnabled();
  const { horizontal } = useScreenPadding();
  const [isOpen, setIsOpen] = useState(false);
  const { data: photo } = useDatabaseQuery(["photo-labels", mediaId], (reader) =>
    readLabeledPhoto(reader, mediaId),
  );
  const deletion = useDatabaseMutation((transaction, id: string) =>
    deleteRecord(transaction, "photo_labels", id),
  );
  const restoration = useDatabaseMutation((transaction, id: string) =>
    restoreRecord(transaction, "photo_labels", id),
  );

  function removeLabel(id: string): void {
    const action = { label: "Undo", onPress: () => restoration.mutate(id) };
    deletion.mutate(id, { onSuccess: () => showToast({ message: "Badge removed", action }) });
  }

  const sendablePath = isAiEnabled && photo?.path;
  // The button shows while the photo loads too, so that the footer keeps its height during a swipe.
  const hasButton = photo === undefined ? isAiEnabled : !!sendablePath;
  const labels = photo?.labels ?? [];
  if (!hasButton && labels.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -horizontal }}
        contentContainerStyle={[styles.row, { paddingHorizontal: horizontal }]}
      >
        {labels.map(({ id, text }, index) => (
          <PhotoLabelChip key={id} text={text} index={index} onRemove={() => removeLabel(id)} />
        ))}
        {hasButton && (
          <Chip label="Photo badges" trailingIcon="sparkles-outline" onPress={() => setIsOpen(true)} />
        )}
      </ScrollView>
      {!!sendablePath && isOpen && (
        <PhotoLabelsSheet mediaId={mediaId} path={sendablePath} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm } });
