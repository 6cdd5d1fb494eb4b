import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import type { FileStore } from "@/services/file-store";
import type { ViewCapture } from "@/services/view-capture";

export function createViewCapture(fileStore: Pick<FileStore, "copyFile">): ViewCapture {
  return {
    async writePng(view, { width, height }, targetUri) {
      // iOS takes the size in points and returns a path. Android takes pixels and returns a URI.
      const isIos = Platform.OS === "ios";
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const location = await captureRef(view, {
        format: "png",
        result: "tmpfile",
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
      try {
        await fileStore.copyFile(isIos ? `file://${location}` : location, targetUri);
      } finally {
        releaseCapture(location);
      }
    },
  };
}
