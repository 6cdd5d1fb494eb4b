import { randomUUID } from "node:crypto";
import { createElement } from "react";

import type { DateTimePickerProps } from "@/services/date-time-picker";
import { createObservable } from "@/services/observable";
import type { AppStatus, CoreServices, Services } from "@/services/services";

import { createAccountFakes } from "./account-fakes";
import { createAiFakes } from "./ai-fakes";
import { createArchiveFakes } from "./archive-fakes";
import { createCallFakes } from "./call-fakes";
import { createGeoFakes } from "./geo-fakes";
import { createMediaFakes } from "./media-fakes";
import { createPasskeyFakes } from "./passkey-fakes";
import { createSecurityFakes } from "./security-fakes";
import { createWrappedFakes } from "./wrapped-fakes";
import { nodeCipher } from "./cipher";
import { createNodeFileStore } from "./file-store";
import { createFakeSecureStore } from "./secure-store";
import { openNodeSqlConnection } from "./sql-connection";

/** One simulated phone. Its database, files and keychain outlive an unmounted app. */
export function createFakeServices({ clock = { now: () => Date.now() } } = {}) {
  const connection = openNodeSqlConnection();
  const core = {
    clock,
    createId: () => randomUUID(),
    openSqlConnection: async () => connection,
    fileStore: createNodeFileStore(),
    secureStore: createFakeSecureStore(),
    cipher: nodeCipher,
    device: {
      isTablet: false as boolean,
      appVersion: "1.0.0",
      getRegionalFormats: jest.fn(() => ({ firstWeekday: 1, uses24HourClock: false, usesMiles: false })),
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
      setAppearance: jest.fn(),
    },
    appStatus: createObservable<AppStatus>("active"),
    isOnline: createObservable(true),
    isMetered: createObservable(false),
    sharing: {
      shareFile: jest.fn(async (_uri: string) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      copyText: jest.fn(async (_text: string) => {}),
    },
    playHaptic: jest.fn(),
    DateTimePicker: (props: DateTimePickerProps) =>
      createElement("DateTimePicker", { ...props, testID: "date-time-picker" }),
  } satisfies CoreServices;
  return {
    ...core,
    ...createAccountFakes(core),
    ...createAiFakes(core),
    ...createArchiveFakes(core),
    ...createCallFakes(core),
    ...createGeoFakes(),
    ...createMediaFakes(core),
    ...createPasskeyFakes(core),
    ...createSecurityFakes(core),
    ...createWrappedFakes(core),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
