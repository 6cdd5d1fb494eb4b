import { createObservable } from "@/services/observable";
import type { CoreServices } from "@/services/services";
import type { WrappedServices } from "@/services/wrapped-services";

import { addPreviewOption } from "../controls/control-panel";
import { createBrowserViewCapture } from "./view-capture";

export function createWrappedStandIns({ fileStore }: CoreServices): WrappedServices {
  // A browser cannot detect a screen reader.
  const screenReader = addPreviewOption("Screen reader", ["off", "on"]);
  const isScreenReaderEnabled = createObservable(screenReader.getValue() === "on");
  screenReader.subscribe((choice) => isScreenReaderEnabled.setValue(choice === "on"));
  return { viewCapture: createBrowserViewCapture(fileStore), isScreenReaderEnabled };
}
