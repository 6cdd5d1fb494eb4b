import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDatabase } from "@/db/hooks/database-context";
import { SAVE_ERROR_META } from "@/db/hooks/use-database-mutation";
import { createProfile } from "@/db/profiles";
import type { ProfileDetails } from "@/domain/profile-form";
import { getImportErrorMessage } from "@/features/media/import/import-error";
import { storeMedia } from "@/features/media/import/import-media";
import { discardPreparedMedia } from "@/features/media/import/prepare-media";
import { ProfileForm } from "@/features/profiles/editor/ProfileForm";
import { useServices } from "@/services/services-context";

import { pickAndReadScreenshot, type ReadScreenshot } from "./read-screenshot";
import { ScreenshotIllustration } from "./ScreenshotIllustration";
import { ScreenshotSummary } from "./ScreenshotSummary";

/** Mutations in one scope run in order, so the files are not deleted while they are being saved. */
const SCREENSHOT_SCOPE = { id: "screenshot-import" };

export function ScreenshotImportScreen(): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const navigation = useNavigation();
  const [screenshot, setScreenshot] = useState<ReadScreenshot | null>(null);

  const { mutate: discardScreenshot } = useMutation({
    scope: SCREENSHOT_SCOPE,
    mutationFn: ({ media }: ReadScreenshot) => discardPreparedMedia(services.fileStore, media),
  });
  useEffect(() => {
    if (screenshot) return () => discardScreenshot(screenshot);
  }, [discardScreenshot, screenshot]);

  const reading = useMutation({
    mutationFn: () => pickAndReadScreenshot(services),
    onSuccess(newScreenshot) {
      if (!newScreenshot) return;
      if (navigation.isFocused()) setScreenshot(newScreenshot);
      else discardScreenshot(newScreenshot);
    },
  });
  const saving = useMutation({
    scope: SCREENSHOT_SCOPE,
    mutationFn(details: ProfileDetails) {
      if (!screenshot) throw new Error("The form was submitted without a screenshot");
      return storeMedia(database, services, screenshot.media, (transaction) =>
        createProfile(transaction, details),
      );
    },
    meta: SAVE_ERROR_META,
  });

  if (screenshot) {
    return (
      <ProfileForm
        storedProfile={null}
        prefilledValues={{
          name: screenshot.name ?? "",
          instagram: screenshot.handle ? `@${screenshot.handle}` : "",
        }}
        mutation={saving}
        onSaved={(profileId) => router.replace(`/profiles/${profileId}`)}
      >
        <ScreenshotSummary screenshot={screenshot} onStartOver={() => setScreenshot(null)} />
      </ProfileForm>
    );
  }

  return (
    <ScreenContainer
      header={<ScreenHeader navigation="close" overline="Someone new" title="New profile" />}
      footer={
        <>
          <Button
            icon="images-outline"
            label={reading.isPending ? "Reading…" : "Choose screenshot"}
            isLoading={reading.isPending}
            onPress={reading.mutate}
          />
          <Button
            variant="plain"
            label="Start with a blank profile"
            onPress={() => router.replace("/profiles/new")}
          />
        </>
      }
    >
      {reading.error && <Notice isError message={getImportErrorMessage(reading.error)} />}
      <EmptyState
        illustration={<ScreenshotIllustration />}
        title="Start from Instagram"
        message="Choose a screenshot of their profile. Their name and handle are read right on this device."
      />
    </ScreenContainer>
  );
}
