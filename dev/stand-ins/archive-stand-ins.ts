import type { ArchiveServices } from "@/services/archive-services";
import type { CoreServices } from "@/services/services";

import { createBrowserArchivePicker } from "./archive-picker";

export function createArchiveStandIns({ fileStore }: CoreServices): ArchiveServices {
  return { archivePicker: createBrowserArchivePicker(fileStore), sharedFileRetentionMs: 0 };
}
