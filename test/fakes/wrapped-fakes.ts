import type { WrappedServices } from "@/services/wrapped-services";
import type { CoreServices } from "@/services/services";

export function createWrappedFakes(_core: CoreServices): WrappedServices {
  return {};
}
