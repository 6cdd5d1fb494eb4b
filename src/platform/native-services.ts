import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { createAiClient } from "@/services/ai/ai-client";
import { createApiClient } from "@/services/api-client";
import { createGeo } from "@/services/geo";
import type { Services } from "@/services/services";

import { observeAppStatus } from "./app-status";
import { createArchivePicker } from "./archive-picker";
import { createAudio } from "./audio";
import { authenticator } from "./authenticator";
import { camera } from "./camera";
import { cipher } from "./cipher";
import { observeConnectivity } from "./connectivity";
import { DateTimePicker } from "./DateTimePicker";
import { device } from "./device";
import { fileStore } from "./file-store";
import { fileTransfer } from "./file-transfer";
import { handset } from "./handset";
import { playHaptic } from "./haptics";
import { locator } from "./locator";
import { createMaps } from "./maps";
import { mediaEncoder } from "./media-encoder";
import { mediaPicker } from "./media-picker";
import { createNotifier } from "./notifier";
import { passkeys } from "./passkeys";
import { createQuickAction } from "./quick-action";
import { screenPrivacy } from "./screen-privacy";
import { observeScreenReader } from "./screen-reader";
import { secureStore } from "./secure-store";
import { SHARED_FILE_RETENTION_MS, sharing } from "./sharing";
import { openSqlConnection } from "./sql-connection";
import { textRecognizer } from "./text-recognizer";
import { VideoPlayer } from "./VideoPlayer";
import { createViewCapture } from "./view-capture";
import { voiceRecorder } from "./voice-recorder";

const extraConfigSchema = z.object({ apiUrl: z.string() });

export function createNativeServices(): Services {
  const { apiUrl } = extraConfigSchema.parse(Constants.expoConfig?.extra);
  const apiClient = createApiClient({ baseUrl: apiUrl, secureStore, fileTransfer });
  return {
    clock: Date,
    createId: randomUUID,

    openSqlConnection,
    fileStore,
    secureStore,
    cipher,
    authenticator,
    screenPrivacy,

    device,
    appStatus: observeAppStatus(),
    isScreenReaderEnabled: observeScreenReader(),
    playHaptic,
    DateTimePicker,

    ...observeConnectivity(),
    apiClient,
    passkeys,
    aiClient: createAiClient(secureStore),
    geo: createGeo(apiClient),
    locator,
    maps: createMaps(device),

    mediaPicker,
    mediaEncoder,
    textRecognizer,
    camera,
    VideoPlayer,

    notifier: createNotifier(),
    audio: createAudio(),
    voiceRecorder,
    handset,
    quickAction: createQuickAction(),

    sharing,
    sharedFileRetentionMs: SHARED_FILE_RETENTION_MS,
    viewCapture: createViewCapture(fileStore),
    archivePicker: createArchivePicker(fileStore),
  };
}
