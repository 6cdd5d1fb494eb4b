import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { navigateBack } from "@/components/navigate-back";
import { Notice } from "@/components/Notice";
import { showToast } from "@/components/ToastHost";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { useDatabase } from "@/db/hooks/database-context";
import { SAVE_ERROR_META } from "@/db/hooks/use-database-mutation";
import type { PickedMedia } from "@/domain/picked-media";
import { useServices } from "@/services/services-context";

import { IMPORT_FAILURE_MESSAGES } from "../import/import-error";
import { importMedia, type ImportResult } from "../import/import-media";
import { formatImportSummary } from "../import/import-summary";
import { JournalVideo } from "../JournalVideo";
import { CameraLayout } from "./CameraLayout";

interface CaptureReviewProps {
  profileId: string;
  /** Its file is deleted when the review ends. */
  capture: PickedMedia;
  onRetake(): void;
}

/** Mutations in one scope run in order, so the file is not deleted while it is being saved. */
const CAPTURE_SCOPE = { id: "camera-capture" };

export function CaptureReview({ profileId, capture, onRetake }: CaptureReviewProps): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const { fileStore } = services;
  const allowLeaving = useDiscardGuard(true);

  const saving = useMutation({
    scope: CAPTURE_SCOPE,
    // An import deletes its input even when it fails, and a capture exists nowhere else.
    async mutationFn() {
      const uri = capture.uri.replace(/[^/]+$/, "copy-$&");
      await fileStore.copyFile(capture.uri, uri);
      return importMedia(database, services, { profileId, pickedItems: [{ ...capture, uri }] });
    },
    meta: SAVE_ERROR_META,
  });
  const { mutate: deleteCapture } = useMutation({
    scope: CAPTURE_SCOPE,
    mutationFn: () => fileStore.deleteFile(capture.uri),
  });
  useEffect(() => () => deleteCapture(), [deleteCapture]);

  function closeWhenSaved(result: ImportResult): void {
    if (result.failures.length > 0) return;
    showToast({ message: formatImportSummary(result) });
    allowLeaving();
    navigateBack();
  }

  const failure = saving.data?.failures[0];
  const isBusy = saving.isPending || (saving.isSuccess && !failure);
  return (
    <CameraLayout
      header={
        <AppText variant="heading" role="heading" style={{ flex: 1 }}>
          Keep this one?
        </AppText>
      }
      footer={
        <>
          {failure && <Notice isError message={IMPORT_FAILURE_MESSAGES[failure.reason]} />}
          <ButtonRow>
            <Button variant="secondary" label="Retake" disabled={isBusy} onPress={onRetake} />
            <Button
              label={capture.kind === "video" ? "Use video" : "Use photo"}
              isLoading={isBusy}
              onPress={() => saving.mutate(undefined, { onSuccess: closeWhenSaved })}
            />
          </ButtonRow>
        </>
      }
    >
      {capture.kind === "video" ? (
        <JournalVideo
          uri={capture.uri}
          onError={() => showToast({ message: "That recording can't be played. Try another take." })}
        />
      ) : (
        <Image
          accessible
          accessibilityLabel="Your photo"
          source={{ uri: capture.uri }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </CameraLayout>
  );
}
