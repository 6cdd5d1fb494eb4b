import type { WrappedServices } from "@/services/wrapped-services";
import type { CoreServices } from "@/services/services";

export function createWrappedStandIns(_core: CoreServices): WrappedServices {
  return {};
}
