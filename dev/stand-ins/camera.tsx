import { Image } from "expo-image";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { Camera, ViewfinderProps } from "@/services/camera";
import type { FileStore } from "@/services/file-store";

import { addPreviewOption } from "../controls/control-panel";
import { getSampleUrl, pickSample, SAMPLE_VIDEO_PATH } from "../demo/sample-media";

const SCENE_PATHS = { back: "portraits/maya-2.jpg", front: "portraits/sam-1.jpg" };

/** A camera that points at a sample portrait. */
export function createSampleCamera(fileStore: FileStore): Camera {
  const state = addPreviewOption("Camera", ["allowed", "denied", "no microphone", "broken"]);
  const captureSample = async (path: string): Promise<string> => (await pickSample(fileStore, path)).uri;
  const hasCameraPermission = async (): Promise<boolean> => state.getValue() !== "denied";

  function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactNode {
    const finishRecording = useRef<() => void>(null);
    useImperativeHandle(ref, () => ({
      takePhoto: () => captureSample(SCENE_PATHS[facing]),
      recordVideo: () =>
        new Promise((resolve) => (finishRecording.current = () => resolve(captureSample(SAMPLE_VIDEO_PATH)))),
      stopRecording: () => finishRecording.current?.(),
    }));
    return (
      <Image
        accessibilityLabel="Viewfinder"
        source={{ uri: getSampleUrl(SCENE_PATHS[facing]) }}
        onLoad={state.getValue() === "broken" ? onError : onReady}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    hasCameraPermission,
    requestCameraPermission: hasCameraPermission,
    requestMicrophonePermission: async () => state.getValue() === "allowed",
    Viewfinder,
  };
}
