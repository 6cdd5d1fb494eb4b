import type { Handset } from "@/services/handset";

import { addPreviewOption } from "../controls/control-panel";

export function createBrowserHandset(): Handset {
  const styleOption = addPreviewOption("Call screen", ["ios", "android"]);
  return {
    get callScreenStyle() {
      return styleOption.getValue();
    },
    startVibration: () => () => undefined,
    keepScreenAwake: () => () => undefined,
  };
}
