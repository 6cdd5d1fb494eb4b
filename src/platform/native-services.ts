import { randomUUID } from "expo-crypto";

import type { CoreServices, Services } from "@/services/services";

import { createAccountAdapters } from "./account-adapters";
import { createAiAdapters } from "./ai-adapters";
import { createArchiveAdapters } from "./archive-adapters";
import { createCallAdapters } from "./call-adapters";
import { createGeoAdapters } from "./geo-adapters";
import { createMediaAdapters } from "./media-adapters";
import { createPasskeyAdapters } from "./passkey-adapters";
import { createSecurityAdapters } from "./security-adapters";
import { createWrappedAdapters } from "./wrapped-adapters";
import { observeAppStatus } from "./app-status";
import { cipher } from "./cipher";
import { observeConnectivity } from "./connectivity";
import { DateTimePicker } from "./DateTimePicker";
import { device } from "./device";
import { fileStore } from "./file-store";
import { playHaptic } from "./haptics";
import { secureStore } from "./secure-store";
import { sharing } from "./sharing";
import { openSqlConnection } from "./sql-connection";

export function createNativeServices(): Services {
  const core: CoreServices = {
    clock: Date,
    createId: randomUUID,
    openSqlConnection,
    fileStore,
    secureStore,
    cipher,
    device,
    appStatus: observeAppStatus(),
    ...observeConnectivity(),
    sharing,
    playHaptic,
    DateTimePicker,
  };
  const account = createAccountAdapters(core);
  return {
    ...core,
    ...account,
    ...createAiAdapters(core),
    ...createArchiveAdapters(core),
    ...createCallAdapters(core),
    ...createGeoAdapters({ ...core, ...account }),
    ...createMediaAdapters(core),
    ...createPasskeyAdapters(core),
    ...createSecurityAdapters(core),
    ...createWrappedAdapters(core),
  };
}
