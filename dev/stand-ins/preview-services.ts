import { cipher } from "@/platform/cipher";
import { device } from "@/platform/device";
import { createObservable } from "@/services/observable";
import type { CoreServices, Services } from "@/services/services";

import { addPreviewOption } from "../controls/control-panel";
import { createAccountStandIns } from "./account-stand-ins";
import { createAiStandIns } from "./ai-stand-ins";
import { createArchiveStandIns } from "./archive-stand-ins";
import { createCallStandIns } from "./call-stand-ins";
import { createGeoStandIns } from "./geo-stand-ins";
import { createMediaStandIns } from "./media-stand-ins";
import { createPasskeyStandIns } from "./passkey-stand-ins";
import { createSecurityStandIns } from "./security-stand-ins";
import { createWrappedStandIns } from "./wrapped-stand-ins";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserFileStore } from "./file-store";
import { getBrowserRegionalFormats } from "./regional-formats";
import { browserSecureStore } from "./secure-store";
import { createBrowserSharing } from "./sharing";
import { createConnectionOpener } from "./sql-connection";

/** Uses a real adapter wherever its library runs in a browser. */
export async function createPreviewServices(): Promise<Services> {
  const fileStore = await createBrowserFileStore();
  const network = addPreviewOption("Network", ["online", "cellular", "offline"]);
  const isOnline = createObservable(network.getValue() !== "offline");
  const isMetered = createObservable(network.getValue() === "cellular");
  network.subscribe((choice) => {
    isMetered.setValue(choice === "cellular");
    isOnline.setValue(choice !== "offline");
  });
  const deviceType = addPreviewOption("Device", ["phone", "tablet"]);
  deviceType.subscribe(() => location.reload());

  const core: CoreServices = {
    clock: Date,
    createId: () => crypto.randomUUID(),
    openSqlConnection: createConnectionOpener(),
    fileStore,
    secureStore: browserSecureStore,
    cipher,
    device: {
      ...device,
      isTablet: deviceType.getValue() === "tablet",
      getRegionalFormats: getBrowserRegionalFormats,
      openUrl: async (url) => void window.open(url, "_blank", "noopener"),
      openSystemSettings: async () => console.info("A phone opens its system settings here."),
      setAppearance: () => undefined,
    },
    appStatus: addPreviewOption("App status", ["active", "inactive", "background"]),
    isOnline,
    isMetered,
    sharing: createBrowserSharing(fileStore),
    playHaptic: () => undefined,
    DateTimePicker: BrowserDateTimePicker,
  };
  const account = createAccountStandIns(core);
  return {
    ...core,
    ...account,
    ...createAiStandIns(core),
    ...createArchiveStandIns(core),
    ...createCallStandIns(core),
    ...createGeoStandIns({ ...core, ...account }),
    ...createMediaStandIns(core),
    ...createPasskeyStandIns(core),
    ...createSecurityStandIns(core),
    ...createWrappedStandIns(core),
  };
}
