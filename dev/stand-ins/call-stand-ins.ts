import type { CallServices } from "@/services/call-services";
import type { CoreServices } from "@/services/services";

export function createCallStandIns(_core: CoreServices): CallServices {
  return {};
}
