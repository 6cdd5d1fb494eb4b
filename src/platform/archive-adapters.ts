import type { ArchiveServices } from "@/services/archive-services";
import type { CoreServices } from "@/services/services";

export function createArchiveAdapters(_core: CoreServices): ArchiveServices {
  return {};
}
