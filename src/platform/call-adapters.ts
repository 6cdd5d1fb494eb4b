import type { CallServices } from "@/services/call-services";
import type { CoreServices } from "@/services/services";

export function createCallAdapters(_core: CoreServices): CallServices {
  return {};
}
