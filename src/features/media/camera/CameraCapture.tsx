import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { PhotoCaption } from "@/components/PhotoCaption";
import { type Option, SegmentedControl } from "@/components/SegmentedControl";
import { showToast } from "@/components/ToastHost";
import { Touchable } from "@/components/Touchable";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { MAX_VIDEO_BYTES } from "@/domain/media";
import type { PickedMedia } from "@/domain/picked-media";
import { useIsScreenVisible } from "@/features/app-lock/use-is-screen-visible";
import type { CameraHandle, ViewfinderProps } from "@/services/camera";
import { useServices } from "@/services/services-context";
import { PHOTO_COLORS } from "@/theme/colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/layout";
import { MEDIA_COLORS } from "@/theme/media-colors";

import { CameraLayout } from "./CameraLayout";
import { RecordingTimer } from "./RecordingTimer";

type Mode = ViewfinderProps["mode"];

const MODE_OPTIONS: Option<Mode>[] = [
  { value: "image", label: "Photo" },
  { value: "video", label: "Video" },
];

/** The recorder appends the movie's index after it reaches its limit. */
const MAX_RECORDING_BYTES = MAX_VIDEO_BYTES - 5 * 1024 * 1024;

interface CameraCaptureProps {
  onCapture(capture: PickedMedia): void;
  onError(): void;
}

export function CameraCapture({ onCapture, onError }: CameraCaptureProps): ReactNode {
  const { camera, device, appStatus, fileStore } = useServices();
  const cameraHandle = useRef<CameraHandle>(null);
  const [mode, setMode] = useState<Mode>("image");
  const [facing, setFacing] = useState<ViewfinderProps["facing"]>("back");
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [hasMicrophone, setHasMicrophone] = useState(false);
  const [isReady, setIsReady] = useState(false);

  const captureMutation = useMutation({
    async mutationFn(handle: CameraHandle) {
      const uri = await (mode === "video" ? handle.recordVideo(MAX_RECORDING_BYTES) : handle.takePhoto());
      const isStillOpen = cameraHandle.current !== null;
      if (isStillOpen) onCapture({ uri, kind: mode, fileName: null, exif: null });
      else await fileStore.deleteFile(uri);
    },
    onError() {
      if (cameraHandle.current)
        showToast({ message: "That didn't work. Check your free storage and try again." });
    },
  });
  const isRecording = captureMutation.isPending && mode === "video";
  useDiscardGuard(isRecording);

  // Stopping before the system takes the camera away keeps what was recorded so far.
  useEffect(() => {
    if (isRecording) return appStatus.subscribe(() => cameraHandle.current?.stopRecording());
  }, [appStatus, isRecording]);

  // A covered camera is released, because the system's camera indicator would expose a Rescue Call.
  // Unmounting discards a capture in progress, so that is completed first.
  const isVisible = useIsScreenVisible();
  const isCameraOpen = isVisible || captureMutation.isPending;
  if (isReady && !isCameraOpen) setIsReady(false);
  useEffect(() => {
    if (!isVisible) cameraHandle.current?.stopRecording();
  }, [isVisible]);

  async function changeMode(newMode: Mode): Promise<void> {
    if (newMode === "video") {
      const isGranted = await camera.requestMicrophonePermission();
      setHasMicrophone(isGranted);
      if (!isGranted) {
        showToast({
          message: "Microphone access is off.",
          action: { label: "Settings", onPress: () => void device.openSystemSettings() },
        });
      }
    }
    setMode(newMode);
  }

  function pressShutter(): void {
    if (isRecording) cameraHandle.current?.stopRecording();
    else if (cameraHandle.current) captureMutation.mutate(cameraHandle.current);
  }

  const videoShutterLabel = isRecording ? "Stop recording" : "Start recording";
  return (
    <CameraLayout
      header={
        <>
          {isRecording ? (
            <RecordingTimer />
          ) : (
            <View style={[styles.modes, captureMutation.isPending && styles.inactive]}>
              <SegmentedControl label="Mode" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
            </View>
          )}
          <View style={{ width: MIN_TOUCH_SIZE }} />
        </>
      }
      footer={
        <View style={styles.controls}>
          <IconButton
            icon={isFlashOn ? "flash" : "flash-off-outline"}
            label={isFlashOn ? "Turn flash off" : "Turn flash on"}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
          <Touchable
            aria-label={mode === "image" ? "Take photo" : videoShutterLabel}
            disabled={!isReady || (captureMutation.isPending && !isRecording)}
            haptic="impact"
            onPress={pressShutter}
            style={styles.shutterRing}
          >
            <View
              style={[
                styles.shutter,
                mode === "video" && styles.recordShutter,
                isRecording && styles.stopShutter,
              ]}
            />
          </Touchable>
          <IconButton
            icon="camera-reverse-outline"
            label="Switch camera"
            disabled={captureMutation.isPending}
            onPress={() => setFacing(facing === "back" ? "front" : "back")}
          />
        </View>
      }
    >
      {isCameraOpen && (
        <camera.Viewfinder
          ref={cameraHandle}
          mode={mode}
          facing={facing}
          isFlashOn={isFlashOn}
          isMuted={mode === "image" || !hasMicrophone}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      )}
      {mode === "video" && !hasMicrophone && (
        <PhotoCaption icon="mic-off" text="No sound" style={styles.caption} />
      )}
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  modes: { flex: 1, maxWidth: 220 },
  inactive: { pointerEvents: "none" },
  caption: { top: SPACING.md, alignSelf: "center" },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-around" },
  shutterRing: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 38,
    borderWidth: 4,
    borderColor: PHOTO_COLORS.text,
  },
  shutter: { width: 60, height: 60, borderRadius: 30, backgroundColor: PHOTO_COLORS.text },
  recordShutter: { backgroundColor: MEDIA_COLORS.recording },
  stopShutter: { width: 30, height: 30, borderRadius: 7 },
});
