import type { ComponentType } from "react";

import type { AiClient } from "./ai/ai-client";
import type { ApiClient } from "./api-client";
import type { ArchivePicker } from "./archive-picker";
import type { Audio } from "./audio";
import type { Authenticator } from "./authenticator";
import type { Camera } from "./camera";
import type { Cipher } from "./cipher";
import type { DateTimePickerProps } from "./date-time-picker";
import type { Device } from "./device";
import type { FileStore } from "./file-store";
import type { Geo } from "./geo";
import type { Handset } from "./handset";
import type { Locator } from "./locator";
import type { Maps } from "./maps";
import type { MediaEncoder } from "./media-encoder";
import type { MediaPicker } from "./media-picker";
import type { Notifier } from "./notifier";
import type { Observable } from "./observable";
import type { Passkeys } from "./passkeys";
import type { QuickAction } from "./quick-action";
import type { ScreenPrivacy } from "./screen-privacy";
import type { SecureStore } from "./secure-store";
import type { Sharing } from "./sharing";
import type { SqlConnection } from "./sql-connection";
import type { TextRecognizer } from "./text-recognizer";
import type { VideoPlayerProps } from "./video-player";
import type { ViewCapture } from "./view-capture";
import type { VoiceRecorder } from "./voice-recorder";

/** Android has no "inactive" state. */
export type AppStatus = "active" | "inactive" | "background";

export type HapticKind = "selection" | "impact" | "success" | "error";

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  clock: { now(): number };
  /** Returns a random UUID. */
  createId(): string;

  openSqlConnection(): Promise<SqlConnection>;
  fileStore: FileStore;
  secureStore: SecureStore;
  cipher: Cipher;
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;

  device: Device;
  appStatus: Observable<AppStatus>;
  isScreenReaderEnabled: Observable<boolean>;
  playHaptic(kind: HapticKind): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;

  isOnline: Observable<boolean>;
  /** True on cellular data, on Android also on metered Wi-Fi, and until the connection type is known. */
  isMetered: Observable<boolean>;
  apiClient: ApiClient;
  passkeys: Passkeys;
  aiClient: AiClient;
  geo: Geo;
  locator: Locator;
  maps: Maps;

  mediaPicker: MediaPicker;
  mediaEncoder: MediaEncoder;
  textRecognizer: TextRecognizer;
  camera: Camera;
  VideoPlayer: ComponentType<VideoPlayerProps>;

  notifier: Notifier;
  audio: Audio;
  voiceRecorder: VoiceRecorder;
  handset: Handset;
  quickAction: QuickAction;

  sharing: Sharing;
  /** How long after the share sheet has closed the receiving app may still open a shared file. */
  sharedFileRetentionMs: number;
  viewCapture: ViewCapture;
  archivePicker: ArchivePicker;
}
