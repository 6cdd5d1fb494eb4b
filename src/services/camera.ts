import type { ComponentType, Ref } from "react";

/** Each capture resolves to the URI of a temporary file. */
export interface CameraHandle {
  takePhoto(): Promise<string>;
  /** Settles on `stopRecording`, or when the file reaches `maxByteCount`. */
  recordVideo(maxByteCount: number): Promise<string>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  mode: "image" | "video";
  facing: "back" | "front";
  isFlashOn: boolean;
  /** Must be true without the microphone permission. */
  isMuted: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  hasCameraPermission(): Promise<boolean>;
  /** Each request resolves to whether the permission is granted, and prompts only while the system allows it. */
  requestCameraPermission(): Promise<boolean>;
  requestMicrophonePermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
