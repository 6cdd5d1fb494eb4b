import { cipher } from "@/platform/cipher";
import { device } from "@/platform/device";
import { VideoPlayer } from "@/platform/VideoPlayer";
import { createGeo } from "@/services/geo";
import { createObservable, type Observable } from "@/services/observable";
import type { Services } from "@/services/services";

import { addPreviewOption } from "../controls/control-panel";
import { createSimulatedAiClient } from "./ai-client";
import { createBrowserApiClient } from "./api-client";
import { createBrowserArchivePicker } from "./archive-picker";
import { createBrowserAudio } from "./audio";
import { createPreviewAuthenticator } from "./authenticator";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createSampleCamera } from "./camera";
import { createBrowserFileStore } from "./file-store";
import { createBrowserHandset } from "./handset";
import { createSampleTownLocator } from "./locator";
import { createSampleTownMaps } from "./maps";
import { createBrowserMediaEncoder } from "./media-encoder";
import { createBrowserMediaPicker } from "./media-picker";
import { createBrowserNotifier } from "./notifier";
import { createBrowserPasskeys } from "./passkeys";
import { createBrowserQuickAction } from "./quick-action";
import { getBrowserRegionalFormats } from "./regional-formats";
import { browserScreenPrivacy } from "./screen-privacy";
import { browserSecureStore } from "./secure-store";
import { createBrowserSharing } from "./sharing";
import { createConnectionOpener } from "./sql-connection";
import { createSampleTextRecognizer } from "./text-recognizer";
import { createBrowserViewCapture } from "./view-capture";
import { createSampleVoiceRecorder } from "./voice-recorder";

function observeCondition(
  option: Observable<string>,
  isMet: (choice: string) => boolean,
): Observable<boolean> {
  const condition = createObservable(isMet(option.getValue()));
  option.subscribe((choice) => condition.setValue(isMet(choice)));
  return condition;
}

/** Uses a real adapter wherever its library runs in a browser. */
export async function createPreviewServices(): Promise<Services> {
  const clock = Date;
  const createId = (): string => crypto.randomUUID();
  const fileStore = await createBrowserFileStore();
  const secureStore = browserSecureStore;
  const network = addPreviewOption("Network", ["online", "cellular", "offline"]);
  const isMetered = observeCondition(network, (choice) => choice === "cellular");
  const isOnline = observeCondition(network, (choice) => choice !== "offline");
  const apiClient = createBrowserApiClient({ secureStore, fileStore, isOnline });
  const appStatus = addPreviewOption("App status", ["active", "inactive", "background"]);
  const screenReader = addPreviewOption("Screen reader", ["off", "on"]);
  const deviceType = addPreviewOption("Device", ["phone", "tablet"]);
  deviceType.subscribe(() => location.reload());

  return {
    clock,
    createId,

    openSqlConnection: createConnectionOpener(),
    fileStore,
    secureStore,
    cipher,
    authenticator: createPreviewAuthenticator(),
    screenPrivacy: browserScreenPrivacy,

    device: {
      ...device,
      isTablet: deviceType.getValue() === "tablet",
      getRegionalFormats: getBrowserRegionalFormats,
      openUrl: async (url) => void window.open(url, "_blank", "noopener"),
      openSystemSettings: async () => console.info("A phone opens its system settings here."),
      setAppearance: () => undefined,
    },
    appStatus,
    isScreenReaderEnabled: observeCondition(screenReader, (choice) => choice === "on"),
    playHaptic: () => undefined,
    DateTimePicker: BrowserDateTimePicker,

    isOnline,
    isMetered,
    apiClient,
    passkeys: createBrowserPasskeys(),
    aiClient: createSimulatedAiClient({ secureStore, isOnline }),
    geo: createGeo(apiClient),
    locator: createSampleTownLocator(isOnline),
    maps: createSampleTownMaps(),

    mediaPicker: createBrowserMediaPicker(fileStore),
    mediaEncoder: createBrowserMediaEncoder(fileStore),
    textRecognizer: createSampleTextRecognizer(fileStore),
    camera: createSampleCamera(fileStore),
    VideoPlayer,

    notifier: createBrowserNotifier({ clock, appStatus }),
    audio: createBrowserAudio(),
    voiceRecorder: createSampleVoiceRecorder({ fileStore, createId }),
    handset: createBrowserHandset(),
    quickAction: createBrowserQuickAction(),

    sharing: createBrowserSharing(fileStore),
    sharedFileRetentionMs: 0,
    viewCapture: createBrowserViewCapture(fileStore),
    archivePicker: createBrowserArchivePicker(fileStore),
  };
}
