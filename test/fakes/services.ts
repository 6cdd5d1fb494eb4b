import { randomUUID } from "node:crypto";
import { createElement } from "react";

import { createAiClient } from "@/services/ai/ai-client";
import { createObservable } from "@/services/observable";
import type { AppStatus, Services } from "@/services/services";

import { createProviderSimulator } from "../../dev/ai/provider-simulator";
import { createSoftwarePasskeys, type CredentialProvider } from "../../dev/passkeys/software-passkeys";
import { createFakeApiClient, createFakeNetwork } from "./api-client";
import { createFakeArchivePicker } from "./archive-picker";
import { createFakeAudio } from "./audio";
import { createFakeAuthenticator } from "./authenticator";
import { createFakeCamera } from "./camera";
import { nodeCipher } from "./cipher";
import { createNodeFileStore } from "./file-store";
import { createFakeGeo } from "./geo";
import { createFakeHandset } from "./handset";
import { createFakeLocator } from "./locator";
import { createFakeMaps } from "./maps";
import { createFakeMediaEncoder } from "./media-encoder";
import { createFakeMediaPicker } from "./media-picker";
import { createFakeNotifier } from "./notifier";
import { createFakeQuickAction } from "./quick-action";
import { createFakeScreenPrivacy } from "./screen-privacy";
import { createFakeSecureStore } from "./secure-store";
import { openNodeSqlConnection } from "./sql-connection";
import { createFakeVoiceRecorder } from "./voice-recorder";

/** One simulated phone. Its database, files and keychain outlive an unmounted app. */
export function createFakeServices({ clock = { now: () => Date.now() } } = {}) {
  const createId = () => randomUUID();
  const connection = openNodeSqlConnection();
  const fileStore = createNodeFileStore();
  const secureStore = createFakeSecureStore();
  const isOnline = createObservable(true);
  const network = createFakeNetwork();
  const aiProvider = createProviderSimulator(isOnline);
  const credentialProvider: CredentialProvider = { credentials: [], prfSupport: "full", errorReason: null };

  const services = {
    clock,
    createId,

    openSqlConnection: async () => connection,
    fileStore,
    secureStore,
    cipher: nodeCipher,
    authenticator: createFakeAuthenticator(),
    screenPrivacy: createFakeScreenPrivacy(),

    device: {
      isTablet: false as boolean,
      appVersion: "1.0.0",
      getRegionalFormats: jest.fn(() => ({ firstWeekday: 1, uses24HourClock: false, usesMiles: false })),
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
      setAppearance: jest.fn(),
    },
    appStatus: createObservable<AppStatus>("active"),
    isScreenReaderEnabled: createObservable(false),
    playHaptic: jest.fn(),
    DateTimePicker: (props) => createElement("DateTimePicker", { ...props, testID: "date-time-picker" }),

    isOnline,
    isMetered: createObservable(false),
    apiClient: createFakeApiClient({ secureStore, fileStore, isOnline }, network),
    passkeys: createSoftwarePasskeys(credentialProvider),
    aiClient: createAiClient(secureStore, aiProvider.adapter),
    geo: createFakeGeo(),
    locator: createFakeLocator(),
    maps: createFakeMaps(),

    mediaPicker: createFakeMediaPicker(fileStore),
    mediaEncoder: createFakeMediaEncoder(fileStore),
    textRecognizer: { recognizeLines: jest.fn().mockResolvedValue([]) },
    camera: createFakeCamera(fileStore),
    VideoPlayer: (props) => createElement("VideoPlayer", { ...props, testID: "video-player" }),

    notifier: createFakeNotifier(clock),
    audio: createFakeAudio(),
    voiceRecorder: createFakeVoiceRecorder({ fileStore, createId }),
    handset: createFakeHandset(),
    quickAction: createFakeQuickAction(),

    sharing: {
      shareFile: jest.fn(async (_uri: string) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      copyText: jest.fn(async (_text: string) => {}),
    },
    sharedFileRetentionMs: 0,
    viewCapture: {
      // The file holds the requested size as JSON in place of an image.
      writePng: (_view, pixelSize, targetUri) =>
        fileStore.writeFile(targetUri, Buffer.from(JSON.stringify(pixelSize))),
    },
    archivePicker: createFakeArchivePicker(fileStore),
  } satisfies Services;
  return { ...services, network, aiProvider, credentialProvider };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
