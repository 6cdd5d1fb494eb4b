import type { WrappedServices } from "@/services/wrapped-services";
import type { CoreServices } from "@/services/services";

export function createWrappedAdapters(_core: CoreServices): WrappedServices {
  return {};
}
