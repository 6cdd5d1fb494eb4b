import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { LoadingIndicator } from "@/components/LoadingIndicator";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { PickedMedia } from "@/domain/picked-media";
import { useServices } from "@/services/services-context";
import { ColorSchemeContext } from "@/theme/theme-context";

import { useLibraryImport } from "../import/use-library-import";
import { CameraCapture } from "./CameraCapture";
import { CaptureReview } from "./CaptureReview";
import { useCameraPermission } from "./use-camera-permission";

export function CameraScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ColorSchemeContext value="dark">
      <CameraSteps profileId={id} />
    </ColorSchemeContext>
  );
}

function CameraSteps({ profileId }: { profileId: string }): ReactNode {
  const { device } = useServices();
  const isGranted = useCameraPermission();
  const libraryImport = useLibraryImport(profileId);
  const [hasFailed, setHasFailed] = useState(false);
  const [capture, setCapture] = useState<PickedMedia | null>(null);

  if (capture)
    return <CaptureReview profileId={profileId} capture={capture} onRetake={() => setCapture(null)} />;
  if (isGranted && !hasFailed)
    return <CameraCapture onCapture={setCapture} onError={() => setHasFailed(true)} />;

  const libraryButton = (
    <Button
      variant="secondary"
      label="Choose from library"
      isLoading={libraryImport.isImporting}
      onPress={libraryImport.openLibrary}
    />
  );
  return (
    <ScreenContainer
      header={<ScreenHeader navigation="close" overline="Add to your journal" title="Camera" />}
    >
      {isGranted === null && <LoadingIndicator />}
      {isGranted === false && (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="Allow Fondly to use the camera in Settings to take photos and videos here."
        >
          <Button label="Open Settings" onPress={() => void device.openSystemSettings()} />
          {libraryButton}
        </EmptyState>
      )}
      {isGranted && (
        <EmptyState
          icon="camera-outline"
          title="The camera didn't start"
          message="Another app may be using it."
        >
          <Button label="Try again" onPress={() => setHasFailed(false)} />
          {libraryButton}
        </EmptyState>
      )}
      {libraryImport.sheet}
    </ScreenContainer>
  );
}
