import type { MediaServices } from "@/services/media-services";
import type { CoreServices } from "@/services/services";

export function createMediaFakes(_core: CoreServices): MediaServices {
  return {};
}
