import { base64 } from "@scure/base";
import { captureRef } from "react-native-view-shot";

import type { FileStore } from "@/services/file-store";
import type { ViewCapture } from "@/services/view-capture";

export function createBrowserViewCapture(fileStore: FileStore): ViewCapture {
  return {
    async writePng(view, pixelSize, targetUri) {
      if (!(view instanceof HTMLElement)) throw new TypeError("view is not an HTMLElement");
      // Unlike a phone, the browser implementation applies the ancestors' transforms, so it captures a detached copy.
      const container = document.createElement("div");
      container.style.cssText = "position: absolute; top: 0; left: 0; z-index: -1";
      container.append(view.cloneNode(true));
      document.body.append(container);
      try {
        const encodedImage = await captureRef({ current: container }, { ...pixelSize, result: "base64" });
        await fileStore.writeFile(targetUri, base64.decode(encodedImage));
      } finally {
        container.remove();
      }
    },
  };
}
