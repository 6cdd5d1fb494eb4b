import { Camera as ExpoCamera } from "expo-camera";

import type { Camera } from "@/services/camera";
import { runSystemDialog } from "@/services/system-dialog";

import { Viewfinder } from "./Viewfinder";

export const camera: Camera = {
  hasCameraPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestCameraPermission: async () =>
    (await runSystemDialog(ExpoCamera.requestCameraPermissionsAsync)).granted,
  requestMicrophonePermission: async () =>
    (await runSystemDialog(ExpoCamera.requestMicrophonePermissionsAsync)).granted,
  Viewfinder,
};
