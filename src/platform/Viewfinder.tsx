import { CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { ViewfinderProps } from "@/services/camera";

function getCaptureUri(capture: { uri: string } | undefined): string {
  if (!capture) throw new Error("The camera returned no file");
  return capture.uri;
}

export function Viewfinder({
  ref,
  mode,
  facing,
  isFlashOn,
  isMuted,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const cameraView = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => getCaptureUri(await cameraView.current?.takePictureAsync()),
    recordVideo: async (maxFileSize) => getCaptureUri(await cameraView.current?.recordAsync({ maxFileSize })),
    stopRecording: () => cameraView.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraView}
      mode={mode === "video" ? "video" : "picture"}
      facing={facing}
      flash={isFlashOn ? "on" : "off"}
      enableTorch={isFlashOn && mode === "video"}
      mute={isMuted}
      videoQuality="1080p"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
