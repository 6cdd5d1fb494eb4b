import type { ArchiveServices } from "@/services/archive-services";
import type { CoreServices } from "@/services/services";

import { createFakeArchivePicker } from "./archive-picker";

export function createArchiveFakes({ fileStore }: CoreServices) {
  return {
    archivePicker: createFakeArchivePicker(fileStore),
    sharedFileRetentionMs: 0,
  } satisfies ArchiveServices;
}
