import { randomUUID } from "node:crypto";
import { createElement, useEffect, useImperativeHandle, useRef } from "react";

import { IMPORT_CACHE_DIRECTORIES } from "@/domain/media-paths";
import type { Camera, ViewfinderProps } from "@/services/camera";
import type { FileStore } from "@/services/file-store";

import { serializeFakeMedia } from "./media-encoder";

export function createFakeCamera(fileStore: FileStore) {
  const permissions = { camera: true, microphone: true };

  async function writeCapture(fileExtension: string) {
    const uri = fileStore.getCacheUri(`${IMPORT_CACHE_DIRECTORIES.camera}/${randomUUID()}.${fileExtension}`);
    await fileStore.writeFile(uri, serializeFakeMedia());
    return uri;
  }

  function Viewfinder({ ref, onReady, ...props }: ViewfinderProps) {
    const finishRecording = useRef<() => void>(null);
    useImperativeHandle(ref, () => ({
      takePhoto: () => writeCapture("jpg"),
      recordVideo: () =>
        new Promise((resolve) => (finishRecording.current = () => resolve(writeCapture("mov")))),
      stopRecording: () => finishRecording.current?.(),
    }));
    useEffect(() => onReady(), [onReady]);
    return createElement("Viewfinder", { ...props, testID: "viewfinder" });
  }

  const camera: Camera = {
    hasCameraPermission: async () => permissions.camera,
    requestCameraPermission: async () => permissions.camera,
    requestMicrophonePermission: async () => permissions.microphone,
    Viewfinder,
  };
  return { ...camera, permissions };
}
