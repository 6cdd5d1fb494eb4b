import type { RecognizedLine } from "@/domain/screenshot-rows";

export interface TextRecognizer {
  /** Runs on the device. `imageUri` must be a file that decodes: iOS does not check that it does. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
