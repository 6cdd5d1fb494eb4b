import { createObservable } from "@/services/observable";
import type { CoreServices } from "@/services/services";
import type { WrappedServices } from "@/services/wrapped-services";

import { addPreviewAction, addPreviewOption } from "../controls/control-panel";
import { loadWrappedEdgeCases } from "../demo/demo-wrapped";
import { createBrowserViewCapture } from "./view-capture";

export function createWrappedStandIns(core: CoreServices): WrappedServices {
  addPreviewAction("Load Wrapped edge cases", () => loadWrappedEdgeCases(core));
  // A browser cannot detect a screen reader.
  const screenReader = addPreviewOption("Screen reader", ["off", "on"]);
  const isScreenReaderEnabled = createObservable(screenReader.getValue() === "on");
  screenReader.subscribe((choice) => isScreenReaderEnabled.setValue(choice === "on"));
  return { viewCapture: createBrowserViewCapture(core.fileStore), isScreenReaderEnabled };
}
