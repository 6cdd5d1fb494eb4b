import type { ArchiveServices } from "@/services/archive-services";
import type { CoreServices } from "@/services/services";

export function createArchiveStandIns(_core: CoreServices): ArchiveServices {
  return {};
}
