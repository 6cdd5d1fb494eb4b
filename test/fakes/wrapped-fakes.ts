import { createObservable } from "@/services/observable";
import type { CoreServices } from "@/services/services";
import type { ViewCapture } from "@/services/view-capture";
import type { WrappedServices } from "@/services/wrapped-services";

export function createWrappedFakes({ fileStore }: CoreServices) {
  // The file holds the requested size as JSON in place of an image.
  const writePng: ViewCapture["writePng"] = (_view, pixelSize, targetUri) =>
    fileStore.writeFile(targetUri, Buffer.from(JSON.stringify(pixelSize)));
  return {
    viewCapture: { writePng },
    isScreenReaderEnabled: createObservable(false),
  } satisfies WrappedServices;
}
