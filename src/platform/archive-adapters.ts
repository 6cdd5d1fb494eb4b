import { Platform } from "react-native";

import { MINUTE_MS } from "@/domain/local-time";
import type { ArchiveServices } from "@/services/archive-services";
import type { CoreServices } from "@/services/services";

import { createArchivePicker } from "./archive-picker";

export function createArchiveAdapters({ fileStore }: CoreServices): ArchiveServices {
  return {
    archivePicker: createArchivePicker(fileStore),
    // Android reports only the chooser's result, and an upload can start later. iOS reports the end of the chosen
    // activity, even a cancelled one after which the user can still choose another.
    sharedFileRetentionMs: (Platform.OS === "android" ? 15 : 5) * MINUTE_MS,
  };
}
