import type { FileStore } from "@/services/file-store";
import type { TextRecognizer } from "@/services/text-recognizer";

import { SAMPLE_SCREENSHOT_LINES, SAMPLE_SCREENSHOT_SIZE } from "../demo/sample-screenshot-lines";
import { readBlob } from "./media-encoder";

/** Knows the sample screenshot by its size, and finds no text in any other image. */
export function createSampleTextRecognizer(fileStore: FileStore): TextRecognizer {
  return {
    async recognizeLines(imageUri) {
      const { width, height } = await createImageBitmap(await readBlob(fileStore, imageUri));
      const isSample = width === SAMPLE_SCREENSHOT_SIZE.width && height === SAMPLE_SCREENSHOT_SIZE.height;
      return isSample ? SAMPLE_SCREENSHOT_LINES : [];
    },
  };
}
