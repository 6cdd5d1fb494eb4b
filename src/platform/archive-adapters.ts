import { Platform } from "react-native";

import { MINUTE_MS } from "@/domain/local-time";
import type { ArchiveServices } from "@/services/archive-services";
import type { CoreServices } from "@/services/services";

import { createArchivePicker } from "./archive-picker";

export function createArchiveAdapters({ fileStore }: CoreServices): ArchiveServices {
  return {
    archivePicker: createArchivePicker(fileStore),
    // iOS reports the end of the activity. Android reports only the chooser's result, and an upload can start later.
    sharedFileRetentionMs: Platform.OS === "android" ? 15 * MINUTE_MS : 0,
  };
}
