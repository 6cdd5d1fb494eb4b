import type { CoreServices } from "@/services/services";
import type { WrappedServices } from "@/services/wrapped-services";

import { observeScreenReader } from "./screen-reader";
import { createViewCapture } from "./view-capture";

export function createWrappedAdapters({ fileStore }: CoreServices): WrappedServices {
  return { viewCapture: createViewCapture(fileStore), isScreenReaderEnabled: observeScreenReader() };
}
